import { addMinutes, DAY, isBefore } from '@volunteer/core/time/instant';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { usePushStatus } from '../data/push';
import { useNow } from '../data/use-now';
import { useDevice } from '../device/use-device';
import { useI18n } from '../i18n/use-i18n';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { EnableNotificationsAction } from './enable-notifications-action';

const HIDDEN_UNTIL_KEY = 'notification-banner-hidden-until';
const DISMISSAL_MINUTES = 30 * DAY;

/** Suggests turning notifications on, if they are off and this device can receive them. */
export function NotificationBanner() {
  const { t } = useI18n();
  const { storage } = useDevice();
  const now = useNow();
  const status = usePushStatus();
  const [hiddenUntil, setHiddenUntil] = useState(() => storage.get(HIDDEN_UNTIL_KEY));

  function dismissBanner(): void {
    const instant = addMinutes(now, DISMISSAL_MINUTES);
    storage.set(HIDDEN_UNTIL_KEY, instant);
    setHiddenUntil(instant);
  }

  const isOff = status === 'undetermined' || status === 'denied';
  if (!isOff || (hiddenUntil && isBefore(now, hiddenUntil))) return null;
  return (
    <Banner
      icon={BellOff}
      announced={false}
      title={t(`notifications.statuses.${status}`)}
      message={t('notifications.bannerMessage')}
    >
      <EnableNotificationsAction status={status} />
      <Button variant="quiet" label={t('notifications.notNow')} onPress={dismissBanner} />
    </Banner>
  );
}
