import type { VisitAlerts } from '@volunteer/core/schemas/safeguarding';
import { isolateText } from '@volunteer/core/text/bidi';
import { formatStoredPhone } from '@volunteer/core/text/format-phone-number';
import { getLondonTime } from '@volunteer/core/time/london';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useApiMutation } from '../data/use-api-mutation';
import { useApiQuery } from '../data/use-api-query';
import { useSession } from '../data/use-session';
import { useDevice } from '../device/use-device';
import { useI18n } from '../i18n/use-i18n';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { ConfirmButton } from '../ui/confirmation';
import { FactRow } from '../ui/fact-row';

const REFRESH_INTERVAL_MS = 30_000;

function PersonContact({ id, displayName, contactPhone }: VisitAlerts['people'][number]) {
  const { t } = useI18n();
  const { dialPhone } = useDevice();
  const name = isolateText(displayName ?? t('people.unnamed'));
  if (!contactPhone)
    return <Button label={t('safeguarding.visit.contact', { name })} href={`/coordinate/people/${id}`} />;
  const action = {
    label: t('safeguarding.visit.call', { name }),
    onPress: () => void dialPhone(contactPhone),
  };
  return <FactRow icon={Phone} text={formatStoredPhone(contactPhone)} direction="ltr" action={action} />;
}

/** For the task's organiser and coordinators. Renders nothing while the task has no open alert. */
export function VisitAlertBanner({ taskId }: { taskId: string }) {
  const { t } = useI18n();
  const { user } = useSession();
  const params = { path: { id: taskId } };
  const [clearedTaskId, setClearedTaskId] = useState<string>();
  const { data } = useApiQuery('/api/tasks/{id}/visit-alerts', params, {
    refreshInterval: REFRESH_INTERVAL_MS,
  });
  const clearAlerts = useApiMutation(
    (api, alertIds: number[]) =>
      api.POST('/api/tasks/{id}/visit-alerts/clear', { params, body: { alertIds } }),
    { onSuccess: () => setClearedTaskId(taskId) },
  );

  if (!data?.items.length) {
    return clearedTaskId === taskId ? (
      <Banner tone="success" message={t('safeguarding.visit.cleared')} />
    ) : null;
  }

  const isCoordinator = user?.role === 'coordinator';
  const sentences: string[] = data.items.map(({ kind, dueAt }) =>
    t(`safeguarding.visit.kinds.${kind}`, { time: getLondonTime(dueAt) }),
  );
  if (!isCoordinator && data.items.some((alert) => alert.escalatedAt))
    sentences.push(t('safeguarding.visit.escalated'));
  sentences.push(t(isCoordinator ? 'safeguarding.visit.coordinatorAdvice' : 'safeguarding.visit.advice'));

  return (
    <Banner tone="danger" title={t('safeguarding.visit.title')} message={sentences.join(' ')}>
      {data.people
        .filter(({ id }) => id !== user?.id)
        .map((person) => (
          <PersonContact key={person.id} {...person} />
        ))}
      <ConfirmButton
        icon={CircleCheck}
        label={t('safeguarding.visit.clear')}
        question={t('safeguarding.visit.clearQuestion')}
        message={t('safeguarding.visit.clearMessage')}
        confirmLabel={t('safeguarding.visit.clearConfirm')}
        onConfirm={() => clearAlerts.run(data.items.map((alert) => alert.id))}
      />
    </Banner>
  );
}
