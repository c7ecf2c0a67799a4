import { randomUUID } from 'node:crypto';
import type { TaskFields, TaskInput } from '@volunteer/core/schemas/posting';
import type { Task } from '@volunteer/core/schemas/tasks';
import { hasSameFields, mergeTaskFields, normalizeTaskFields } from '@volunteer/core/tasks/task-fields';
import { listPublishingIssues, listTaskIssues } from '@volunteer/core/tasks/task-issues';
import type { ViewerContext } from '../context';
import { withTransaction } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { getTask } from '../tasks/get-task';
import { assertCanManage } from './assert-can-manage';
import { assertNoIssues } from './assert-no-issues';
import { listEditableTasks } from './editable-tasks';
import { insertTasks } from './insert-tasks';
import { locateTask } from './locate-task';

/** Only an identical request is a retry. Accepting a different one would discard its changes unnoticed. */
async function assertIsRetry(context: ViewerContext, id: string, fields: TaskFields, isDraft: boolean) {
  const [stored] = await listEditableTasks(context, [id]);
  const isRetry =
    stored &&
    (stored.status === 'draft') === isDraft &&
    hasSameFields(stored, mergeTaskFields(stored, fields));
  if (!isRetry) throw new ApiError('already_posted');
}

export async function createTask(context: ViewerContext, input: TaskInput): Promise<Task> {
  const { id = randomUUID(), status = 'open', startsAt, endsAt } = input;
  const fields = normalizeTaskFields(input);
  assertNoIssues(listTaskIssues(fields));
  if (status === 'open') assertNoIssues(listPublishingIssues(fields, context.now));
  const area = await locateTask(context, fields);

  const insertedTasks = await withTransaction(context, async (tx) => {
    await assertCanManage(tx, context.viewer);
    return insertTasks(tx, { fields, area, status, seriesId: null, occurrences: [{ id, startsAt, endsAt }] });
  });
  if (insertedTasks.length === 0) await assertIsRetry(context, id, fields, status === 'draft');
  return getTask(context, id);
}
