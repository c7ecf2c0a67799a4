import { sql } from 'kysely';
import { wasPairComplete } from '../../signups/pairs';

const checkInDueAt = sql`tasks.starts_at + interval '30 minutes'`;
const partnerDueAt = sql`tasks.starts_at + interval '15 minutes'`;
const checkOutDueAt = sql`tasks.ends_at + interval '30 minutes'`;

// Ignores the status: a removal, a suspension or the automatic close does not show that anyone has left.
const isInHome = sql`(
  signups.started_at is not null and (signups.finished_at is null or signups.finish_estimated)
  and not exists (select from visit_check_outs where visit_check_outs.signup_id = signups.id)
)`;

// A partner who left before this volunteer arrived does not count.
const isUnaccompanied = sql`(
  ${isInHome} and not exists (
    select from signups as partner
    where partner.task_id = signups.task_id and partner.id <> signups.id and partner.started_at is not null
      and coalesce(partner.finished_at, partner.cancelled_at, 'infinity') >= signups.started_at
  )
)`;

// A volunteer who was removed before the start can be replaced, so their check-in says nothing of the pair.
const isPairCheckIn = sql`(
  signups.started_at is not null and coalesce(signups.cancelled_at, 'infinity') > tasks.starts_at
)`;

// Once the check-in is overdue, only the volunteer's own "I can't come" counts as hearing from them.
const wasExpected = sql`(
  signups.confirmed_at is not null and (signups.cancelled_at is null or signups.cancelled_at >= ${checkInDueAt})
  and signups.cancel_reason is distinct from 'cannot_come'
)`;

/**
 * A subquery of `(kind, due_at)`: the check-ins and check-outs that the home task in scope still awaits.
 * An alert is raised when its deadline passes, and stays open for as long as its row is returned here.
 */
export const visitDeadlines = sql`(
  select deadline.kind, deadline.due_at
  from (
    select bool_or(${isPairCheckIn}) as has_check_in,
      min(signups.started_at) filter (where ${isUnaccompanied}) as unaccompanied_at,
      bool_or(${isInHome}) as is_anyone_in_home, bool_or(${wasExpected}) as is_anyone_expected
    from signups where signups.task_id = tasks.id
  ) as visit,
  lateral (values
    ('no_check_in', ${checkInDueAt},
      not has_check_in and is_anyone_expected and ${wasPairComplete(sql`tasks.starts_at`)}),
    ('partner_missing', greatest(${partnerDueAt}, unaccompanied_at), unaccompanied_at is not null),
    ('no_check_out', ${checkOutDueAt}, is_anyone_in_home)
  ) as deadline (kind, due_at, is_armed)
  where deadline.is_armed
)`;

/** Expects the table `visit_alerts` in scope. */
export const isAlertOpen = sql<boolean>`(
  visit_alerts.cleared_at is null and (
    visit_alerts.kind = 'start_rejected' or exists (
      select from tasks, lateral ${visitDeadlines} as deadline
      where tasks.id = visit_alerts.task_id
        and deadline.kind = visit_alerts.kind and deadline.due_at = visit_alerts.due_at
    )
  )
)`;

/** For the row of `users` in scope: a cancelled signup that is still waiting for its check-out, or null. */
export const interruptedSignupId = sql<string | null>`(
  select signups.id from signups join tasks on tasks.id = signups.task_id
  where signups.user_id = users.id and signups.status = 'cancelled' and tasks.at_home and ${isInHome}
    and not exists (
      select from visit_alerts
      where visit_alerts.task_id = tasks.id and visit_alerts.kind = 'no_check_out'
        and visit_alerts.cleared_at is not null
    )
  limit 1
)`;

/** Whether the row of `signups` in scope is, or may be, at the home of the row of `tasks` in scope. */
export const isVisitor = sql<boolean>`(signups.started_at is not null or ${wasExpected})`;
