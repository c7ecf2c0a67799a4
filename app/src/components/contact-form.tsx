import type { CodeChannel } from '@volunteer/core/accounts/codes';
import { normalizeTypedInput } from '@volunteer/core/text/normalize';
import { useState } from 'react';
import type { Mutation } from '../data/use-api-mutation';
import { useI18n } from '../i18n/use-i18n';
import { Button } from '../ui/button';
import { Stack } from '../ui/layout';
import { TextField } from '../ui/text-field';

const INPUT_PROPS = {
  // The e-mail keyboard also has digits and a plus sign.
  any: { inputMode: 'email', autoComplete: 'username' },
  email: { inputMode: 'email', autoComplete: 'email' },
  sms: { inputMode: 'tel', autoComplete: 'tel' },
} as const;

export interface ContactFormProps {
  channel: CodeChannel | 'any';
  initialContact?: string;
  /** The state of the request that `onSubmit` starts. */
  request: Pick<Mutation<never, unknown>, 'isBusy' | 'errorMessage' | 'clearError'>;
  onSubmit: (contact: string) => unknown;
}

/** Only the server validates the contact, which keeps the phone number metadata out of the web app's first load. */
export function ContactForm({ channel, initialContact = '', request, onSubmit }: ContactFormProps) {
  const { t } = useI18n();
  const [contact, setContact] = useState(initialContact);

  function submitContact() {
    if (!request.isBusy) onSubmit(normalizeTypedInput(contact));
  }

  function handleChange(text: string) {
    setContact(text);
    request.clearError();
  }

  return (
    <Stack gap="lg">
      <TextField
        {...INPUT_PROPS[channel]}
        label={t(`account.contact.${channel}`)}
        hint={t('account.contact.hint')}
        error={request.errorMessage}
        value={contact}
        onChange={handleChange}
        onSubmitEditing={submitContact}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        direction="ltr"
      />
      <Button
        variant="filled"
        label={t('account.contact.send')}
        busy={request.isBusy}
        onPress={submitContact}
      />
    </Stack>
  );
}
