import { sql, type Updateable } from 'kysely';
import type { Database, Tables } from './database';
import { isOneOf } from './is-one-of';

const KEY_COLUMNS = { tasks: 'id', taskPrivate: 'taskId', signups: 'id', dateAwards: 'signupId' } as const;

function toSnakeCaseKeys(values: object): object {
  const toSnakeCase = (name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [toSnakeCase(name), value]));
}

/** Applies different changes to each row in one statement. A column that a row's `changes` omit keeps its value. */
export async function updateRows<Table extends keyof typeof KEY_COLUMNS>(
  db: Database,
  table: Table,
  updates: { id: string; changes: Updateable<Tables[Table]> }[],
): Promise<void> {
  if (updates.length === 0) return;
  const columnNames = new Set(updates.flatMap(({ changes }) => Object.keys(changes)));
  const columns = sql.join([...columnNames].map((name) => sql.ref(name)));
  const changesById = Object.fromEntries(updates.map(({ id, changes }) => [id, toSnakeCaseKeys(changes)]));
  const keyColumn = `target.${KEY_COLUMNS[table]}`;
  await sql`
    update ${sql.table(table)} as target set (${columns}) = (
      select ${columns}
      from jsonb_populate_record(target, ${JSON.stringify(changesById)}::jsonb -> ${sql.ref(keyColumn)}::text)
    )
    where ${isOneOf(keyColumn, Object.keys(changesById))}
  `.execute(db);
}
