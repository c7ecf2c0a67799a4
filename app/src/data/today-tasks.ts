import type { MyTasks } from '@volunteer/core/schemas/my-tasks';
import type { MyTask, Task, TodayTask } from '@volunteer/core/schemas/tasks';
import { isInTodayWindow } from '@volunteer/core/signups/today-window';
import type { Instant } from '@volunteer/core/time/instant';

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
