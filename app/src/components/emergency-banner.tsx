import Phone from 'lucide-react-native/icons/phone';
import { useDevice } from '../device/use-device';
import { useI18n } from '../i18n/use-i18n';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';

export function EmergencyBanner() {
  const { t } = useI18n();
  const { dialPhone } = useDevice();
  return (
    <Banner
      tone="danger"
      announced={false}
      title={t('safeguarding.emergency.title')}
      message={t('safeguarding.emergency.message')}
    >
      <Button
        variant="danger"
        icon={Phone}
        label={t('safeguarding.emergency.call')}
        onPress={() => void dialPhone('999')}
      />
    </Banner>
  );
}
