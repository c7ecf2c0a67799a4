import { DEFAULT_LOCALE } from '@volunteer/core/locales';
import type { Commitment, VolunteerFacts } from '@volunteer/core/signups/eligibility';
import type { Slot } from '@volunteer/core/signups/slot';
import { CANCEL_REASONS, occupiesCapacity, UNFINISHED_STATUSES } from '@volunteer/core/signups/status';
import { hasChangedTerms, recheckSignup } from '@volunteer/core/tasks/recheck-signup';
import { isOneOf } from '../db/is-one-of';
import type { SignupRow } from '../db/tables/signups';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { updateRows } from '../db/update-rows';
import { listCommitments } from '../people/select-history';
import { deleteReminders, scheduleReminders } from '../reminders/schedule-reminders';
import { isNearChildrenLimit, sendChildrenLimitWarnings } from '../safeguarding/warn-children-limit';
import { endSignups } from '../signups/end-signups';
import { listSignups } from '../signups/list-signups';
import type { SavedEdit } from './save-edits';

interface Volunteer extends VolunteerFacts {
  /** `id` is the signup's. */
  commitments: (Commitment & { id: string })[];
}

/** Locks the volunteers of `signups`. Returns their facts by user id, without the signups that may be cancelled. */
async function lockVolunteers(tx: Transaction, tasks: TaskRow[], signups: SignupRow[]) {
  const userIds = [...new Set(signups.flatMap((signup) => signup.userId ?? []))];
  const [earliestStart = tx.now] = tasks.map((task) => task.startsAt).sort();
  // These run in the order written, so the commitments are read under the locks.
  const [users, commitments] = await Promise.all([
    tx.db
      .selectFrom('users')
      .select(['id', 'suspended', 'dbsVerified', 'dbsExpiry', 'dbsCovers'])
      .where(isOneOf('id', userIds))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute(),
    listCommitments(tx.db, userIds, earliestStart, DEFAULT_LOCALE),
  ]);

  const cancellableIds = new Set(signups.filter(({ status }) => status !== 'started').map(({ id }) => id));
  const volunteers = new Map<string | null, Volunteer>(
    users.map((user) => [user.id, { ...user, commitments: [] }]),
  );
  for (const commitment of commitments) {
    if (!cancellableIds.has(commitment.id)) volunteers.get(commitment.userId)?.commitments.push(commitment);
  }
  return volunteers;
}

/** Decides on `signup`. If it is kept, its new slot is added to the commitments of `volunteer`. */
function decideSignup({ previous, task }: SavedEdit, signup: SignupRow, volunteer: Volunteer | null) {
  if (volunteer) volunteer.commitments = volunteer.commitments.filter(({ id }) => id !== signup.id);
  const { slot, cancelReason } = recheckSignup({ previous, next: task, signup, volunteer });
  if (!slot || !volunteer) return { signup, slot, cancelReason, needsWarning: false };

  const kept = { ...signup, ...slot, title: task.title, children: task.children };
  const needsWarning = task.children && occupiesCapacity(signup) && isNearChildrenLimit(kept, volunteer);
  volunteer.commitments.push(kept);
  return { signup, slot, cancelReason, needsWarning };
}

function moveSlots(tx: Transaction, keptSignups: { signup: SignupRow; slot: Slot }[]): void {
  const moves = keptSignups.filter(
    ({ signup, slot }) => slot.slotStart !== signup.slotStart || slot.slotEnd !== signup.slotEnd,
  );
  if (moves.length === 0) return;
  updateRows(
    tx,
    'signups',
    moves.map(({ signup, slot: { slotStart, slotEnd } }) => ({
      id: signup.id,
      changes: { slotStart, slotEnd },
    })),
  );

  const signupsWithNewStart = moves
    .filter(({ signup, slot }) => slot.slotStart !== signup.slotStart)
    .map(({ signup, slot }) => ({ ...signup, ...slot }));
  deleteReminders(tx, signupsWithNewStart);
  scheduleReminders(tx, signupsWithNewStart);
}

/**
 * Moves or cancels the unfinished signups of `edits`, which are earliest first: if two signups of one person
 * no longer fit together, the earlier is kept. Returns the ids of the cancelled ones.
 */
export async function recheckSignups(tx: Transaction, edits: SavedEdit[]): Promise<string[]> {
  const tasks = edits.filter(({ previous, task }) => hasChangedTerms(previous, task)).map(({ task }) => task);
  const signups = await listSignups(tx, tasks, UNFINISHED_STATUSES);
  if (signups.length === 0) return [];

  const volunteers = await lockVolunteers(tx, tasks, signups);
  const results = edits.flatMap((edit) =>
    signups
      .filter((signup) => signup.taskId === edit.task.id)
      .map((signup) => decideSignup(edit, signup, volunteers.get(signup.userId) ?? null)),
  );

  // Slots move first, so that a notice about a broken pair names the new time.
  moveSlots(
    tx,
    results.flatMap(({ signup, slot }) => (slot ? { signup, slot } : [])),
  );
  await sendChildrenLimitWarnings(
    tx,
    results.filter(({ needsWarning }) => needsWarning).map(({ signup }) => signup),
  );
  for (const reason of CANCEL_REASONS) {
    const cancelledSignups = results
      .filter(({ cancelReason }) => cancelReason === reason)
      .map(({ signup }) => signup);
    await endSignups(tx, cancelledSignups, reason);
  }
  return results.filter(({ cancelReason }) => cancelReason).map(({ signup }) => signup.id);
}
