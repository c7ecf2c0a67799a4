import type { SignupRow } from '../db/tables/signups';
import type { TaskRow } from '../db/tables/tasks';
import { lockTask, withTransaction, type Transaction, type TransactionContext } from '../db/transactions';
import { ApiError } from '../http/api-error';

/** Runs `work` on the current state of a signup, under its task's lock, and returns the task's id. */
export function withSignupLock(
  context: TransactionContext,
  signupId: string,
  work: (tx: Transaction, task: TaskRow, signup: SignupRow) => Promise<void>,
): Promise<string> {
  return withTransaction(context, async (tx) => {
    const readSignup = () =>
      tx.db
        .selectFrom('signups')
        .selectAll()
        .where('id', '=', signupId)
        .executeTakeFirstOrThrow(() => new ApiError('not_found'));

    const { taskId } = await readSignup();
    const task = await lockTask(tx, taskId);
    // Read again, because the signup can change while this transaction waits for the lock.
    await work(tx, task, await readSignup());
    return taskId;
  });
}
