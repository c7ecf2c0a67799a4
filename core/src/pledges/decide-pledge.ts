import { createRejection, type Decision } from '../errors';
import { isTaskActive, type TaskStatus } from '../tasks/status';
import { isBefore, type Instant } from '../time/instant';

interface PledgeFacts {
  task: { status: TaskStatus; startsAt: Instant; endsAt: Instant };
  item: { quantityNeeded: number; quantityPledged: number; myQuantity: number };
  /** The volunteer's new total for `item`. */
  quantity: number;
  now: Instant;
}

export function decidePledge({ task, item, quantity, now }: PledgeFacts): Decision {
  if (quantity === item.myQuantity) return { ok: true };
  if (task.status === 'cancelled') return createRejection('task_cancelled');
  if (!isTaskActive(task) || !isBefore(now, task.endsAt)) return createRejection('task_closed');
  // The organiser relies on existing pledges from the start, but a new one is still useful.
  if (item.myQuantity > 0 && !isBefore(now, task.startsAt)) return createRejection('pledge_locked');

  const remaining = item.quantityNeeded - item.quantityPledged;
  if (quantity - item.myQuantity <= remaining) return { ok: true };
  return remaining === 0
    ? createRejection('item_fully_pledged')
    : createRejection('pledge_exceeds_need', { remaining });
}
