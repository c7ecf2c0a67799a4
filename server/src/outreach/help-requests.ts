import { needsHelp, needsVolunteers } from '@volunteer/core/outreach/needs';
import type { HelpRequest } from '@volunteer/core/schemas/outreach';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import type { Database } from '../db/database';
import { selectRow } from '../db/json';
import type { TaskRow } from '../db/tables/tasks';
import { withTaskLock } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { getPublishedTask } from '../tasks/get-published-task';
import { listAudienceIds } from './audience';
import { localizeTitle } from './localize-title';
import { createOptInNotices, hasReachedDailyLimit } from './opt-in-notices';

/** A user is notified of a task once, and again only if its start time changes. */
function selectNotifiedIds(task: TaskRow) {
  return sql`
    select user_id from notices
    where task_id = ${task.id} and kind in ('help_needed', 'items_needed')
      and params ->> 'startsAt' = ${task.startsAt}`;
}

async function countNotified(db: Database, task: TaskRow): Promise<number> {
  const query = sql<{ count: number }>`select count(*) from (${selectNotifiedIds(task)}) as notified`;
  return (await selectRow(db, query)).count;
}

function isNotifiable({ viewer, now }: ViewerContext, task: TaskRow) {
  return sql<boolean>`(
    users.id <> ${viewer.id} and users.id not in (${selectNotifiedIds(task)})
    and not exists (select from outreach_recipients where user_id = users.id and ${hasReachedDailyLimit(now)})
  )`;
}

export async function getHelpRequest(context: ViewerContext, taskId: string): Promise<HelpRequest> {
  const task = await getPublishedTask(context.db, taskId);
  const audienceIds = await listAudienceIds(context, task, isNotifiable(context, task));
  return {
    task: localizeTitle(task, context.locale),
    needsHelp: needsHelp(task, context.now),
    audienceCount: audienceIds.length,
    notifiedCount: await countNotified(context.db, task),
  };
}

export function sendHelpRequest(context: ViewerContext, taskId: string): Promise<HelpRequest> {
  return withTaskLock(context, taskId, async (tx, task) => {
    if (!needsHelp(task, tx.now)) throw new ApiError('help_not_needed');

    const audienceIds = await listAudienceIds(tx, task, isNotifiable(context, task));
    const kind = needsVolunteers(task, tx.now) ? 'help_needed' : 'items_needed';
    const params = { startsAt: task.startsAt, endsAt: task.endsAt };
    await createOptInNotices(
      tx,
      audienceIds.map((userId) => ({ userId, kind, taskId, params })),
    );
    return {
      task: localizeTitle(task, context.locale),
      needsHelp: true,
      audienceCount: 0,
      notifiedCount: await countNotified(tx.db, task),
    };
  });
}
