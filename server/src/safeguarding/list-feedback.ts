import type { FeedbackQuery } from '@volunteer/core/schemas/safeguarding';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import { toPage } from '../http/pagination';
import { isFeedbackVisibleTo } from './concern-visibility';
import { pageNewestFirst } from '../http/page-newest-first';
import { selectTaskTitle } from '../tasks/task-title';

const FILTER_CONDITIONS = {
  all: sql<boolean>`true`,
  comments: sql<boolean>`feedback.text is not null`,
  low: sql<boolean>`feedback.rating <= 2`,
};

export async function listFeedback(
  { db, viewer, locale }: ViewerContext,
  { filter = 'all', cursor }: FeedbackQuery,
) {
  const query = db
    .selectFrom('feedback')
    .innerJoin('signups', 'signups.id', 'feedback.signupId')
    .innerJoin('tasks', 'tasks.id', 'signups.taskId')
    .leftJoin('users', 'users.id', 'signups.userId')
    .leftJoin('concerns', 'concerns.signupId', 'feedback.signupId')
    .select(['feedback.signupId', 'feedback.rating', 'feedback.text', 'feedback.createdAt'])
    .select(['users.id as personId', 'users.displayName as personName', 'concerns.id as concernId'])
    .select(['tasks.id as taskId', selectTaskTitle(locale).as('taskTitle')])
    .where(FILTER_CONDITIONS[filter])
    .where(isFeedbackVisibleTo(viewer.id));
  const entries = await pageNewestFirst(query, ['feedback.createdAt', 'feedback.signupId'], cursor);
  return toPage(entries, (entry) => [entry.createdAt, entry.signupId]);
}
