import type { EditableTask } from '@volunteer/core/schemas/posting';
import type { PrivateFields } from '@volunteer/core/schemas/tasks';
import { normalizeTaskFields } from '@volunteer/core/tasks/task-fields';
import { hasRecipientDetails } from '@volunteer/core/tasks/task-issues';
import { sql } from 'kysely';
import { isTaskManagedBy } from '../access/permissions';
import type { ViewerContext } from '../context';
import { isOneOf } from '../db/is-one-of';
import { toJsonArray } from '../db/json';
import type { TaskRow } from '../db/tables/tasks';
import { ApiError } from '../http/api-error';
import { selectPrivateFields } from '../tasks/task-columns';
import { selectLaterTasks } from './series';

interface EditableRow
  extends TaskRow, Pick<EditableTask, 'items' | 'hasSignups' | 'hasCheckIns' | 'laterCount'> {
  privateFields: PrivateFields | null;
}

export interface StoredTask extends EditableTask {
  /** The row that the fields were read from. The response schema drops it. */
  row: TaskRow;
}

function toStoredTask({ privateFields, ...row }: EditableRow): StoredTask {
  const { id, version, status, items, occupiedCount, hasSignups, hasCheckIns, laterCount } = row;
  const fields = normalizeTaskFields({
    ...row,
    ...privateFields,
    areaPostcode: row.atHome ? (privateFields?.postcodePrivate ?? '') : row.areaPostcode,
    // A home's details are only ever stored with the recipient's agreement.
    recipientAgreed: row.atHome && hasRecipientDetails(privateFields ?? {}),
  });
  return { ...fields, id, version, status, items, occupiedCount, hasSignups, hasCheckIns, laterCount, row };
}

/** Returns those of `taskIds` that the viewer manages, earliest first. */
export async function listEditableTasks(context: ViewerContext, taskIds: string[]): Promise<StoredTask[]> {
  const { db, viewer } = context;
  // `is true` stops the planner from also scanning the index entries of all the organiser's tasks.
  const isManaged = sql`(${isTaskManagedBy(viewer)}) is true`;
  const { rows } = await sql<EditableRow>`
    select tasks.*, ${selectPrivateFields(context)} as private_fields,
      ${toJsonArray(sql`
        select id, name, name_translations as "nameTranslations",
          quantity_needed as "quantityNeeded", quantity_pledged as "quantityPledged"
        from item_needs where task_id = tasks.id order by position
      `)} as items,
      exists (select from signups where task_id = tasks.id) as has_signups,
      exists (select from signups where task_id = tasks.id and started_at is not null) as has_check_ins,
      (select count(*) from ${selectLaterTasks(viewer)} as later) as later_count
    from tasks where ${isOneOf('tasks.id', taskIds)} and ${isManaged} order by tasks.starts_at
  `.execute(db);
  return rows.map(toStoredTask);
}

export async function getEditableTask(context: ViewerContext, taskId: string): Promise<EditableTask> {
  const [task] = await listEditableTasks(context, [taskId]);
  if (!task) throw new ApiError('not_found');
  return task;
}
