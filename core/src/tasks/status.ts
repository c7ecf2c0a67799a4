export const TASK_STATUSES = ['draft', 'open', 'full', 'cancelled', 'done'] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

/** An active task is published and neither cancelled nor done. */
export function isTaskActive(task: { status: TaskStatus }): boolean {
  return task.status === 'open' || task.status === 'full';
}
