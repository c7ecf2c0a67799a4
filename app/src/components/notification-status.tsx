import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { usePushStatus } from '../data/push';
import { useSession } from '../data/use-session';
import { useI18n } from '../i18n/use-i18n';
import { Banner } from '../ui/banner';
import { Section } from '../ui/section';
import { EnableNotificationsAction } from './enable-notifications-action';

/** The section of Settings that says whether notifications are on, and how messages arrive otherwise. */
export function NotificationStatus() {
  const { t } = useI18n();
  const { user } = useSession();
  const status = usePushStatus();
  if (!status) return null;

  const isOn = status === 'granted';
  const fallbackHint = user?.contactEmail ? 'emailFallback' : 'inboxFallback';
  return (
    <Section title={t('notifications.title')}>
      <Banner
        tone={isOn ? 'success' : 'info'}
        icon={isOn || status === 'unconfigured' ? Bell : BellOff}
        announced={isOn}
        title={t(`notifications.statuses.${status}`)}
        message={t(`notifications.hints.${isOn ? 'granted' : fallbackHint}`)}
      >
        <EnableNotificationsAction status={status} />
      </Banner>
    </Section>
  );
}
