import type { CodeAttempt } from '@volunteer/core/schemas/auth';
import { useState } from 'react';
import { CodeScreen } from '../../components/code-screen';
import { useSendCode } from '../../data/one-time-codes';
import { useApiMutation } from '../../data/use-api-mutation';
import { useSession } from '../../data/use-session';
import { useStoredCode } from './use-stored-code';
import { WelcomeScreen } from './welcome-screen';

export function SignInScreen() {
  const { signIn } = useSession();
  const { sentCode, setSentCode, removeStoredCode } = useStoredCode();
  const [isEditingContact, setIsEditingContact] = useState(false);

  const sendCode = useSendCode('/api/auth/code', (code) => {
    setSentCode(code);
    setIsEditingContact(false);
  });
  const verifyCode = useApiMutation((_api, attempt: CodeAttempt) => signIn(attempt), {
    onSuccess: removeStoredCode,
    revalidate: false,
  });

  async function submitContact(contact: string) {
    const result = await sendCode.run(contact);
    // The user went back only to check the contact, and the code that they have still applies.
    if (!result.ok && result.error.code === 'resend_too_soon' && sentCode?.contact === contact) {
      sendCode.clearError();
      setIsEditingContact(false);
    }
  }

  if (sentCode && !isEditingContact) {
    return (
      <CodeScreen
        sentCode={sentCode}
        sendCode={sendCode}
        verifyCode={verifyCode}
        onBack={() => setIsEditingContact(true)}
      />
    );
  }
  return (
    <WelcomeScreen initialContact={sentCode?.contact ?? ''} request={sendCode} onSubmit={submitContact} />
  );
}
