import type { GuestRequest, Roster } from '@volunteer/core/schemas/roster';
import { decideAttendanceRecord } from '@volunteer/core/signups/attendance';
import { decideGuest } from '@volunteer/core/signups/guests';
import type { ViewerContext } from '../context';
import { withTaskLock } from '../db/transactions';
import { ApiError, assertAllowed } from '../http/api-error';
import { saveAttendance } from '../signups/save-attendance';
import { getRoster } from './get-roster';

export async function addGuest(context: ViewerContext, taskId: string, guest: GuestRequest): Promise<Roster> {
  const { now } = context;

  await withTaskLock(context, taskId, async (tx, task) => {
    const previousAttempt = await tx.db
      .selectFrom('signups')
      .select('id')
      .where('id', '=', guest.id)
      .where('taskId', '=', taskId)
      .where('guestName', '=', guest.name)
      .executeTakeFirst();
    if (previousAttempt) return;

    const decision = decideGuest(task, guest);
    assertAllowed(decision);
    const signup = await tx.db
      .insertInto('signups')
      .values({
        ...decision.slot,
        id: guest.id,
        taskId,
        guestName: guest.name,
        status: 'confirmed',
        confirmedAt: now,
        createdAt: now,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new ApiError('conflict'));

    if (guest.arrived) {
      const record = { startedAt: now, finishedAt: null };
      assertAllowed(decideAttendanceRecord(signup, record, now));
      await saveAttendance(tx, task, signup, { ...record, status: 'started' });
    }
  });
  return getRoster(context, taskId);
}
