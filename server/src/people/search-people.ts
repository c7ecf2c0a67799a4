import { parseContact } from '@volunteer/core/contacts';
import { idSchema } from '@volunteer/core/schemas/fields';
import type { PeopleQuery } from '@volunteer/core/schemas/people';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../db/database';
import { PAGE_SIZE, parseCursor, toPage } from '../http/pagination';
import { matchesName } from './match-name';

const nameAndIdKey = z.tuple([z.string().regex(/^[^\0]*$/), idSchema]);

const GROUP_CONDITIONS = {
  all: sql<boolean>`true`,
  organisers: sql<boolean>`role <> 'volunteer'`,
  dbs: sql<boolean>`dbs_verified`,
  suspended: sql<boolean>`suspended`,
};

/** A whole phone number or e-mail address finds its account. Any other text is part of a name. */
function matchesSearch(search: string) {
  const parsed = parseContact(search);
  if (!parsed.ok) return matchesName(search);
  const { address } = parsed.contact;
  return sql<boolean>`(contact_email = ${address} or contact_phone = ${address})`;
}

export async function searchPeople(db: Database, { search = '', group = 'all', cursor }: PeopleQuery) {
  const after = parseCursor(cursor, nameAndIdKey);
  // This subquery can scan the name index alone. The table is read only for the rows of the page.
  let matches = db
    .selectFrom('users')
    .select('id')
    .where(matchesSearch(search))
    .where(GROUP_CONDITIONS[group])
    .orderBy('searchName')
    .orderBy('id')
    .limit(sql.lit(PAGE_SIZE + 1));
  if (after) matches = matches.where(sql<boolean>`(search_name, id) > (${after[0]}, ${after[1]})`);

  const people = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'searchName', 'areaName', 'role', 'suspended'])
    .select(['dbsVerified', 'dbsExpiry', 'dbsCovers'])
    .where('id', 'in', matches)
    .orderBy('searchName')
    .orderBy('id')
    .execute();
  return toPage(people, (person) => [person.searchName ?? '', person.id]);
}
