import assert from 'node:assert';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  PostgresQueryCompiler,
  type PostgresPoolClient,
  type RawBuilder,
} from 'kysely';
import type pg from 'pg';
import { createPreparingClient } from './prepared-statements';
import type { AccountsTables } from './tables/accounts';
import type { CommunityTables } from './tables/community';
import type { DeliveryTables } from './tables/delivery';
import type { OutreachTables } from './tables/outreach';
import type { PostcodesTables } from './tables/postcodes';
import type { SafeguardingTables } from './tables/safeguarding';
import type { SignupsTables } from './tables/signups';
import type { TasksTables } from './tables/tasks';

export type Tables = AccountsTables &
  CommunityTables &
  DeliveryTables &
  OutreachTables &
  PostcodesTables &
  SafeguardingTables &
  SignupsTables &
  TasksTables;

export type Database = Kysely<Tables>;

// Shared, because it memoizes the conversion of each name.
const camelCasePlugin = new CamelCasePlugin({ maintainNestedObjectKeys: true });

const queryCompiler = new PostgresQueryCompiler();

/** Each transaction has a query builder of its own, and constructing a compiler costs as much as a statement. */
class SharedCompilerDialect extends PostgresDialect {
  override createQueryCompiler() {
    return queryCompiler;
  }
}

export function createQueryBuilder(connect: () => Promise<PostgresPoolClient>): Database {
  return new Kysely<Tables>({
    dialect: new SharedCompilerDialect({ pool: { connect, end: () => Promise.resolve() } }),
    plugins: [camelCasePlugin],
  });
}

export function compileQueryText(query: RawBuilder<unknown>): string {
  return query.compile(createQueryBuilder(() => assert.fail('Compiling a query opens no connection'))).sql;
}

/** The caller owns `pool` and ends it. */
export function createDatabase(pool: pg.Pool): Database {
  return createQueryBuilder(async () => {
    const client = await pool.connect();
    return createPreparingClient(client, () => client.release());
  });
}
