import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type pg from 'pg';
import { withPreparedStatements } from './prepared-statements';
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

/** The caller owns `pool` and ends it. */
export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
