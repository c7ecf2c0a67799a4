import { CompiledQuery, sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from './database';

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
 * Builds the text of a statement once, for the busiest requests, where assembling it from fragments
 * costs more than running it. `sqlTypes` names the parameters, and `buildQuery` gets a placeholder for each.
 */
export function precompileQuery<const SqlTypes extends Record<string, keyof ValueBySqlType>, Row>(
  sqlTypes: SqlTypes,
  buildQuery: (parameters: Record<keyof SqlTypes, Expression<unknown>>) => RawBuilder<Row>,
) {
  const names: (keyof SqlTypes)[] = Object.keys(sqlTypes);
  const placeholders = names.map((name, index) => [
    name,
    sql.raw(`$${index + 1}::${String(sqlTypes[name])}`),
  ]);
  const query = buildQuery(Object.fromEntries(placeholders) as Record<keyof SqlTypes, Expression<unknown>>);
  let text: string | undefined;

  return async (
    db: Database,
    values: { [Name in keyof SqlTypes]: ValueBySqlType[SqlTypes[Name]] },
  ): Promise<Row[]> => {
    text ??= query.compile(db).sql;
    const { rows } = await db.executeQuery<Row>(
      CompiledQuery.raw(
        text,
        names.map((name) => values[name]),
      ),
    );
    return rows;
  };
}
