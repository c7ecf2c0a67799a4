import type { MyTask, PrivateFields, Task, TodayTask } from '@volunteer/core/schemas/tasks';
import { occupiesCapacity } from '@volunteer/core/signups/status';
import { isInTodayWindow } from '@volunteer/core/signups/today-window';
import { addMinutes, isAfter, isBefore, type Instant } from '@volunteer/core/time/instant';

/** The fields shared by every copy of a task that carries the viewer's signup. */
export type CachedTask = Pick<Task, 'id' | 'status' | 'mySignup'> & PrivateFields & { canManage?: boolean };

/** Returns its argument itself if nothing changes. */
export type TaskUpdate = (task: CachedTask) => CachedTask;

/** The first page of the task list or of My tasks. */
export interface TaskOverview {
  today: TodayTask[];
  upcoming?: MyTask[];
  items: { id: string; mySignup?: MyTask['mySignup'] }[];
}

/** Applies `update` to each task nested in `value`. Unchanged objects keep their identity. */
export function mapTasks(value: unknown, update: TaskUpdate): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if ('mySignup' in value) return update(value as CachedTask);

  const entries: [string, unknown][] = Object.entries(value);
  const mapped = entries.map(([key, child]) => [key, mapTasks(child, update)] as const);
  if (mapped.every(([, child], index) => child === entries[index]?.[1])) return value;
  return Array.isArray(value) ? mapped.map(([, child]) => child) : Object.fromEntries(mapped);
}

function omitFields(task: CachedTask, pattern: RegExp): CachedTask {
  const entries = Object.entries(task).filter(([field]) => !pattern.test(field));
  return entries.length === Object.keys(task).length ? task : (Object.fromEntries(entries) as CachedTask);
}

/** Matches by suffix, so that a private field added to the API is covered without a change here. */
export const removePrivateFields: TaskUpdate = (task) => omitFields(task, /(Private|ExpiresAt)$/);

export function removeExpiredFields(task: CachedTask, now: Instant): CachedTask {
  const hasExpired = (expiresAt?: Instant) => expiresAt !== undefined && !isBefore(now, expiresAt);
  if (hasExpired(task.privateExpiresAt)) return removePrivateFields(task);
  if (hasExpired(task.phoneExpiresAt)) return omitFields(task, /^(recipientPhonePrivate|phoneExpiresAt)$/);
  return task;
}

/** Updates another copy of `freshTask`. */
export function reconcileWithTask(task: CachedTask, freshTask: CachedTask): CachedTask {
  if (task.id !== freshTask.id) return task;
  const { mySignup, status } = freshTask;
  const isOutdated =
    mySignup?.id === task.mySignup?.id &&
    (status !== task.status || JSON.stringify(mySignup) !== JSON.stringify(task.mySignup));
  const updatedTask = isOutdated ? { ...task, mySignup, status } : task;
  return freshTask.privateExpiresAt || task.canManage ? updatedTask : removePrivateFields(updatedTask);
}

/** Removes the private fields of a task that a fresh `overview` shows the viewer has lost access to. */
export function reconcileWithOverview(task: CachedTask, overview: TaskOverview, now: Instant): CachedTask {
  const signup = task.mySignup;
  if (!signup || task.canManage) return task;

  const hasSignup = (other: { mySignup?: { id: string } }) => other.mySignup?.id === signup.id;
  const todayCopy = overview.today.find(hasSignup);
  if (todayCopy) return reconcileWithTask(task, todayCopy);

  const pastSignup = overview.items.find(hasSignup)?.mySignup;
  const isOutstanding = signup.status !== 'finished' && isAfter(signup.slotEnd, now);
  // The minute of margin covers the time that the response took to arrive.
  const isMissingFromToday = isOutstanding && isInTodayWindow(signup, addMinutes(now, -1));
  const isMissingFromUpcoming = isOutstanding && overview.upcoming?.some(hasSignup) === false;
  const hasEnded = pastSignup !== undefined && !occupiesCapacity(pastSignup);
  return isMissingFromToday || isMissingFromUpcoming || hasEnded ? removePrivateFields(task) : task;
}
