import type { ConcernSubject } from '@volunteer/core/schemas/concerns';
import { toSearchKey } from '@volunteer/core/text/normalize';
import { sql, type RawBuilder } from 'kysely';
import type { UserRow } from '../../db/tables/accounts';
import type { TaskRow } from '../../db/tables/tasks';
import type { Transaction } from '../../db/transactions';
import { ApiError } from '../../http/api-error';
import { listCoordinators } from '../../people/list-coordinators';

type Candidate = Pick<UserRow, 'id' | 'displayName' | 'searchName'>;
type ConcernTask = Pick<TaskRow, 'id' | 'organiserId' | 'leadId' | 'needsPair'>;

/** `name` is null for a possible subject, on whose page the concern must not appear. */
interface Subject {
  userId: string;
  name: string | null;
}

// Shorter words, such as the Arabic article "al", are shared by too many names.
const NAME_WORD_PATTERN = /\p{Letter}{3,}/gu;

function filterByName(candidates: Candidate[], typedName = ''): Candidate[] {
  const typedWords: string[] = toSearchKey(typedName).match(NAME_WORD_PATTERN) ?? [];
  return candidates.filter(({ searchName }) =>
    searchName?.match(NAME_WORD_PATTERN)?.some((word) => typedWords.includes(word)),
  );
}

function listCandidates(tx: Transaction, condition: RawBuilder<boolean>): Promise<Candidate[]> {
  return tx.db.selectFrom('users').select(['id', 'displayName', 'searchName']).where(condition).execute();
}

function hasOrganised({ id, organiserId, leadId }: ConcernTask) {
  return sql<boolean>`id = any(
    array(select user_id from former_organisers where task_id = ${id}) || ${[organiserId, leadId]}::uuid[]
  )`;
}

function hasVolunteered({ id }: ConcernTask) {
  return sql<boolean>`id = any(array(select user_id from signups where task_id = ${id} and confirmed_at is not null))`;
}

/** Lists the people, other than the reporter, who have or had the role `about`. Without it, any role on `task`. */
async function listRoleHolders(tx: Transaction, about?: ConcernSubject['about'], task?: ConcernTask) {
  let holders: Candidate[] = [];
  if (about === 'coordinator') {
    holders = await listCoordinators(tx.db);
  } else if (about === 'organiser' && task) {
    holders = await listCandidates(tx, hasOrganised(task));
  } else if (about === 'volunteer' && task) {
    holders = await listCandidates(tx, hasVolunteered(task));
  } else if (about === undefined && task) {
    holders = await listCandidates(tx, sql`${hasOrganised(task)} or ${hasVolunteered(task)}`);
  }
  return holders.filter(({ id }) => id !== tx.actorId);
}

/** Whether `about` could also refer to someone who has no account, or no longer has one. */
async function isRoleAmbiguous({ db }: Transaction, about?: ConcernSubject['about'], task?: ConcernTask) {
  if (about === 'organiser' && task) {
    const formerOrganisers = db.selectFrom('formerOrganisers').select('taskId').where('taskId', '=', task.id);
    return (await formerOrganisers.executeTakeFirst()) !== undefined;
  }
  // A pair task has no guests.
  return about === undefined || (about === 'volunteer' && !task?.needsPair);
}

function toIdentifiedSubject({ id, displayName }: Candidate): Subject {
  return { userId: id, name: displayName ?? '' };
}

/** Returns everyone from whom the concern must be hidden. In doubt, that is everyone it could be about. */
export async function resolveSubjects(
  tx: Transaction,
  { about, aboutPersonId, aboutName }: Partial<ConcernSubject>,
  task?: ConcernTask,
): Promise<Subject[]> {
  if (aboutPersonId) {
    const people = await listCandidates(tx, sql`id = ${aboutPersonId}`);
    if (people.length === 0) throw new ApiError('not_found');
    return people.map(toIdentifiedSubject);
  }
  if (about === 'neighbour' || about === 'child') return [];

  const roleHolders = await listRoleHolders(tx, about, task);
  const matches = aboutName ? filterByName(roleHolders, aboutName) : roleHolders;
  const isUncertain = !aboutName && (await isRoleAmbiguous(tx, about, task));
  if (matches.length === 1 && !isUncertain) return matches.map(toIdentifiedSubject);
  // Hiding it from every coordinator would leave nobody to read it.
  if (about === 'coordinator' && roleHolders.length > 1) {
    throw new ApiError('concern_coordinator_required', { field: 'aboutPersonId' });
  }

  // A name that matches nobody in the role may be a nickname, or a coordinator listed under another role.
  const namesakes = filterByName(await listCandidates(tx, sql`role <> 'volunteer'`), aboutName);
  const candidates = matches.length > 0 ? matches : [...roleHolders, ...namesakes];
  const userIds = new Set(candidates.map(({ id }) => id).filter((id) => id !== tx.actorId));
  return [...userIds].map((userId) => ({ userId, name: null }));
}
