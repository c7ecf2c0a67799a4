import type { NoticeKind, NoticeParams } from '@volunteer/core/notices';
import { sql } from 'kysely';
import { precompileQuery } from '../db/precompile';
import type { SignupRow } from '../db/tables/signups';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { listCoordinators } from '../people/list-coordinators';

export interface NewNotice {
  /** Null, as for a guest or a deleted account, skips the notice. */
  userId: string | null;
  kind: NoticeKind;
  params?: NoticeParams;
  taskId?: string | null;
  signupId?: string | null;
}

const insertNotices = precompileQuery(
  { notices: 'jsonb', now: 'timestamptz' },
  ({ notices, now }) => sql`
    insert into notices (user_id, kind, params, task_id, signup_id, created_at)
    select "userId", kind, coalesce(params, '{}'), "taskId", "signupId", ${now}
    from jsonb_to_recordset(${notices})
      as notice ("userId" uuid, kind text, params jsonb, "taskId" uuid, "signupId" uuid)`,
);

/** Writes to the inbox, which is also the delivery outbox. Nobody is notified of their own action. */
export function createNotices(tx: Transaction, notices: NewNotice[]): void {
  const rows = notices.filter(({ userId }) => userId !== null && userId !== tx.actorId);
  if (rows.length > 0) tx.defer(insertNotices(tx.client, { notices: JSON.stringify(rows), now: tx.now }));
}

/** A notice for the volunteer of `signup`, naming their own slot. */
export function toVolunteerNotice(signup: SignupRow, kind: NoticeKind): NewNotice {
  const { id, userId, taskId, slotStart, slotEnd } = signup;
  return { userId, kind, taskId, signupId: id, params: { startsAt: slotStart, endsAt: slotEnd } };
}

export function notifyVolunteers(tx: Transaction, signups: SignupRow[], kind: NoticeKind): void {
  createNotices(
    tx,
    signups.map((signup) => toVolunteerNotice(signup, kind)),
  );
}

type OrganisedTask = Pick<TaskRow, 'id' | 'organiserId' | 'startsAt' | 'endsAt' | 'atHome'>;

export function toOrganiserNotice(task: OrganisedTask, kind: NoticeKind): NewNotice {
  // A request changes nothing for the recipient until it is approved.
  const phoneRecipient = task.atHome && kind !== 'signup_requested';
  const params = { startsAt: task.startsAt, endsAt: task.endsAt, phoneRecipient };
  return { userId: task.organiserId, kind, taskId: task.id, params };
}

export function notifyOrganiser(tx: Transaction, task: OrganisedTask, kind: NoticeKind): void {
  notifyOrganisers(tx, [task], kind);
}

export function notifyOrganisers(tx: Transaction, tasks: OrganisedTask[], kind: NoticeKind): void {
  createNotices(
    tx,
    tasks.map((task) => toOrganiserNotice(task, kind)),
  );
}

/** A notice that names the times of `task`, and has no recipient yet. */
export function toTaskNotice(task: Pick<TaskRow, 'id' | 'startsAt' | 'endsAt'>, kind: NoticeKind) {
  return { kind, taskId: task.id, params: { startsAt: task.startsAt, endsAt: task.endsAt } };
}

export async function notifyCoordinators(
  tx: Transaction,
  notices: Omit<NewNotice, 'userId'>[],
  excludedIds: (string | null)[] = [],
): Promise<void> {
  if (notices.length === 0) return;
  const coordinators = await listCoordinators(tx.db);
  const recipients = coordinators.filter(({ id }) => !excludedIds.includes(id));
  createNotices(
    tx,
    notices.flatMap((notice) => recipients.map(({ id }) => ({ ...notice, userId: id }))),
  );
}
