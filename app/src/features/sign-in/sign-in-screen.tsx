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
  const { sentCode, isCodeValid, setSentCode, removeStoredCode } = useStoredCode();
  const [isEditingContact, setIsEditingContact] = useState(false);

  const sendCode = useSendCode('/api/auth/code', (code) => {
    setSentCode(code);
    setIsEditingContact(false);
  });
  const verifyCode = useApiMutation((_api, attempt: CodeAttempt) => signIn(attempt), {
    onSuccess: removeStoredCode,
    revalidate: false,
  });

  function submitContact(contact: string) {
    // The user went back only to check the contact, so the code that they have still applies.
    if (isCodeValid && sentCode?.contact === contact) setIsEditingContact(false);
    else if (!sendCode.isBusy) void sendCode.run(contact);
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
