import { sql, type Expression, type RawBuilder } from 'kysely';
import { compileQueryText } from './database';
import { getStatementName, type QueryClient } from './prepared-statements';

/** A value to bind, or an SQL expression that yields one, such as a column or a precompiled parameter. */
export type SqlValue<Value> = Value | Expression<unknown>;

interface ValueBySqlType {
  uuid: string;
  'uuid[]': readonly string[];
  text: string | null;
  'text[]': readonly string[];
  timestamptz: string | null;
  jsonb: string;
  int: number;
  float8: number;
  boolean: boolean;
}

type SqlTypes = Record<string, keyof ValueBySqlType>;
type Placeholders<Types extends SqlTypes> = Record<keyof Types, Expression<unknown>>;
type Values<Types extends SqlTypes> = { [Name in keyof Types]: ValueBySqlType[Types[Name]] };

function createPlaceholders<Types extends SqlTypes>(
  sqlTypes: Types,
  buildValue: (name: string, index: number) => Expression<unknown>,
) {
  const entries = Object.entries(sqlTypes).map(([name, sqlType], index) => [
    name,
    sql`${buildValue(name, index)}::${sql.raw(sqlType)}`,
  ]);
  return Object.fromEntries(entries) as Placeholders<Types>;
}

/**
 * For the busiest requests, where building a statement and mapping its rows cost more than running it.
 * `sqlTypes` names the parameters, and `buildQuery` is called once with a placeholder for each.
 * The returned function sends the statement at once and resolves to the first column of its first row.
 */
export function precompileQuery<const Types extends SqlTypes, Result>(
  sqlTypes: Types,
  buildQuery: (parameters: Placeholders<Types>) => RawBuilder<Result>,
) {
  const names: (keyof Types)[] = Object.keys(sqlTypes);
  const parameters = createPlaceholders(sqlTypes, (_name, index) => sql.raw(`$${index + 1}`));
  const text = compileQueryText(buildQuery(parameters));
  const statementName = getStatementName(text, names.length);

  return async (client: QueryClient, values: Values<Types>): Promise<Result | undefined> => {
    const { rows } = await client.query<[Result]>({
      name: statementName,
      text,
      values: names.map((name) => values[name]),
      rowMode: 'array',
    });
    return rows[0]?.[0];
  };
}

/**
 * As `precompileQuery`, for a query that returns one value or no row. The returned function runs it for each
 * element of `batch`, all in one statement, and resolves to the values in the same order, with null for no row.
 * `first` holds the first element's scalar values. A subquery that uses no others runs once for the whole batch.
 */
export function precompileBatchQuery<const Types extends SqlTypes, Result>(
  sqlTypes: Types,
  buildQuery: (parameters: Placeholders<Types>, first: Placeholders<Types>) => RawBuilder<Result>,
) {
  const definitions = Object.entries(sqlTypes).map(([name, sqlType]) => `"${name}" ${sqlType}`);
  const runQuery = precompileQuery({ elements: 'jsonb' }, ({ elements }) => {
    const query = buildQuery(
      createPlaceholders(sqlTypes, (name) => sql.raw(`batch."${name}"`)),
      createPlaceholders(sqlTypes, (name) => sql`(${elements} -> 0 ->> ${sql.lit(name)})`),
    );
    return sql<(Result | null)[] | null>`
      select json_agg((${query}) order by batch.ordinality)
      from rows from (jsonb_to_recordset(${elements}) as (${sql.raw(definitions.join(', '))}))
        with ordinality as batch`;
  });

  return async (client: QueryClient, batch: readonly Values<Types>[]): Promise<(Result | null)[]> =>
    (await runQuery(client, { elements: JSON.stringify(batch) })) ?? [];
}
