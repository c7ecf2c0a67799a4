import {
  countChildrenDays,
  hasValidDbs,
  MAX_UNCHECKED_CHILDREN_DAYS,
  type VolunteerFacts,
} from '@volunteer/core/signups/eligibility';
import type { SignupSlot } from '../db/tables/signups';
import type { Transaction } from '../db/transactions';
import { notifyCoordinators } from '../notices/create-notices';

/** Call when a signup on a children's task is confirmed or moved. Warns once if one more day would need a check. */
export async function warnNearChildrenLimit(
  tx: Transaction,
  signup: SignupSlot,
  volunteer: VolunteerFacts,
): Promise<void> {
  if (hasValidDbs(volunteer, 'children', signup.slotEnd)) return;
  if (countChildrenDays(signup, volunteer.commitments) < MAX_UNCHECKED_CHILDREN_DAYS) return;

  const newWarning = await tx.db
    .insertInto('childrenLimitWarnings')
    .values({ signupId: signup.id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('signupId')
    .executeTakeFirst();
  if (!newWarning) return;
  // The coordinator who approved the signup is notified too: the approval does not show the count.
  await notifyCoordinators({ ...tx, actorId: null }, { kind: 'children_limit_near' });
}
