import { hasPledged } from '@volunteer/core/pledges/has-pledged';
import type { PrivateFields, Task } from '@volunteer/core/schemas/tasks';
import { sql } from 'kysely';
import { canManageTask } from '../access/permissions';
import type { ViewerContext } from '../context';
import { toJsonArray } from '../db/json';
import { precompileQuery } from '../db/precompile';
import type { QueryClient } from '../db/prepared-statements';
import { ApiError } from '../http/api-error';
import { selectLatestSignup, selectVolunteerFacts } from '../signups/volunteer-facts';
import {
  occupyingStatuses,
  safeguardingColumns,
  selectCardColumns,
  selectPrivateFields,
  signupObject,
} from './task-columns';

interface StoredTask extends Omit<Task, 'canManage' | 'myFacts'> {
  /** Null if the viewer's account was deleted while the request ran. */
  myFacts: Task['myFacts'] | null;
  organiserId: string | null;
  privateFields: PrivateFields | null;
}

const selectTask = precompileQuery(
  { taskId: 'uuid', viewerId: 'uuid', locale: 'text', now: 'timestamptz' },
  ({ taskId, viewerId, locale, now }) => {
    const reader = { viewer: { id: viewerId }, locale, now };
    return sql<StoredTask>`
    select to_json(task) from (
      select
        ${selectCardColumns(reader)}, ${safeguardingColumns},
        tasks.version, tasks.languages, tasks.min_minutes as "minMinutes",
        localize(tasks.drop_off, tasks.drop_off_translations, ${locale}) as "dropOff",
        tasks.series_id as "seriesId", tasks.organiser_id as "organiserId",
        localize(tasks.description, tasks.description_translations, ${locale}) as description,
        (
          select json_build_object('displayName', display_name, 'role', role)
          from users where users.id = tasks.organiser_id
        ) as organiser,
        (select display_name from users where users.id = tasks.lead_id) as "leadName",
        ${toJsonArray(sql`
          select item_needs.id, localize(name, name_translations, ${locale}) as name,
            quantity_needed as "quantityNeeded", quantity_pledged as "quantityPledged",
            coalesce(pledges.quantity, 0) as "myQuantity"
          from item_needs
          left join pledges on pledges.item_need_id = item_needs.id and pledges.user_id = ${viewerId}
          where item_needs.task_id = tasks.id order by position
        `)} as items,
        ${toJsonArray(sql`
          select to_instant(slot_start) as "slotStart", to_instant(slot_end) as "slotEnd" from signups
          where tasks.flexible and signups.task_id = tasks.id and signups.status in ${occupyingStatuses}
          order by slot_start, slot_end
        `)} as "occupiedSlots",
        ${toJsonArray(sql`
          select id, text, to_instant(created_at) as "createdAt" from announcements
          where announcements.task_id = tasks.id order by created_at desc
        `)} as announcements,
        exists (select from waitlist_entries where task_id = tasks.id and user_id = ${viewerId}) as "onWaitlist",
        ${selectLatestSignup(viewerId, signupObject)} as "mySignup",
        ${selectVolunteerFacts(viewerId, locale)} as "myFacts",
        ${selectPrivateFields(reader)} as "privateFields"
      from tasks where tasks.id = ${taskId}
    ) as task`;
  },
);

/** Inside a transaction, pass its `client`. */
export async function getTask(
  { pool, viewer, locale, now }: ViewerContext,
  taskId: string,
  client: QueryClient = pool,
): Promise<Task> {
  const task = await selectTask(client, { taskId, viewerId: viewer.id, locale, now });
  if (!task) throw new ApiError('not_found');
  const { privateFields, myFacts } = task;
  if (!myFacts) throw new ApiError('unauthenticated');
  const canManage = canManageTask(viewer, task);
  if (task.status === 'draft' && !canManage) throw new ApiError('not_found');

  const isParticipant = task.myStatus !== null || hasPledged(task);
  const announcements = canManage || isParticipant ? task.announcements : [];
  return Object.assign(task, privateFields, { myFacts, canManage, announcements });
}
