import type { VolunteerFacts } from '@volunteer/core/signups/eligibility';
import type { Instant } from '@volunteer/core/time/instant';
import type { SignupRow } from '../db/tables/signups';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';

/** Called, and committed, when a queued start with device time `at` is rejected on a home task. */
export async function alertRejectedStart(
  _tx: Transaction,
  _task: TaskRow,
  _signup: SignupRow,
  _at: Instant,
): Promise<void> {}

/** Called when a signup on a children's task is confirmed. */
export async function warnNearChildrenLimit(
  _tx: Transaction,
  _signup: SignupRow,
  _volunteer: VolunteerFacts,
): Promise<void> {}
