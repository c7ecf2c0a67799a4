import { translateError, type Rejection } from '@volunteer/core/errors';
import type { Locale } from '@volunteer/core/locales';
import { getTranslator } from '@volunteer/core/messages/all-translators';
import type { TaskIssue } from '@volunteer/core/tasks/task-issues';
import { formatDay } from '@volunteer/core/time/format';
import type { Instant } from '@volunteer/core/time/instant';
import { getLondonDay } from '@volunteer/core/time/london';
import { assertRole, canManageTask } from '../access/permissions';
import type { Viewer } from '../access/viewer';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { ApiError } from '../http/api-error';

export function assertNoIssues([issue]: TaskIssue[]): void {
  if (issue) throw new ApiError(issue.code, { field: issue.field, params: issue.params });
}

/** The later task is not on the organiser's screen, so the error names its day instead of a field. */
export function createLaterTaskError(task: { startsAt: Instant }, rejection: Rejection, locale: Locale) {
  const day = formatDay(getLondonDay(task.startsAt), locale);
  const reason = translateError(getTranslator(locale), rejection);
  return new ApiError('later_task_invalid', { params: { day, reason } });
}

/**
 * Repeats the route's permission check inside the transaction. A suspension, demotion or hand-over may
 * have committed while the request waited for its lock.
 */
export async function assertCanManage(tx: Transaction, viewer: Viewer, tasks: TaskRow[] = []): Promise<void> {
  const user = await tx.db
    .selectFrom('users')
    .select(['role', 'suspended'])
    .where('id', '=', viewer.id)
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated'));
  const currentViewer = { ...viewer, ...user };
  assertRole(currentViewer, 'manageTask');
  if (!tasks.every((task) => canManageTask(currentViewer, task))) throw new ApiError('forbidden');
}
