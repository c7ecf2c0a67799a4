import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useDevice } from '../device/use-device';
import { useI18n } from '../i18n/use-i18n';
import { FactRow } from '../ui/fact-row';

export function ContactRows({ phone, email }: { phone: string | null; email: string | null }) {
  const { t } = useI18n();
  const { dialPhone, openUrl } = useDevice();
  return (
    <>
      {phone ? (
        <FactRow
          icon={Phone}
          text={phone}
          direction="ltr"
          action={{ label: t('common.call'), onPress: () => void dialPhone(phone) }}
        />
      ) : null}
      {email ? (
        <FactRow
          icon={Mail}
          text={email}
          direction="ltr"
          action={{ label: t('common.sendEmail'), onPress: () => void openUrl(`mailto:${email}`) }}
        />
      ) : null}
    </>
  );
}
