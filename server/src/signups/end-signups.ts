import type { NoticeKind } from '@volunteer/core/notices';
import { occupiesCapacity, type CancelReason } from '@volunteer/core/signups/status';
import { getIds, isOneOf } from '../db/is-one-of';
import type { SignupRow } from '../db/tables/signups';
import type { Transaction } from '../db/transactions';
import { notifyVolunteers } from '../notices/create-notices';
import { notifyWaitlists } from '../outreach/notify-waitlist';
import { deleteReminders } from '../reminders/schedule-reminders';
import { notifyVacancies } from './pairs';

type EndReason = CancelReason | 'declined';

const VOLUNTEER_NOTICES: Record<EndReason, NoticeKind | null> = {
  withdrawn: null,
  cannot_come: null,
  declined: 'signup_declined',
  lapsed: 'signup_lapsed',
  removed: 'signup_removed',
  rescheduled: 'signup_rescheduled',
  ineligible: 'signup_ineligible',
  called_off: 'task_called_off',
  task_cancelled: 'task_cancelled',
};

/**
 * The one way to cancel or decline unfinished `signups` of locked tasks, whatever the cause. It frees
 * their capacity, deletes their reminders, handles a broken pair and notifies everyone affected.
 */
export async function endSignups(tx: Transaction, signups: SignupRow[], reason: EndReason): Promise<void> {
  if (signups.length === 0) return;
  for (const signup of signups) tx.changedTaskIds.add(signup.taskId);

  tx.deferQuery(
    tx.db
      .updateTable('signups')
      .set(reason === 'declined' ? { status: 'declined' } : { status: 'cancelled', cancelReason: reason })
      .set({ cancelledAt: tx.now })
      .where(isOneOf('id', getIds(signups))),
  );
  deleteReminders(tx, signups);

  const noticeKind = VOLUNTEER_NOTICES[reason];
  if (noticeKind) notifyVolunteers(tx, signups, noticeKind);

  const vacatedSignups = signups.filter(occupiesCapacity);
  if (vacatedSignups.length === 0) return;
  await notifyVacancies(tx, vacatedSignups);
  await notifyWaitlists(
    tx,
    vacatedSignups.map((signup) => signup.taskId),
  );
}
