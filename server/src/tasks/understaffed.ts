import { sql, type Expression } from 'kysely';
import { wasPairComplete } from '../signups/pairs';
import { wasLeadMissing } from './lead';

/** Whether the row of `tasks` in scope lacked its lead or its pair at `instant`, so that nobody could start. */
export function wasUnderstaffed(instant: Expression<unknown>) {
  return sql<boolean>`(${wasLeadMissing(instant)} or (tasks.needs_pair and not ${wasPairComplete(instant)}))`;
}
