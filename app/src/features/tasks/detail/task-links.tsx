import { hasPledged } from '@volunteer/core/pledges/has-pledged';
import type { Task } from '@volunteer/core/schemas/tasks';
import { isTaskActive } from '@volunteer/core/tasks/status';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flag from 'lucide-react-native/icons/flag';
import Share2 from 'lucide-react-native/icons/share-2';
import { AddToCalendarButton } from '../../../components/add-to-calendar-button';
import { useI18n } from '../../../i18n/use-i18n';
import { Button } from '../../../ui/button';
import { Stack } from '../../../ui/layout';

export function TaskLinks({ task }: { task: Task }) {
  const { t } = useI18n();
  return (
    <Stack gap="none" align="flex-start">
      {(task.myStatus || hasPledged(task)) && (
        <Button
          variant="quiet"
          icon={CalendarCheck}
          label={t('tasks.status.seeMyTasks')}
          href="/my-tasks"
          dismissTo
        />
      )}
      <AddToCalendarButton task={task} />
      {isTaskActive(task) && (
        <Button
          variant="quiet"
          icon={Share2}
          label={t('outreach.share.title')}
          href={`/tasks/${task.id}/share`}
        />
      )}
      {task.canManage && (
        <Button
          variant="quiet"
          icon={ClipboardList}
          label={t('tasks.links.manage')}
          href={`/organise/${task.id}`}
        />
      )}
      <Button
        variant="quiet"
        icon={Flag}
        label={t('common.raiseConcern')}
        href={`/concerns/new?taskId=${task.id}`}
      />
    </Stack>
  );
}
