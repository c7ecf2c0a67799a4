import type { Me } from '@volunteer/core/schemas/account';
import AtSign from 'lucide-react-native/icons/at-sign';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { DownloadDataButton } from '../../components/download-data-button';
import { LanguageSwitch } from '../../components/language-switch';
import { NotificationStatus } from '../../components/notification-status';
import { useSession } from '../../data/use-session';
import { useI18n } from '../../i18n/use-i18n';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ConfirmButton } from '../../ui/confirmation';
import { FactRow } from '../../ui/fact-row';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { DbsStatus } from './dbs-status';

function ProfileCard({ user }: { user: Me }) {
  const { t } = useI18n();
  return (
    <Card tone="fruit">
      <Stack gap="none">
        <Text variant="title" color="fruit" direction="auto">
          {user.displayName}
        </Text>
        <Text>{[t(`common.roles.${user.role}`), user.areaName].filter(Boolean).join(' · ')}</Text>
      </Stack>
      <Button icon={Pencil} label={t('account.settings.editProfile')} href="/profile" />
    </Card>
  );
}

function SuspensionBanner({ reason }: { reason: string | null }) {
  const { t } = useI18n();
  return (
    <Banner announced={false} title={t('common.suspended.title')} message={t('account.settings.suspended')}>
      {reason ? (
        <FactRow bold color="info" icon={MessageCircle} text={t('common.suspended.reason')}>
          <Text align="natural">{reason}</Text>
        </FactRow>
      ) : null}
    </Banner>
  );
}

function AccountSections({ user }: { user: Me }) {
  const { t } = useI18n();
  const { signOut } = useSession();
  return (
    <>
      <Stack>
        <NotificationStatus />
        {!user.suspended && (
          <ListRow icon={CalendarDays} title={t('account.settings.calendar')} href="/calendar" />
        )}
      </Stack>

      <Section title={t('account.settings.safety')}>
        {!user.suspended && <DbsStatus record={user} />}
        <ListRow icon={Flag} title={t('common.raiseConcern')} href="/concerns/new" />
        <ListRow icon={Phone} title={t('safeguarding.contacts.title')} href="/safeguarding" />
      </Section>

      <Section title={t('account.settings.signingIn')}>
        {!user.suspended && (
          <ListRow icon={AtSign} title={t('account.contacts.title')} href="/contact-details" />
        )}
        <ListRow icon={MonitorSmartphone} title={t('account.sessions.title')} href="/sessions" />
        <ConfirmButton
          icon={LogOut}
          label={t('account.settings.signOut')}
          question={t('account.settings.signOutQuestion')}
          message={t('account.settings.signOutMessage')}
          confirmLabel={t('account.settings.signOutConfirm')}
          onConfirm={signOut}
        />
      </Section>

      <Section title={t('account.settings.data')}>
        <ListRow icon={ShieldCheck} title={t('privacy.title')} href="/privacy" />
        <DownloadDataButton />
        <ListRow danger icon={Trash} title={t('privacy.deletion.title')} href="/delete-account" />
      </Section>

      <Button variant="quiet" icon={Info} label={t('community.about.title')} href="/about" />
    </>
  );
}

export function SettingsScreen() {
  const { t } = useI18n();
  const { user, refreshUser } = useSession();
  if (!user) return null;

  return (
    <Screen title={t('common.navigation.settings')} onRefresh={refreshUser}>
      <Stack gap="xl">
        {user.suspended ? <SuspensionBanner reason={user.suspensionReason} /> : <ProfileCard user={user} />}

        <Section title={t('account.language')}>
          <LanguageSwitch />
        </Section>

        <AccountSections user={user} />
      </Stack>
    </Screen>
  );
}
