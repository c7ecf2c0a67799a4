import { CODE_LENGTH, CODE_LIFETIME_MINUTES, applyCodeInput } from '@volunteer/core/accounts/codes';
import type { CodeAttempt } from '@volunteer/core/schemas/auth';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import type { SentCode } from '../data/one-time-codes';
import type { Mutation } from '../data/use-api-mutation';
import { useI18n } from '../i18n/use-i18n';
import { Banner, ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { FactRow } from '../ui/fact-row';
import { Divider } from '../ui/layout';
import { Screen } from '../ui/screen';
import { Text, useTextStyle } from '../ui/text';
import { TextField } from '../ui/text-field';
import { spacing } from '../ui/theme';
import { ResendCodeButton } from './resend-code-button';

interface CodeScreenProps {
  sentCode: SentCode;
  sendCode: Mutation<[contact: string], unknown>;
  verifyCode: Mutation<[attempt: CodeAttempt], unknown>;
  /** Returns to the contact field. */
  onBack: () => void;
}

/** The second step of signing in and of changing a contact. */
export function CodeScreen({ sentCode, sendCode, verifyCode, onBack }: CodeScreenProps) {
  const { t } = useI18n();
  const textStyle = useTextStyle('display', true);
  const [code, setCode] = useState('');
  const [isResent, setIsResent] = useState(false);
  const channel = sentCode.contact.includes('@') ? 'email' : 'sms';

  function submitCode(completeCode: string) {
    if (!verifyCode.isBusy) void verifyCode.run({ requestId: sentCode.requestId, code: completeCode });
  }

  function handleChange(text: string) {
    const nextCode = applyCodeInput(code, text);
    if (nextCode === code) return;
    setCode(nextCode);
    setIsResent(false);
    verifyCode.clearError();
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  function handleBack() {
    sendCode.clearError();
    verifyCode.clearError();
    onBack();
  }

  async function resendCode() {
    const result = await sendCode.run(sentCode.contact);
    setIsResent(result.ok);
    if (!result.ok) return;
    setCode('');
    verifyCode.clearError();
  }

  return (
    <Screen title={t(`account.code.title.${channel}`)} onBack={handleBack}>
      <Card tone="fruit" gap="sm">
        <Text>{t('account.code.sentTo')}</Text>
        <FactRow
          bold
          color="fruit"
          direction="ltr"
          icon={channel === 'email' ? Mail : MessageSquareText}
          text={sentCode.contact}
        />
      </Card>
      <TextField
        autoFocus
        label={t('account.code.label')}
        hint={t('account.code.hint', { lifetime: t('common.minutes', { count: CODE_LIFETIME_MINUTES }) })}
        error={verifyCode.errorMessage}
        value={code}
        onChange={handleChange}
        onSubmitEditing={() => submitCode(code)}
        autoComplete="one-time-code"
        inputMode="numeric"
        direction="ltr"
        style={[textStyle, { letterSpacing: spacing.sm, textAlign: 'center' }]}
      />
      <Button
        variant="filled"
        label={t('account.code.continue')}
        busy={verifyCode.isBusy}
        onPress={() => submitCode(code)}
      />
      <Divider />
      <Text color="muted">{t(`account.code.missing.${channel}`)}</Text>
      {isResent && <Banner tone="success" message={t('account.code.resent')} />}
      <ErrorBanner error={sendCode.error} />
      <ResendCodeButton key={sentCode.requestId} sentAt={sentCode.sentAt} onPress={resendCode} />
    </Screen>
  );
}
