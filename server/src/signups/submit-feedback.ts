import type { Feedback } from '@volunteer/core/schemas/signups';
import type { Task } from '@volunteer/core/schemas/tasks';
import { calculateDates } from '@volunteer/core/signups/dates';
import type { ViewerContext } from '../context';
import { ApiError } from '../http/api-error';
import { createConcern } from '../safeguarding/concerns/create-concern';
import { getTask } from '../tasks/get-task';
import { withSignupLock } from './with-signup-lock';

/** Saves the feedback and awards the dates. A second submission changes nothing. */
export async function submitFeedback(
  context: ViewerContext,
  signupId: string,
  feedback: Feedback,
): Promise<Task> {
  const { rating, text, issue = false, ...subject } = feedback;

  const taskId = await withSignupLock(
    context,
    signupId,
    async (tx, task, { status, startedAt, finishedAt }) => {
      if (status !== 'finished' || !startedAt || !finishedAt) throw new ApiError('signup_not_finished');

      const inserted = await tx.db
        .insertInto('feedback')
        .values({ signupId, rating, text: text || null, issue, createdAt: tx.now })
        .onConflict((conflict) => conflict.doNothing())
        .returning('signupId')
        .executeTakeFirst();
      if (!inserted) return;

      await tx.db
        .insertInto('dateAwards')
        .values({ signupId, amount: calculateDates(startedAt, finishedAt), awardedAt: tx.now })
        .execute();
      if (issue) await createConcern(tx, { ...subject, text: text ?? '', taskId: task.id, signupId });
    },
  );
  return getTask(context, taskId);
}
