import { translateError } from '@volunteer/core/errors';
import { formatDayAndTime } from '@volunteer/core/time/format';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCheckInQueue } from '../data/use-check-in-queue';
import { useIsOnline } from '../data/use-is-online';
import { useSession } from '../data/use-session';
import { useI18n } from '../i18n/use-i18n';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';

/** Reports a lost connection, and each queued check-in that the server rejected. */
export function OfflineBanner() {
  const { t, locale } = useI18n();
  const { user } = useSession();
  const isOnline = useIsOnline();
  const { rejectedCheckIns, dismiss } = useCheckInQueue();

  return (
    <>
      {!isOnline && (
        <Banner icon={WifiOff} message={t(user ? 'offline.banner' : 'offline.signedOutBanner')} />
      )}
      {rejectedCheckIns.map((checkIn) => (
        <Banner
          key={`${checkIn.action} ${checkIn.signupId}`}
          tone="danger"
          title={t(`offline.${checkIn.action}Rejected`, { time: formatDayAndTime(checkIn.at, locale) })}
          message={`${translateError(t, checkIn.rejection)} ${t('offline.rejectedHint')}`}
        >
          <Row wrap>
            <Button label={t('common.openTask')} href={`/tasks/${checkIn.taskId}`} />
            <Button label={t('offline.dismiss')} onPress={() => dismiss(checkIn)} />
          </Row>
        </Banner>
      ))}
    </>
  );
}
