import type { HelpRequest } from '@volunteer/core/schemas/outreach';
import { useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Share2 from 'lucide-react-native/icons/share-2';
import Users from 'lucide-react-native/icons/users';
import { TaskSummary } from '../../components/task-summary';
import { useSendHelpRequest } from '../../data/outreach';
import { useApiQuery } from '../../data/use-api-query';
import { useI18n } from '../../i18n/use-i18n';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FactRow } from '../../ui/fact-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { QueryView } from '../../ui/states';

function HelpRequestActions({ taskId, helpRequest }: { taskId: string; helpRequest: HelpRequest }) {
  const { t } = useI18n();
  const sendRequest = useSendHelpRequest(taskId);
  const { needsHelp, audienceCount } = helpRequest;

  if (!needsHelp) return <Banner message={t('errors.help_not_needed')} />;
  if (audienceCount === 0) {
    return (
      <>
        <FactRow bold icon={Users} text={t('outreach.ask.none')} hint={t('outreach.ask.noneHint')} />
        <Button icon={Share2} label={t('outreach.share.title')} href={`/tasks/${taskId}/share`} />
      </>
    );
  }
  return (
    <>
      <ErrorBanner error={sendRequest.error} />
      <FactRow bold icon={Users} text={t('outreach.ask.count', { count: audienceCount })} />
      <Button variant="filled" label={t('outreach.ask.send')} onPress={() => sendRequest.run()} />
    </>
  );
}

export function HelpRequestScreen() {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('/api/tasks/{id}/help-request', { path: { id } });

  return (
    <Screen
      title={t('outreach.ask.title')}
      backHref={`/organise/${id}`}
      onRefresh={query.refresh}
      footer={query.data && <HelpRequestActions taskId={id} helpRequest={query.data} />}
    >
      <QueryView query={query}>
        {({ task, notifiedCount }) => (
          <>
            <TaskSummary task={task} />
            {notifiedCount > 0 && (
              <Banner tone="success" message={t('outreach.ask.notified', { count: notifiedCount })} />
            )}
            <Section title={t('outreach.ask.who')}>
              <Card>
                <FactRow icon={MapPin} text={t('outreach.ask.matching')} />
                <FactRow icon={Clock} text={t('outreach.ask.free')} />
                <FactRow icon={Bell} text={t('outreach.ask.limit')} />
                <FactRow icon={EyeOff} text={t('outreach.ask.anonymous')} />
              </Card>
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
