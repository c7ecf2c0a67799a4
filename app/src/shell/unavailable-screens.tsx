import Flag from 'lucide-react-native/icons/flag';
import Phone from 'lucide-react-native/icons/phone';
import Settings from 'lucide-react-native/icons/settings';
import Signpost from 'lucide-react-native/icons/signpost';
import { useI18n } from '../i18n/use-i18n';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { ListRow } from '../ui/list-row';
import { Screen } from '../ui/screen';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/text';

export function SuspendedScreen({ reason }: { reason: string | null | undefined }) {
  const { t } = useI18n();
  return (
    <Screen title={t('common.suspended.title')}>
      <Text>{t('common.suspended.message')}</Text>
      {reason ? (
        <Card tone="info" gap="xs">
          <Text bold color="info">
            {t('common.suspended.reason')}
          </Text>
          <Text align="natural">{reason}</Text>
        </Card>
      ) : null}
      <ListRow icon={Phone} title={t('common.suspended.contacts')} href="/safeguarding" />
      <ListRow icon={Flag} title={t('common.raiseConcern')} href="/concerns/new" />
      <ListRow icon={Settings} title={t('common.navigation.settings')} href="/settings" />
    </Screen>
  );
}

function UnavailableScreen({ reason }: { reason: 'notFound' | 'forbidden' }) {
  const { t } = useI18n();
  return (
    <Screen title={t(`common.${reason}.title`)}>
      <EmptyState
        icon={Signpost}
        title={t(`common.${reason}.heading`)}
        message={t(`common.${reason}.message`)}
      >
        <Button variant="filled" label={t('common.findTask')} href="/" replace />
      </EmptyState>
    </Screen>
  );
}

export function NotFoundScreen() {
  return <UnavailableScreen reason="notFound" />;
}

export function ForbiddenScreen() {
  return <UnavailableScreen reason="forbidden" />;
}
