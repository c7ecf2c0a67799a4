import type { Concern, ConcernsQuery } from '@volunteer/core/schemas/concerns';
import { sql } from 'kysely';
import type { ViewerContext } from '../../context';
import { selectRow, toJsonArray } from '../../db/json';
import { toPage } from '../../http/pagination';
import { isConcernVisibleTo } from '../concern-visibility';
import { pageNewestFirst } from '../../http/page-newest-first';
import { selectTaskTitle } from '../../tasks/task-title';

const EXCERPT_LENGTH = sql.lit(90);

const textPrefix = sql`translate(left(concerns.text, ${EXCERPT_LENGTH}), chr(10), ' ')`;

/** The first whole words of the text, on one line. Expects the table `concerns` in scope. */
export const concernExcerpt = sql<string>`
  case when length(concerns.text) <= ${EXCERPT_LENGTH} then ${textPrefix}
  else regexp_replace(${textPrefix}, ' +[^ ]*$', '') || '…' end`;

export async function listConcerns({ db, viewer }: ViewerContext, { state, cursor }: ConcernsQuery) {
  const query = db
    .selectFrom('concerns')
    .select(['id', 'status', 'source', 'about', 'createdAt', concernExcerpt.as('excerpt')])
    .where('status', state === 'closed' ? '=' : '<>', sql.lit('closed'))
    .where(isConcernVisibleTo(viewer.id));
  const concerns = await pageNewestFirst(query, ['createdAt', 'id'], cursor);
  return toPage(concerns, (concern) => [concern.createdAt, concern.id]);
}

/** Throws `not_found` to a subject of the concern, exactly as if it did not exist. */
export function getConcern({ db, viewer, locale }: ViewerContext, concernId: string): Promise<Concern> {
  return selectRow(
    db,
    sql<Concern>`
    select id, status, source, about, about_name, text, reporter_id, reporter_name, caller, outcome, created_at,
      ${concernExcerpt} as excerpt,
      (
        select json_build_object('id', id, 'title', ${selectTaskTitle(locale)}, 'startsAt', to_instant(starts_at))
        from tasks where tasks.id = concerns.task_id
      ) as task,
      ${toJsonArray(sql`
        select user_id as id, name from concern_subjects
        where concern_id = concerns.id and name is not null order by name
      `)} as subjects,
      ${toJsonArray(sql`
        select id, author_name as "authorName", text, status, subject_name as "subjectName",
          to_instant(created_at) as "createdAt"
        from concern_notes where concern_id = concerns.id order by id
      `)} as notes
    from concerns where id = ${concernId} and ${isConcernVisibleTo(viewer.id)}
  `,
  );
}
