import type { VolunteerFacts } from '@volunteer/core/signups/eligibility';
import type { SignupSlot } from '../db/tables/signups';
import type { TaskFacts } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { warnNearChildrenLimit } from '../safeguarding/warn-children-limit';
import { notifyPairStatus } from './pairs';

/** Writes the notices that follow from confirming `signup`, whether on joining or by approval. */
export async function notifyConfirmation(
  tx: Transaction,
  task: TaskFacts,
  signup: SignupSlot,
  volunteer: VolunteerFacts,
): Promise<void> {
  if (task.needsPair) await notifyPairStatus(tx, task);
  if (task.children) await warnNearChildrenLimit(tx, signup, volunteer);
}
