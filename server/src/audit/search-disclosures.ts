import type { Disclosures } from '@volunteer/core/schemas/audit';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import { toPage } from '../http/pagination';
import { pageNewestFirst } from '../http/page-newest-first';
import { getSector } from '../postcodes/postcode-parts';
import { selectTaskTitle } from '../tasks/task-title';

function selectVisits({ db, locale }: ViewerContext) {
  return db
    .selectFrom('tasks')
    .select(['id', 'startsAt', selectTaskTitle(locale).as('title')])
    .where(sql<boolean>`at_home`);
}

/** Lists the home tasks at the full `postcode`, and everyone who was shown their private details. */
export async function searchDisclosures(context: ViewerContext, postcode: string): Promise<Disclosures> {
  const sector = getSector(postcode);
  // Without the inner subquery, the planner would also run the function, to estimate its result.
  const visits = await selectVisits(context)
    .where(sql<boolean>`id in (select unnest((select find_unerased_tasks(${postcode}))))`)
    .orderBy('startsAt', 'desc')
    .orderBy('id', 'desc')
    .execute();

  // Entries of deleted accounts have no id, so they are grouped by name.
  const { rows: viewers } = await sql<Disclosures['viewers'][number]>`
    select actor_id as id, (array_agg(actor_name order by id desc))[1] as name,
      bool_or(kind = 'phone_shown') as saw_phone,
      min(created_at) as first_shown_at, max(created_at) as last_shown_at
    from audit_entries
    where task_id = any(${visits.map((visit) => visit.id)}) and disclosure_day is not null
    group by actor_id, case when actor_id is null then actor_name end
    order by last_shown_at desc, name
  `.execute(context.db);
  return { sector, visits, viewers };
}

/** Lists the home tasks in `sector` whose full postcode retention has erased. */
export async function listErasedVisits(context: ViewerContext, sector: string, cursor?: string) {
  // A home task's public area is its sector ("LS6 2") or, if that is small, its district ("LS6").
  const [district = sector] = sector.split(' ');
  // The index is ordered within one area, so a page of each costs less than sorting both.
  const pages = await Promise.all(
    [...new Set([sector, district])].map((areaPostcode) => {
      const query = selectVisits(context)
        .where('areaPostcode', '=', areaPostcode)
        .where(sql<boolean>`not has_private_postcode(id)`);
      return pageNewestFirst(query, ['startsAt', 'id'], cursor);
    }),
  );
  const visits = pages
    .flat()
    .sort((left, right) => (left.startsAt + left.id < right.startsAt + right.id ? 1 : -1));
  return toPage(visits, (visit) => [visit.startsAt, visit.id]);
}
