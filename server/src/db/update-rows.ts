import { sql, type Selectable, type Updateable } from 'kysely';
import type { Tables } from './database';
import { isOneOf } from './is-one-of';
import type { Transaction } from './transactions';

const KEY_COLUMNS = { tasks: 'id', taskPrivate: 'taskId', signups: 'id', dateAwards: 'signupId' } as const;

type TableName = keyof typeof KEY_COLUMNS;
type RowUpdates<Table extends TableName> = { id: string; changes: Updateable<Tables[Table]> }[];

function toSnakeCaseKeys(values: object): object {
  const toSnakeCase = (name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [toSnakeCase(name), value]));
}

function buildUpdate<Table extends TableName>(table: Table, updates: RowUpdates<Table>) {
  const columnNames = new Set(updates.flatMap(({ changes }) => Object.keys(changes)));
  const columns = sql.join([...columnNames].map((name) => sql.id(name)));
  const changesById = Object.fromEntries(updates.map(({ id, changes }) => [id, toSnakeCaseKeys(changes)]));
  const keyColumn = `target.${KEY_COLUMNS[table]}`;
  return sql`
    update ${sql.table(table)} as target set (${columns}) = (
      select ${columns}
      from jsonb_populate_record(target, ${JSON.stringify(changesById)}::jsonb -> ${sql.ref(keyColumn)}::text)
    )
    where ${isOneOf(keyColumn, Object.keys(changesById))}`;
}

/** Applies different changes to each row in one statement. A column that a row's `changes` omit keeps its value. */
export function updateRows<Table extends TableName>(
  tx: Transaction,
  table: Table,
  updates: RowUpdates<Table>,
): void {
  if (updates.length > 0) tx.deferQuery(buildUpdate(table, updates));
}

/** As `updateRows`, and returns the updated rows in any order. */
export async function updateAndReturnRows<Table extends TableName>(
  tx: Transaction,
  table: Table,
  updates: RowUpdates<Table>,
): Promise<Selectable<Tables[Table]>[]> {
  if (updates.length === 0) return [];
  const query = sql<Selectable<Tables[Table]>>`${buildUpdate(table, updates)} returning *`;
  return (await query.execute(tx.db)).rows;
}
