import {
  countChildrenDays,
  hasValidDbs,
  MAX_UNCHECKED_CHILDREN_DAYS,
  type VolunteerFacts,
} from '@volunteer/core/signups/eligibility';
import { sql } from 'kysely';
import type { SignupSlot } from '../db/tables/signups';
import type { Transaction } from '../db/transactions';
import { notifyCoordinators } from '../notices/create-notices';

/** Whether one more day with children than `signup` brings would need a check that `volunteer` lacks. */
export function isNearChildrenLimit(signup: SignupSlot, volunteer: VolunteerFacts): boolean {
  if (hasValidDbs(volunteer, 'children', signup.slotEnd)) return false;
  return countChildrenDays(signup, volunteer.commitments) >= MAX_UNCHECKED_CHILDREN_DAYS;
}

/** Warns the coordinators of each of `signups`, unless they have been warned of it before. */
export async function sendChildrenLimitWarnings(tx: Transaction, signups: SignupSlot[]): Promise<void> {
  if (signups.length === 0) return;
  const { rows: newWarnings } = await sql`
    insert into children_limit_warnings (signup_id) select unnest(${signups.map((signup) => signup.id)}::uuid[])
    on conflict do nothing returning signup_id
  `.execute(tx.db);
  // The coordinator who approved the signup is notified too: the approval does not show the count.
  await notifyCoordinators(
    { ...tx, actorId: null },
    newWarnings.map(() => ({ kind: 'children_limit_near' })),
  );
}

/** Call when a signup on a children's task is confirmed. */
export async function warnNearChildrenLimit(
  tx: Transaction,
  signup: SignupSlot,
  volunteer: VolunteerFacts,
): Promise<void> {
  if (isNearChildrenLimit(signup, volunteer)) await sendChildrenLimitWarnings(tx, [signup]);
}
