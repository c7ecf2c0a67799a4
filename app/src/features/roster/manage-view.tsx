import { needsHelp } from '@volunteer/core/outreach/needs';
import type { RosterTask } from '@volunteer/core/schemas/roster';
import { isTaskActive } from '@volunteer/core/tasks/status';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CircleX from 'lucide-react-native/icons/circle-x';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Repeat from 'lucide-react-native/icons/repeat';
import Share2 from 'lucide-react-native/icons/share-2';
import { useNow } from '../../data/use-now';
import { useSession } from '../../data/use-session';
import { useI18n } from '../../i18n/use-i18n';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { PrivateDetails } from './private-details';

export function ManageView({ task }: { task: RosterTask }) {
  const { t } = useI18n();
  const now = useNow();
  const isCoordinator = useSession().user?.role === 'coordinator';
  const { id } = task;
  const isActive = isTaskActive(task);
  const isDraft = task.status === 'draft';
  // While the task needs help, the summary above has the Share button.
  const showsShare = isActive && !needsHelp(task, now);

  return (
    <>
      {!isDraft && (
        <Section title={t('roster.manage.volunteers')}>
          {showsShare && (
            <ListRow icon={Share2} title={t('roster.manage.share')} href={`/tasks/${id}/share`} />
          )}
          {isActive && (
            <ListRow
              icon={Megaphone}
              title={t('outreach.announce.title')}
              href={`/organise/${id}/announce`}
            />
          )}
          <ListRow icon={Printer} title={t('roster.register.link')} href={`/organise/${id}/register`} />
        </Section>
      )}
      <Section title={t('roster.manage.task')}>
        {isActive && <ListRow icon={Pencil} title={t('roster.manage.edit')} href={`/organise/${id}/edit`} />}
        <ListRow icon={Repeat} title={t('posting.repeat.title')} href={`/organise/${id}/repeat`} />
        <ListRow icon={Copy} title={t('roster.manage.copy')} href={`/organise/new?from=${id}`} />
        <ListRow icon={FileText} title={t('roster.manage.preview')} href={`/tasks/${id}`} />
        {isCoordinator && (isActive || isDraft) && (
          <ListRow
            icon={ArrowRightLeft}
            title={t('roster.handOver.title')}
            href={`/organise/${id}/hand-over`}
          />
        )}
        {(isActive || isDraft) && (
          <ListRow
            danger
            icon={CircleX}
            title={t(isDraft ? 'roster.manage.discard' : 'roster.manage.cancel')}
            href={`/organise/${id}/cancel`}
          />
        )}
      </Section>
      <PrivateDetails taskId={id} />
      {!isDraft && (
        <Section title={t('roster.manage.safeguarding')}>
          <ListRow icon={Flag} title={t('common.raiseConcern')} href={`/concerns/new?taskId=${id}`} />
          {isCoordinator && task.atHome && (
            <ListRow icon={Eye} title={t('roster.manage.audit')} href={`/coordinate/audit?taskId=${id}`} />
          )}
        </Section>
      )}
    </>
  );
}
