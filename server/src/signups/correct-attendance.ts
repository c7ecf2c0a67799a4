import type { AttendanceRecord } from '@volunteer/core/schemas/signups';
import type { Task } from '@volunteer/core/schemas/tasks';
import { decideAttendanceRecord } from '@volunteer/core/signups/attendance';
import { decideNoShowReversal } from '@volunteer/core/signups/decide-join';
import { occupiesCapacity } from '@volunteer/core/signups/status';
import { recordAuditEntry } from '../audit/record-audit-entry';
import type { ViewerContext } from '../context';
import { ApiError, assertAllowed } from '../http/api-error';
import { getTask } from '../tasks/get-task';
import { notifyVacancies } from './pairs';
import { saveAttendance } from './save-attendance';
import { lockVolunteer } from './lock-volunteers';
import { withSignupLock } from './with-signup-lock';

export async function correctAttendance(
  context: ViewerContext,
  signupId: string,
  record: AttendanceRecord,
): Promise<Task> {
  const taskId = await withSignupLock(context, signupId, async (tx, task, signup) => {
    const decision = decideAttendanceRecord(signup, record, tx.now);
    assertAllowed(decision);
    if (signup.userId && signup.status === 'no_show' && decision.status !== 'no_show') {
      const { volunteer } = await lockVolunteer(tx, task.id, signup.userId);
      // The rejection names the other task, which an organiser may not see.
      if (!decideNoShowReversal(volunteer, signup, tx.now).ok) throw new ApiError('volunteer_double_booked');
    }

    await saveAttendance(tx, task, signup, { ...record, status: decision.status });
    if (occupiesCapacity(signup) && decision.status === 'no_show') await notifyVacancies(tx, [signup]);
    recordAuditEntry(tx, {
      kind: 'attendance_corrected',
      subjectId: signup.userId,
      taskId: task.id,
      details: { ...record, previousStartedAt: signup.startedAt, previousFinishedAt: signup.finishedAt },
    });
  });
  return getTask(context, taskId);
}
