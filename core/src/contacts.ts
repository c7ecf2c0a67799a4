import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { createRejection, type Decision } from './errors';
import { normalizeTypedInput } from './text/normalize';

export interface Contact {
  channel: 'email' | 'sms';
  /** A lower-case e-mail address, or a phone number in E.164. */
  address: string;
}

/** Normalizes `text`, so that every spelling of a contact maps to one account. */
export function parseContact(text: string): Decision<{ contact: Contact }> {
  const input = normalizeTypedInput(text);
  if (input.includes('@')) return { ok: true, contact: { channel: 'email', address: input.toLowerCase() } };
  const phone = parsePhoneNumberFromString(input, 'GB');
  if (!phone?.isPossible()) return createRejection('invalid_value');
  return { ok: true, contact: { channel: 'sms', address: phone.number } };
}
