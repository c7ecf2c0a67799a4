import type { Task } from '../schemas/tasks';

/** Whether the viewer has pledged any item to `task`. */
export function hasPledged(task: Pick<Task, 'items'>): boolean {
  return task.items.some((item) => item.myQuantity > 0);
}
