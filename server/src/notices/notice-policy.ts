import type { NoticeKind } from '@volunteer/core/notices';
import type { AttentionKind } from '@volunteer/core/safeguarding/attention';

interface NoticePolicy {
  /** A safety alert: audible during quiet hours, and sent by SMS if there is no other channel. */
  alert?: true;
  /** Sent by SMS if there is no other channel and the slot is within 24 hours. */
  smsFallback?: true;
  /** The reader opted in, so an e-mail carries unsubscribe links. */
  optIn?: true;
  /** The screen to open instead of the task's own. `:id` stands for the task's id. */
  path?: string;
}

function getAttentionPath(section: AttentionKind): string {
  return `/coordinate/attention/${section}`;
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
  pair_broken: { smsFallback: true },
  pair_broken_mid_visit: { alert: true },

  task_cancelled: { smsFallback: true },
  task_called_off: { smsFallback: true },
  task_time_changed: { smsFallback: true },
  task_area_changed: { smsFallback: true },
  task_address_changed: { smsFallback: true },
  task_changed: { smsFallback: true },
  drop_off_changed: { smsFallback: true },
  task_assigned: { path: '/organise/:id' },
  task_assigned_without_lead: { path: '/organise/:id' },

  help_needed: { optIn: true },
  items_needed: { optIn: true },
  weekly_digest: { optIn: true, path: '/' },

  visit_no_check_in: { alert: true },
  visit_partner_missing: { alert: true },
  visit_no_check_out: { alert: true },
  visit_overdue: { alert: true, path: '/organise/:id' },
  visit_escalated: { alert: true, path: '/organise/:id' },
  visit_start_rejected: { alert: true, path: '/organise/:id' },
  lead_vacant: { path: '/organise/:id' },
  lead_unchecked: { path: getAttentionPath('unchecked_leads') },
  tasks_inherited: { path: '/organise' },
  concern_raised: { path: '/coordinate/concerns' },
  concern_needs_contact: { path: '/safeguarding' },
  suspended_contact_returned: { path: getAttentionPath('returned_contacts') },
  children_limit_near: { path: getAttentionPath('children_limit') },

  dbs_renewal_due: { path: getAttentionPath('dbs_expiries') },
  dbs_requested: { path: getAttentionPath('dbs_requests') },
  dbs_recorded: { path: '/settings' },
  dbs_removed: { path: '/settings' },
  dbs_expiring: { path: '/settings' },
  role_set_volunteer: { path: '/' },
  role_set_organiser: { path: '/organise' },
  role_set_coordinator: { path: '/coordinate' },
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
