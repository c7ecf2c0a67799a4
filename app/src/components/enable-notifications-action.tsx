import type { PushStatus } from '../data/push';
import { useDevice } from '../device/use-device';
import { useI18n } from '../i18n/use-i18n';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

/** The button or instruction that turns notifications on from `status`, if there is one. */
export function EnableNotificationsAction({ status }: { status: PushStatus }) {
  const { t } = useI18n();
  const { push } = useDevice();

  switch (status) {
    case 'undetermined':
      return <Button label={t('notifications.turnOn')} onPress={push.requestPermission} />;
    case 'denied':
      return push.openSettings ? (
        <Button label={t('notifications.openSettings')} onPress={push.openSettings} />
      ) : (
        <Text>{t('notifications.hints.browserSettings')}</Text>
      );
    case 'unsupported':
      return <Text>{t('notifications.hints.homeScreen')}</Text>;
    default:
      return null;
  }
}
