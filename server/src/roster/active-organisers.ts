import { idSchema } from '@volunteer/core/schemas/fields';
import type { OrganiserList, OrganiserQuery } from '@volunteer/core/schemas/roster';
import { sql, type NotNull } from 'kysely';
import { z } from 'zod';
import type { Database } from '../db/database';
import type { Transaction } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { PAGE_SIZE, parseCursor, toPage } from '../http/pagination';
import { matchesName } from '../people/match-name';

const idKey = z.tuple([idSchema]);

function selectActiveOrganisers(db: Database) {
  return db
    .selectFrom('users')
    .select('id')
    .where('role', '<>', sql.lit('volunteer'))
    .where('suspended', '=', false)
    .where('profileComplete', '=', true);
}

/** Suspension and demotion take the global lock, so the result holds until `tx` commits. */
export async function assertActiveOrganiser(tx: Transaction, userId: string): Promise<void> {
  await selectActiveOrganisers(tx.db)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('organiser_not_active'));
}

export async function listActiveOrganisers(db: Database, query: OrganiserQuery): Promise<OrganiserList> {
  const after = parseCursor(query.cursor, idKey);
  const isAfterCursor = after
    ? sql<boolean>`(search_name, id) > (select search_name, id from users where id = ${after[0]})`
    : sql<boolean>`true`;

  const organisers = await selectActiveOrganisers(db)
    .select(['displayName', 'role', 'areaName'])
    .where(matchesName(query.search ?? ''))
    .where(isAfterCursor)
    .orderBy('searchName')
    .orderBy('id')
    .limit(PAGE_SIZE + 1)
    .$narrowType<{ displayName: NotNull }>()
    .execute();
  return toPage(organisers, ({ id }) => [id]);
}
