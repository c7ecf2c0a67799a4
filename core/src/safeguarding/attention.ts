/** The sections of "Needs attention", most urgent first. */
export const ATTENTION_KINDS = [
  'visit_alerts',
  'concerns',
  'missing_leads',
  'incomplete_pairs',
  'returned_contacts',
  'unchecked_leads',
  'dbs_requests',
  'children_limit',
  'dbs_expiries',
  'no_shows',
] as const;
export type AttentionKind = (typeof ATTENTION_KINDS)[number];

/** What a new community still has to do, in the suggested order. */
export const SETUP_STEPS = ['community', 'contacts', 'people', 'task'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];
