// Every query that lists, counts or exports concerns or feedback must apply one of these conditions.
import { sql } from 'kysely';

/** Expects the table `concerns` in scope. */
export function isConcernVisibleTo(viewerId: string) {
  return sql<boolean>`not exists (
    select from concern_subjects
    where concern_subjects.concern_id = concerns.id and concern_subjects.user_id = ${viewerId}
  )`;
}

/** Expects the table `feedback` in scope. */
export function isFeedbackVisibleTo(viewerId: string) {
  return sql<boolean>`not exists (
    select from concerns where concerns.signup_id = feedback.signup_id and not ${isConcernVisibleTo(viewerId)}
  )`;
}
