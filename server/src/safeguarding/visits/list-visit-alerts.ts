import type { VisitAlerts } from '@volunteer/core/schemas/safeguarding';
import { sql } from 'kysely';
import type { ViewerContext } from '../../context';
import type { Database } from '../../db/database';
import { isAlertOpen, isVisitor } from './visit-deadlines';

function listPeopleToPhone(db: Database, taskId: string) {
  const userIds = sql<string>`(
    select signups.user_id from signups join tasks on tasks.id = signups.task_id
    where tasks.id = ${taskId}
      and (${isVisitor} or exists (select from visit_alerts where visit_alerts.signup_id = signups.id))
    union select organiser_id from tasks where id = ${taskId}
  )`;
  return db
    .selectFrom('users')
    .select(['id', 'displayName', 'contactPhone'])
    .where('id', 'in', userIds)
    .orderBy('searchName')
    .execute();
}

export async function listVisitAlerts({ db, viewer }: ViewerContext, taskId: string): Promise<VisitAlerts> {
  const items = await db
    .selectFrom('visitAlerts')
    .select(['id', 'kind', 'dueAt', 'escalatedAt'])
    .where('taskId', '=', taskId)
    .where(isAlertOpen)
    .orderBy('dueAt')
    .execute();
  const showsContacts = items.length > 0 && viewer.role === 'coordinator';
  return { items, people: showsContacts ? await listPeopleToPhone(db, taskId) : [] };
}
