import type { Person } from '@volunteer/core/schemas/people';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import { selectRow, toJsonArray } from '../db/json';
import { HISTORY_PAGE_SIZE, toPage } from '../http/pagination';
import { isConcernVisibleTo } from '../safeguarding/concern-visibility';
import { pageNewestFirst } from '../http/page-newest-first';
import { selectTaskTitle } from '../tasks/task-title';
import { listCommitments, selectHistory } from './select-history';

type PersonRecord = Omit<Person, 'commitments' | 'items' | 'nextCursor'>;

/** The audit log supplies the name once the verifier's account has been deleted. */
const verifierName = sql`case when users.dbs_verified then coalesce(
  (select display_name from users as verifier where verifier.id = users.dbs_verified_by),
  (select actor_name from audit_entries where subject_id = users.id and kind = 'dbs_changed' order by id desc limit 1)
) end`;

function getPersonRecord({ db, viewer, locale }: ViewerContext, userId: string): Promise<PersonRecord> {
  return selectRow(
    db,
    sql<PersonRecord>`
    select
      users.id, display_name, area_name, role, suspended, suspension_reason, contact_email, contact_phone,
      locale, languages, users.created_at, dbs_verified, dbs_expiry, dbs_covers, dbs_verified_at,
      ${verifierName} as dbs_verified_by_name,
      dbs_requests.created_at as dbs_requested_at,
      (select ${selectTaskTitle(locale)} from tasks where tasks.id = dbs_requests.task_id) as dbs_request_task_title,
      totals.*,
      ${toJsonArray(sql`
        select concerns.id, concerns.status, to_instant(concerns.created_at) as "createdAt"
        from concern_subjects as subject join concerns on concerns.id = subject.concern_id
        where subject.user_id = users.id and subject.name is not null and ${isConcernVisibleTo(viewer.id)}
        order by concerns.created_at desc
      `)} as concerns
    from users
    left join dbs_requests on dbs_requests.user_id = users.id
    cross join lateral (
      select coalesce(sum(dates_awarded), 0) as dates_total,
        count(*) filter (where status = 'finished') as finished_count,
        count(*) filter (where status = 'no_show') as no_show_count
      from signups where signups.user_id = users.id and status in ('finished', 'no_show')
    ) as totals
    where users.id = ${userId}
  `,
  );
}

export async function getPerson(context: ViewerContext, userId: string, cursor?: string): Promise<Person> {
  const { db, locale } = context;
  const signups = selectHistory(db, locale).where('signups.userId', '=', userId);
  const history = await pageNewestFirst(signups, ['slotEnd', 'signups.id'], cursor, HISTORY_PAGE_SIZE);
  return {
    ...(await getPersonRecord(context, userId)),
    ...toPage(history, (entry) => [entry.slotEnd, entry.id], HISTORY_PAGE_SIZE),
    commitments: await listCommitments(db, [userId], context.now, locale),
  };
}
