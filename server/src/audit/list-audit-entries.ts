import type { AuditQuery } from '@volunteer/core/schemas/audit';
import { sql } from 'kysely';
import { z } from 'zod';
import type { ViewerContext } from '../context';
import { PAGE_SIZE, parseCursor, toPage } from '../http/pagination';
import { selectTaskTitle } from '../tasks/task-title';

const entryIdKey = z.tuple([z.int()]);

const TOPIC_CONDITIONS = {
  disclosures: sql<boolean>`disclosure_day is not null`,
  people: sql<boolean>`disclosure_day is null and task_id is null`,
  attendance: sql<boolean>`disclosure_day is null and task_id is not null`,
};

export async function listAuditEntries(
  { db, locale }: ViewerContext,
  { topic, taskId, personId, cursor }: AuditQuery,
) {
  const before = parseCursor(cursor, entryIdKey);
  let query = db
    .selectFrom('auditEntries')
    .leftJoin('tasks', 'tasks.id', 'auditEntries.taskId')
    .selectAll('auditEntries')
    .select([selectTaskTitle(locale).as('taskTitle'), 'tasks.startsAt as taskStartsAt']);
  if (topic) query = query.where(TOPIC_CONDITIONS[topic]);
  if (taskId) query = query.where('taskId', '=', taskId);
  if (personId) query = query.where((eb) => eb.or({ actorId: personId, subjectId: personId }));
  if (before) query = query.where('auditEntries.id', '<', before[0]);

  const entries = await query
    .orderBy('auditEntries.id', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1))
    .execute();
  return toPage(entries, (entry) => [entry.id]);
}
