import type { Contact } from '@volunteer/core/contacts';
import type { Locale } from '@volunteer/core/locales';

export interface CodeSender {
  /** The channels that are configured. */
  channels: Contact['channel'][];
  /** Rejects if the provider did not accept the message. */
  sendCode(message: { contact: Contact; code: string; locale: Locale }): Promise<void>;
}
