import type { Concern, ConcernStatusUpdate } from '@volunteer/core/schemas/concerns';
import { addMinutes } from '@volunteer/core/time/instant';
import type { ViewerContext } from '../../context';
import { withTransaction, type Transaction } from '../../db/transactions';
import { ApiError } from '../../http/api-error';
import { lockPerson } from '../../people/lock-person';
import { selectName } from '../../people/select-name';
import { isConcernVisibleTo } from '../concern-visibility';
import { getConcern } from './read-concerns';

/** The same note from the same author within this period is a retry. */
const RETRY_WINDOW_MINUTES = 10;

type LockedConcern = Pick<Concern, 'id' | 'status' | 'outcome'>;
type NewNote = { text: string } & Partial<Pick<Concern['notes'][number], 'status' | 'subjectName'>>;

/** Runs `work` under the concern's row lock, and returns the fresh concern. */
async function withConcernLock(
  context: ViewerContext,
  concernId: string,
  work: (tx: Transaction, concern: LockedConcern) => Promise<void>,
): Promise<Concern> {
  await withTransaction(context, async (tx) => {
    const concern = await tx.db
      .selectFrom('concerns')
      .select(['id', 'status', 'outcome'])
      .where('id', '=', concernId)
      .where(isConcernVisibleTo(context.viewer.id))
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new ApiError('not_found'));
    await work(tx, concern);
  });
  return getConcern(context, concernId);
}

async function insertNote(
  { db, actorId, now }: Transaction,
  concernId: string,
  note: NewNote,
): Promise<void> {
  await db
    .insertInto('concernNotes')
    .values({ ...note, concernId, authorId: actorId, authorName: selectName(db, actorId), createdAt: now })
    .execute();
}

export function addConcernNote(context: ViewerContext, concernId: string, text: string): Promise<Concern> {
  return withConcernLock(context, concernId, async (tx) => {
    const firstAttempt = await tx.db
      .selectFrom('concernNotes')
      .select('id')
      .where((eb) => eb.and({ concernId, authorId: context.viewer.id, text }))
      .where('createdAt', '>', addMinutes(tx.now, -RETRY_WINDOW_MINUTES))
      .executeTakeFirst();
    if (!firstAttempt) await insertNote(tx, concernId, { text });
  });
}

/** Each change is also a note, so reopening a concern does not lose its earlier outcome. */
export function setConcernStatus(
  context: ViewerContext,
  concernId: string,
  update: ConcernStatusUpdate,
): Promise<Concern> {
  const { status } = update;
  const outcome = update.status === 'closed' ? update.outcome : null;

  return withConcernLock(context, concernId, async (tx, concern) => {
    if (concern.status === status && concern.outcome === outcome) return;
    await tx.db
      .updateTable('concerns')
      .set({ status, outcome, closedAt: status === 'closed' ? tx.now : null })
      .where('id', '=', concernId)
      .execute();
    await insertNote(tx, concernId, { status, text: outcome ?? '' });
  });
}

/** Records that the concern is about `personId`, which lists it on their page and hides it from them. */
export function addConcernSubject(
  context: ViewerContext,
  concernId: string,
  personId: string,
): Promise<Concern> {
  return withConcernLock(context, concernId, async (tx) => {
    const { id: userId, displayName } = await lockPerson(tx, personId);
    if (userId === tx.actorId) throw new ApiError('concern_about_self');

    const name = displayName ?? '';
    const newSubject = await tx.db
      .insertInto('concernSubjects')
      .values({ concernId, userId, name })
      .onConflict((conflict) =>
        conflict
          .columns(['concernId', 'userId'])
          .doUpdateSet({ name })
          .where('concernSubjects.name', 'is', null),
      )
      .returning('userId')
      .executeTakeFirst();
    if (newSubject) await insertNote(tx, concernId, { subjectName: name, text: '' });
  });
}
