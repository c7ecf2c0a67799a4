import { hasPledged } from '@volunteer/core/pledges/has-pledged';
import type { Task } from '@volunteer/core/schemas/tasks';
import { isTaskActive } from '@volunteer/core/tasks/status';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useAddToCalendar } from '../data/outreach';
import { useI18n } from '../i18n/use-i18n';
import { ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';

/** Renders nothing unless the viewer is confirmed for `task`, or has only pledged items to it. */
export function AddToCalendarButton({ task }: { task: Task }) {
  const { t } = useI18n();
  const addToCalendar = useAddToCalendar(task.id);
  const hasOnlyPledged = task.myStatus === null && hasPledged(task);
  if (!isTaskActive(task) || (task.myStatus !== 'confirmed' && !hasOnlyPledged)) return null;

  return (
    <>
      <Button
        variant="quiet"
        icon={CalendarPlus}
        label={t('outreach.calendar.add')}
        onPress={() => addToCalendar.run()}
      />
      <ErrorBanner error={addToCalendar.error} />
    </>
  );
}
