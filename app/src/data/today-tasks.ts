import type { MyTasks } from '@volunteer/core/schemas/my-tasks';
import type { MyTask, Task, TodayTask } from '@volunteer/core/schemas/tasks';
import { CLOSE_AFTER_MINUTES } from '@volunteer/core/signups/attendance';
import { addMinutes, DAY, isAfter, type Instant } from '@volunteer/core/time/instant';
import { getLondonDay } from '@volunteer/core/time/london';

function isInTodayWindow({ slotStart, slotEnd }: MyTask['mySignup'], now: Instant): boolean {
  const hasClosed = !isAfter(addMinutes(slotEnd, CLOSE_AFTER_MINUTES), now);
  if (hasClosed && getLondonDay(slotEnd) < getLondonDay(now)) return false;
  return !isAfter(slotStart, addMinutes(now, DAY));
}

/** A `detail` from before a change of place or from an earlier signup may hold the wrong address. */
function addPrivateFields(task: MyTask, detail: Task | undefined): TodayTask {
  const isCurrent = detail?.mySignup?.id === task.mySignup.id && detail.areaPostcode === task.areaPostcode;
  return isCurrent ? { ...detail, ...task } : task;
}

/** Predicts the server's `today` block at `now` from an older response and the cached task details. */
export function predictTodayTasks(
  { today, upcoming }: Pick<MyTasks, 'today' | 'upcoming'>,
  getDetail: (taskId: string) => Task | undefined,
  now: Instant,
): TodayTask[] {
  const laterTasks = upcoming
    .filter((task) => !today.some(({ mySignup }) => mySignup.id === task.mySignup.id))
    .map((task) => addPrivateFields(task, getDetail(task.id)));
  return [...today, ...laterTasks].filter((task) => isInTodayWindow(task.mySignup, now));
}
