import { hasPledged } from '@volunteer/core/pledges/has-pledged';
import type { PrivateFields, Task } from '@volunteer/core/schemas/tasks';
import type { Instant } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import { canManageTask } from '../access/permissions';
import type { Viewer } from '../access/viewer';
import type { ViewerContext } from '../context';
import { toJsonArray } from '../db/json';
import { precompileBatchQuery } from '../db/precompile';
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

export interface TaskLookup extends Pick<ViewerContext, 'viewer' | 'locale'> {
  taskId: string;
}

interface StoredTask extends Omit<Task, 'canManage' | 'myFacts'> {
  /** Null if the viewer's account was deleted while the request ran. */
  myFacts: Task['myFacts'] | null;
  organiserId: string | null;
  privateFields: PrivateFields | null;
}

const selectTasks = precompileBatchQuery(
  { taskId: 'uuid', viewerId: 'uuid', locale: 'text', now: 'timestamptz' },
  ({ taskId, viewerId, locale, now }) => {
    const reader = { viewer: { id: viewerId }, locale, now };
    // In a batch, PostgreSQL may plan `exists` as a hash of the whole table.
    const isOnWaitlist = sql`(
      select count(*) > 0 from waitlist_entries where task_id = tasks.id and user_id = ${viewerId}
    )`;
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
        ${isOnWaitlist} as "onWaitlist",
        ${selectLatestSignup(viewerId, signupObject)} as "mySignup",
        ${selectVolunteerFacts(viewerId, locale)} as "myFacts",
        ${selectPrivateFields(reader)} as "privateFields"
      from tasks where tasks.id = ${taskId}
    ) as task`;
  },
);

function toReply(viewer: Viewer, task?: StoredTask | null): Task {
  if (!task) throw new ApiError('not_found');
  const { privateFields, myFacts } = task;
  if (!myFacts) throw new ApiError('unauthenticated');
  const canManage = canManageTask(viewer, task);
  if (task.status === 'draft' && !canManage) throw new ApiError('not_found');

  const isParticipant = task.myStatus !== null || hasPledged(task);
  const announcements = canManage || isParticipant ? task.announcements : [];
  return Object.assign(task, privateFields, { myFacts, canManage, announcements });
}

export async function getTask({ pool, viewer, locale, now }: ViewerContext, taskId: string): Promise<Task> {
  const [task] = await selectTasks(pool, [{ taskId, viewerId: viewer.id, locale, now }]);
  return toReply(viewer, task);
}

/** `getTask` for each of `lookups`, in one statement. */
export async function getTasks<Lookup extends TaskLookup>(
  client: QueryClient,
  lookups: Lookup[],
  now: Instant,
): Promise<Map<Lookup, Task>> {
  const tasks = await selectTasks(
    client,
    lookups.map(({ taskId, viewer, locale }) => ({ taskId, viewerId: viewer.id, locale, now })),
  );
  return new Map(lookups.map((lookup, index) => [lookup, toReply(lookup.viewer, tasks[index])]));
}
