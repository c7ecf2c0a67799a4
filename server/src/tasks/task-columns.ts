// SQL fragments for the JSON that task replies share. Each expects the table `tasks` in scope.
import type { Locale } from '@volunteer/core/locales';
import { LIVE_STATUSES, OCCUPYING_STATUSES, UNFINISHED_STATUSES } from '@volunteer/core/signups/status';
import type { Instant } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import type { SqlValue } from '../db/precompile';

/** A request's context, or the corresponding parameters of a precompiled query. */
export interface Reader {
  viewer: { id: SqlValue<string> };
  locale: SqlValue<Locale>;
  now: SqlValue<Instant>;
}

function toSqlList(values: string[]) {
  return sql.raw(`('${values.join("', '")}')`);
}

// Literals instead of parameters, so that cached plans can use the partial indexes.
export const liveStatuses = toSqlList(LIVE_STATUSES);
export const occupyingStatuses = toSqlList(OCCUPYING_STATUSES);
export const unfinishedStatuses = toSqlList(UNFINISHED_STATUSES);
export const isActiveTask = sql<boolean>`tasks.status in ('open', 'full')`;

/** The fields of `TaskCard`. */
export function selectCardColumns({ viewer, locale }: Reader) {
  return sql`
    tasks.id, tasks.status, tasks.category, tasks.flexible, tasks.capacity,
    localize(tasks.title, tasks.title_translations, ${locale}) as title,
    to_instant(tasks.starts_at) as "startsAt", to_instant(tasks.ends_at) as "endsAt",
    tasks.area_postcode as "areaPostcode", tasks.area_name as "areaName",
    tasks.area_lat as "areaLat", tasks.area_lng as "areaLng",
    tasks.needs_approval as "needsApproval", tasks.needs_pair as "needsPair", tasks.needs_dbs as "needsDbs",
    tasks.places_left as "placesLeft", tasks.items_remaining as "itemsRemaining",
    tasks.going_ahead as "goingAhead",
    (
      select own.status from signups as own
      where own.user_id = ${viewer.id} and own.task_id = tasks.id and own.status in ${liveStatuses}
    ) as "myStatus"`;
}

export const safeguardingColumns = sql`tasks.children, tasks.at_home as "atHome", tasks.needs_lead as "needsLead"`;

/** The `mySignup` object. Expects the table `signups` in scope. */
export const signupObject = sql`json_build_object(
  'id', signups.id, 'status', signups.status, 'cancelReason', signups.cancel_reason,
  'slotStart', to_instant(signups.slot_start), 'slotEnd', to_instant(signups.slot_end),
  'startedAt', to_instant(signups.started_at), 'finishedAt', to_instant(signups.finished_at),
  'finishEstimated', signups.finish_estimated,
  'datesAwarded', signups.dates_awarded
)`;

/** `PrivateFields`, or null if the viewer may see none of them. */
export function selectPrivateFields({ viewer, now }: Reader) {
  return sql`read_task_private(tasks.id, ${viewer.id}, ${now})`;
}
