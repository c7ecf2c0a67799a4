import type { SessionSummary } from '@volunteer/core/schemas/auth';
import { formatDayAndTime } from '@volunteer/core/time/format';
import Check from 'lucide-react-native/icons/check';
import Laptop from 'lucide-react-native/icons/laptop';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEndOtherSessions } from '../../data/account';
import { useApiList } from '../../data/use-api-list';
import { formatDayOf } from '../../i18n/format-instant';
import { useI18n } from '../../i18n/use-i18n';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ConfirmButton } from '../../ui/confirmation';
import { FactRow } from '../../ui/fact-row';
import { ListScreen } from '../../ui/list-screen';
import { Tag } from '../../ui/tag';

function SessionCard({ session }: { session: SessionSummary }) {
  const { t, locale } = useI18n();
  const isPhone = session.platform === 'android' || session.platform === 'ios';
  const platform = t(`account.sessions.platforms.${session.platform}`);
  const day = formatDayOf(session.createdAt, locale);
  return (
    <Card gap="sm">
      <FactRow
        bold
        icon={isPhone ? Smartphone : Laptop}
        text={t(session.isBrowser ? 'account.sessions.browser' : 'account.sessions.app', { platform })}
        hint={t('account.sessions.signedIn', { day })}
      />
      {session.isCurrent ? (
        <Tag tone="success" icon={Check} label={t('account.sessions.current')} />
      ) : (
        <Tag label={t('account.sessions.lastUsed', { when: formatDayAndTime(session.lastUsedAt, locale) })} />
      )}
    </Card>
  );
}

export function SessionsScreen() {
  const { t } = useI18n();
  const sessions = useApiList('/api/me/sessions', {});
  const endOtherSessions = useEndOtherSessions();
  const hasOtherSessions = sessions.items.some((session) => !session.isCurrent);

  return (
    <ListScreen
      title={t('account.sessions.title')}
      subtitle={t('account.sessions.subtitle')}
      backHref="/settings"
      list={sessions}
      getKey={(session) => session.id}
      renderItem={(session) => <SessionCard session={session} />}
      empty={null}
    >
      {hasOtherSessions && (
        <ConfirmButton
          icon={LogOut}
          label={t('account.sessions.endOthers')}
          question={t('account.sessions.endOthersQuestion')}
          message={t('account.sessions.endOthersMessage')}
          confirmLabel={t('account.sessions.endOthersConfirm')}
          onConfirm={() => endOtherSessions.run()}
        />
      )}
      {sessions.data && !hasOtherSessions && (
        <Banner tone="success" message={t('account.sessions.onlyThis')} />
      )}
    </ListScreen>
  );
}
