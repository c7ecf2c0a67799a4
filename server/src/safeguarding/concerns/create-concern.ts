import type { ConcernSource } from '@volunteer/core/safeguarding/concerns';
import type { ConcernInput } from '@volunteer/core/schemas/concerns';
import type { Transaction } from '../../db/transactions';
import { createNotices } from '../../notices/create-notices';
import { listCoordinators } from '../../people/list-coordinators';
import { selectName } from '../../people/select-name';
import { getPublishedTask } from '../../tasks/get-published-task';
import { resolveSubjects } from './resolve-subjects';

interface NewConcern extends Partial<ConcernInput> {
  text: string;
  source?: ConcernSource;
  /** Set when the concern was raised by the feedback of this signup. */
  signupId?: string;
  requestHash?: string;
}

/** Lists the ids of the coordinators who may read the concern. */
export async function listReaderIds({ db }: Transaction, concernId: string): Promise<string[]> {
  const subjects = await db
    .selectFrom('concernSubjects')
    .select('userId')
    .where('concernId', '=', concernId)
    .execute();
  const coordinatorIds = (await listCoordinators(db)).map(({ id }) => id);
  return coordinatorIds.filter((id) => !subjects.some(({ userId }) => userId === id));
}

/** Stores a concern by `tx.actorId`, notifies the coordinators whom it is not about, and returns its id. */
export async function createConcern(tx: Transaction, concern: NewConcern): Promise<string> {
  const { aboutPersonId, source = 'feedback', ...columns } = concern;
  const task = concern.taskId ? await getPublishedTask(tx.db, concern.taskId) : undefined;
  const subjects = await resolveSubjects(tx, concern, task);

  const { id } = await tx.db
    .insertInto('concerns')
    .values({
      ...columns,
      source,
      reporterId: tx.actorId,
      reporterName: selectName(tx.db, tx.actorId),
      createdAt: tx.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (subjects.length > 0) {
    await tx.db
      .insertInto('concernSubjects')
      .values(subjects.map((subject) => ({ ...subject, concernId: id })))
      .execute();
  }

  const readerIds = await listReaderIds(tx, id);
  createNotices(
    tx,
    readerIds.map((userId) => ({ userId, kind: 'concern_raised' })),
  );
  if (readerIds.length === 0) {
    // With no actor, `createNotices` does not skip the reporter.
    createNotices({ ...tx, actorId: null }, [{ userId: tx.actorId, kind: 'concern_needs_contact' }]);
  }
  return id;
}
