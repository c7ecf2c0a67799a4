import type { Translator } from '@volunteer/core/messages/translator';
import type { MyTask } from '@volunteer/core/schemas/tasks';
import { useI18n } from '../i18n/use-i18n';
import { DateFruitIcon } from '../ui/date-fruit';
import { TaskCard, type StatusLine } from './task-card';
import { getSignupStatusLine } from './task-status-line';

function getStatusLine(t: Translator, task: MyTask): StatusLine {
  const { status, datesAwarded } = task.mySignup;
  if (status !== 'finished') return getSignupStatusLine(t, task, status);
  const text = datesAwarded === null ? t('dates.collect') : t('dates.count', { count: datesAwarded });
  return { text, tone: 'fruit', icon: DateFruitIcon };
}

/** A task card with the volunteer's own hours and status. It opens the feedback form while that is due. */
export function SignupCard({ task }: { task: MyTask }) {
  const { t } = useI18n();
  const { id, title, category, areaName, mySignup } = task;
  const isFeedbackDue = mySignup.status === 'finished' && mySignup.datesAwarded === null;
  return (
    <TaskCard
      showDay
      task={{ id, title, category, areaName, startsAt: mySignup.slotStart, endsAt: mySignup.slotEnd }}
      statusLine={getStatusLine(t, task)}
      href={isFeedbackDue ? `/tasks/${id}/feedback` : undefined}
    />
  );
}
