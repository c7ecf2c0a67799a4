import type { TaskFields } from '@volunteer/core/schemas/posting';
import type { TimeRange } from '@volunteer/core/tasks/hours';
import { isAfter } from '@volunteer/core/time/instant';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import type { Area } from '../postcodes/geocoder';
import { warnOfUncheckedLeads } from '../safeguarding/warn-unchecked-lead';
import { toPrivateValues, toTaskValues } from './task-values';

interface TaskBatch {
  fields: TaskFields;
  area: Area;
  status: 'draft' | 'open';
  seriesId: string | null;
  /** The id and times of each task. Everything else is shared. */
  occurrences: (TimeRange & { id: string })[];
}

/** Inserts tasks that the actor organises, skipping an id that exists. Returns the inserted rows. */
export async function insertTasks(tx: Transaction, batch: TaskBatch): Promise<TaskRow[]> {
  const { fields, area, status, seriesId, occurrences } = batch;
  if (occurrences.length === 0) return [];

  const taskValues = occurrences.map(({ id, startsAt, endsAt }) => ({
    ...toTaskValues({ ...fields, startsAt, endsAt }),
    ...area,
    id,
    status,
    seriesId,
    organiserId: tx.actorId,
    leadId: fields.children ? tx.actorId : null,
    createdAt: tx.now,
    updatedAt: tx.now,
  }));
  const tasks = await tx.db
    .insertInto('tasks')
    .values(taskValues)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .execute();
  if (tasks.length === 0) return [];

  const privateValues = tasks.map((task) => ({
    ...toPrivateValues(fields),
    taskId: task.id,
    taskEndsAt: task.endsAt,
  }));
  await tx.db.insertInto('taskPrivate').values(privateValues).execute();

  const itemValues = tasks.flatMap((task) =>
    fields.items.map(({ id, ...item }, position) => ({ ...item, position, taskId: task.id })),
  );
  if (itemValues.length > 0) await tx.db.insertInto('itemNeeds').values(itemValues).execute();

  for (const task of tasks) tx.changedTaskIds.add(task.id);
  // A DBS check that is valid for the last task is valid for all of them.
  const lastTask = tasks.reduce((last, task) => (isAfter(task.endsAt, last.endsAt) ? task : last));
  await warnOfUncheckedLeads(tx, [lastTask]);
  return tasks;
}
