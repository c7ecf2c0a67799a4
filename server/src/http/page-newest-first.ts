import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import { instantAndIdKey, PAGE_SIZE, parseCursor } from './pagination';

/** Orders `query` by an instant and an id, both descending, and selects the rows that `toPage` needs. */
export function pageNewestFirst<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  [instantColumn, idColumn]: NoInfer<[StringReference<Tables, Table>, StringReference<Tables, Table>]>,
  cursor: string | undefined,
  pageSize = PAGE_SIZE,
) {
  const before = parseCursor(cursor, instantAndIdKey);
  const instant = sql.ref(instantColumn);
  const id = sql.ref(idColumn);
  return query
    .where(before ? sql<boolean>`(${instant}, ${id}) < (${before[0]}, ${before[1]})` : sql<boolean>`true`)
    .orderBy(instant, 'desc')
    .orderBy(id, 'desc')
    .limit(sql.lit(pageSize + 1))
    .execute();
}
