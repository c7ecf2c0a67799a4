import type { CodeChannel } from '@volunteer/core/accounts/codes';
import { useState } from 'react';
import { CodeScreen } from '../../components/code-screen';
import { ContactForm } from '../../components/contact-form';
import { useVerifyContact } from '../../data/account';
import { useSendCode, type SentCode } from '../../data/one-time-codes';
import { useI18n } from '../../i18n/use-i18n';
import { Screen } from '../../ui/screen';

interface ChangeContactScreenProps {
  channel: CodeChannel;
  onSaved: () => void;
  onCancel: () => void;
}

export function ChangeContactScreen({ channel, onSaved, onCancel }: ChangeContactScreenProps) {
  const { t } = useI18n();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [contact, setContact] = useState('');
  const sendCode = useSendCode('/api/me/contacts/code', setSentCode);
  const verifyCode = useVerifyContact(onSaved);

  function submitContact(typedContact: string) {
    setContact(typedContact);
    return sendCode.run(typedContact);
  }

  if (sentCode) {
    return (
      <CodeScreen
        sentCode={sentCode}
        sendCode={sendCode}
        verifyCode={verifyCode}
        onBack={() => setSentCode(null)}
      />
    );
  }
  return (
    <Screen title={t(`account.contacts.${channel}.new`)} onBack={onCancel}>
      <ContactForm channel={channel} initialContact={contact} request={sendCode} onSubmit={submitContact} />
    </Screen>
  );
}
