import { sql, type Expression, type RawBuilder } from 'kysely';
import { compileQueryText } from './database';
import { getStatementName, type QueryClient } from './prepared-statements';

/** A value to bind, or an SQL expression that yields one, such as a column or a precompiled parameter. */
export type SqlValue<Value> = Value | Expression<unknown>;

interface ValueBySqlType {
  uuid: string;
  text: string | null;
  'text[]': readonly string[];
  timestamptz: string | null;
  jsonb: string;
  int: number;
  float8: number;
  boolean: boolean;
}

/**
 * For the busiest requests, where building a statement and mapping its rows cost more than running it.
 * `sqlTypes` names the parameters, and `buildQuery` is called once with a placeholder for each.
 * The returned function sends the statement at once and resolves to the first column of its first row.
 */
export function precompileQuery<const SqlTypes extends Record<string, keyof ValueBySqlType>, Result>(
  sqlTypes: SqlTypes,
  buildQuery: (parameters: Record<keyof SqlTypes, Expression<unknown>>) => RawBuilder<Result>,
) {
  const names: (keyof SqlTypes)[] = Object.keys(sqlTypes);
  const placeholders = names.map((name, index) => [
    name,
    sql.raw(`$${index + 1}::${String(sqlTypes[name])}`),
  ]);
  const text = compileQueryText(
    buildQuery(Object.fromEntries(placeholders) as Record<keyof SqlTypes, Expression<unknown>>),
  );
  const statementName = getStatementName(text, names.length);

  return async (
    client: QueryClient,
    values: { [Name in keyof SqlTypes]: ValueBySqlType[SqlTypes[Name]] },
  ): Promise<Result | undefined> => {
    const { rows } = await client.query<[Result]>({
      name: statementName,
      text,
      values: names.map((name) => values[name]),
      rowMode: 'array',
    });
    return rows[0]?.[0];
  };
}
