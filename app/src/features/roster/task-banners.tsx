import type { Roster } from '@volunteer/core/schemas/roster';
import { isTaskActive } from '@volunteer/core/tasks/status';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { RecipientPhoneRow } from '../../components/private-rows';
import { SeriesScopeField } from '../../components/series-scope-field';
import { VisitAlertBanner } from '../../components/visit-alert-banner';
import { useAcceptLead } from '../../data/roster';
import { useTask } from '../../data/tasks';
import { useSession } from '../../data/use-session';
import { useI18n } from '../../i18n/use-i18n';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';

function LeadBanner({ roster: { task, laterWithoutLeadCount } }: { roster: Roster }) {
  const { t } = useI18n();
  const isCoordinator = useSession().user?.role === 'coordinator';
  const [hasAccepted, setHasAccepted] = useState(false);
  const [includeLater, setIncludeLater] = useState(false);
  const acceptLead = useAcceptLead(task.id, () => setHasAccepted(true));

  if (!task.needsLead) return hasAccepted && <Banner tone="success" message={t('roster.lead.accepted')} />;
  return (
    <Banner tone="danger" title={t('roster.lead.title')} message={t('roster.lead.message')}>
      <SeriesScopeField
        laterCount={laterWithoutLeadCount}
        includeLater={includeLater}
        onChange={setIncludeLater}
      />
      <ErrorBanner error={acceptLead.error} />
      <Button variant="filled" label={t('roster.lead.accept')} onPress={() => acceptLead.run(includeLater)} />
      {isCoordinator && <Button label={t('roster.handOver.title')} href={`/organise/${task.id}/hand-over`} />}
    </Banner>
  );
}

/** Alerts and notices about a home task tell the organiser to phone the recipient, so the number is beside them. */
export function HomeVisitBanner({ taskId }: { taskId: string }) {
  const { data: task } = useTask(taskId);
  return (
    <>
      <VisitAlertBanner taskId={taskId} />
      {task?.atHome && task.recipientPhonePrivate ? <RecipientPhoneRow task={task} /> : null}
    </>
  );
}

/** Whatever stops the task from going ahead as planned. */
export function TaskBanners({ roster }: { roster: Roster }) {
  const { t } = useI18n();
  const { task } = roster;
  const { id, status } = task;
  return (
    <>
      {status !== 'open' && status !== 'full' && (
        <Banner tone="neutral" message={t(`tasks.closed.${status}`)}>
          {status === 'draft' && (
            <Button variant="filled" label={t('roster.manage.publish')} href={`/organise/${id}/edit`} />
          )}
        </Banner>
      )}
      <LeadBanner roster={roster} />
      {isTaskActive(task) && !task.goingAhead && <Banner icon={Users} message={t('roster.pairIncomplete')} />}
    </>
  );
}
