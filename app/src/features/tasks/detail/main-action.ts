import type { Decision } from '@volunteer/core/errors';
import { hasPledged } from '@volunteer/core/pledges/has-pledged';
import type { Task } from '@volunteer/core/schemas/tasks';
import { isTaskActive } from '@volunteer/core/tasks/status';

type MainAction = 'join' | 'pledge' | 'find_task' | null;

/** Chooses what the bottom bar offers. A blocked join keeps its bar, which gives the reason. */
export function getMainAction(task: Task, joinDecision: Decision, hasChosenItems: boolean): MainAction {
  const rejectionCode = joinDecision.ok ? null : joinDecision.code;
  if (rejectionCode === 'already_joined') return hasChosenItems ? 'pledge' : null;
  if (!isTaskActive(task)) return task.canManage ? null : 'find_task';
  // The status at the top of the screen gives this reason, and it is final.
  if (rejectionCode === 'rejoin_not_allowed') return hasChosenItems ? 'pledge' : 'find_task';

  if (rejectionCode === 'task_full' || rejectionCode === 'items_only') {
    if (hasChosenItems || (task.itemsRemaining > 0 && !hasPledged(task))) return 'pledge';
  }
  return task.capacity > 0 ? 'join' : null;
}
