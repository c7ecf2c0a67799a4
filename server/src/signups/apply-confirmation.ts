import type { VolunteerFacts } from '@volunteer/core/signups/eligibility';
import type { SignupSlot } from '../db/tables/signups';
import type { TaskFacts } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { scheduleReminders } from '../reminders/schedule-reminders';
import { warnNearChildrenLimit } from '../safeguarding/warn-children-limit';
import { notifyPairStatus } from './pairs';

/** The consequences of confirming `signup`, whether on joining or by approval. */
export async function applyConfirmation(
  tx: Transaction,
  task: TaskFacts,
  signup: SignupSlot,
  volunteer: VolunteerFacts,
): Promise<void> {
  scheduleReminders(tx, [signup]);
  if (task.needsPair) await notifyPairStatus(tx, task);
  if (task.children) await warnNearChildrenLimit(tx, signup, volunteer);
}
