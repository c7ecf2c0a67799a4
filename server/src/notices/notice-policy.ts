import type { NoticeKind } from '@volunteer/core/notices';

interface NoticePolicy {
  /** A push sounds during quiet hours too. */
  alwaysAudible?: true;
  /** Reports a move or a cancellation, which reaches someone who has only a phone number by SMS. */
  smsFallback?: true;
  /** The reader opted in, so an e-mail carries unsubscribe links. */
  optIn?: true;
  /** The screen to open instead of the task's own. `:id` stands for the task's id. */
  path?: string;
}

/** A kind that is not listed goes by push or e-mail, observes quiet hours and opens its task. */
const NOTICE_POLICIES: Partial<Record<NoticeKind, NoticePolicy>> = {
  signup_requested: { path: '/organise/:id' },
  signup_removed: { smsFallback: true },
  signup_ineligible: { smsFallback: true },
  signup_rescheduled: { smsFallback: true },
  vacancy: { path: '/organise/:id' },
  pledge_reduced: { path: '/organise/:id' },
  pair_needed: { path: '/organise/:id' },
  pair_broken_mid_visit: { alwaysAudible: true },
  task_cancelled: { smsFallback: true },
  task_called_off: { smsFallback: true },

  visit_no_check_in: { alwaysAudible: true },
  visit_partner_missing: { alwaysAudible: true },
  visit_no_check_out: { alwaysAudible: true },
  visit_overdue: { alwaysAudible: true, path: '/organise/:id' },
  visit_escalated: { alwaysAudible: true, path: '/organise/:id' },
  visit_start_rejected: { alwaysAudible: true, path: '/organise/:id' },
  lead_vacant: { path: '/organise/:id' },
  lead_unchecked: { path: '/organise/:id' },
  tasks_inherited: { path: '/organise' },
  concern_raised: { path: '/coordinate/concerns' },
  concern_needs_contact: { path: '/safeguarding' },
  children_limit_near: { path: '/coordinate' },

  dbs_renewal_due: { path: '/coordinate' },
  dbs_requested: { path: '/coordinate' },
  dbs_recorded: { path: '/settings' },
  dbs_removed: { path: '/settings' },
  dbs_expiring: { path: '/settings' },
  role_changed: { path: '/settings' },
  account_paused: { path: '/settings' },
  account_restored: { path: '/settings' },
};

export function getNoticePolicy(kind: NoticeKind): NoticePolicy {
  return NOTICE_POLICIES[kind] ?? {};
}

/** Returns the screen that a notice opens, or null if it has none. */
export function getNoticePath({ kind, taskId }: { kind: NoticeKind; taskId: string | null }): string | null {
  const { path = '/tasks/:id' } = getNoticePolicy(kind);
  if (!path.includes(':id')) return path;
  return taskId === null ? null : path.replace(':id', taskId);
}
