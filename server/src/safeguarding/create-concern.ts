import type { ConcernSubject } from '@volunteer/core/schemas/concerns';
import type { Transaction } from '../db/transactions';

interface NewConcern extends Partial<ConcernSubject> {
  text: string;
  taskId?: string;
  /** Set when the concern was raised by the feedback of this signup. */
  signupId?: string;
}

export async function createConcern(
  tx: Transaction,
  { text, taskId, signupId, about }: NewConcern,
): Promise<void> {
  await tx.db
    .insertInto('concerns')
    .values({ source: 'feedback', reporterId: tx.actorId, text, taskId, signupId, about, createdAt: tx.now })
    .execute();
}
