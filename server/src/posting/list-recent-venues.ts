import type { Venue } from '@volunteer/core/schemas/posting';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import { selectPrivateFields } from '../tasks/task-columns';

const MAX_VENUE_COUNT = 5;

/** Bounds the scan, yet reaches past several series of the maximum length. */
const SCANNED_TASK_COUNT = 500;

/** Lists where the viewer has posted most recently. Homes are never included. */
export async function listRecentVenues(context: ViewerContext): Promise<{ items: Venue[] }> {
  const { rows } = await sql<Venue>`
    with recent as (
      select id, area_postcode, updated_at, starts_at from tasks
      where organiser_id = ${context.viewer.id} and not at_home
      order by starts_at desc limit ${sql.lit(SCANNED_TASK_COUNT)}
    ), latest as (
      select distinct on (area_postcode) id, updated_at from recent
      order by area_postcode, updated_at desc, starts_at desc
    ), venues as (
      select id from latest order by updated_at desc limit ${sql.lit(MAX_VENUE_COUNT)}
    )
    select area_postcode, area_name, ${selectPrivateFields(context)} ->> 'addressPrivate' as address_private
    from venues join tasks using (id) order by updated_at desc, area_postcode
  `.execute(context.db);
  return { items: rows };
}
