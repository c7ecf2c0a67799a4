export const DISCLOSURE_KINDS = ['address_shown', 'phone_shown'] as const;

export const AUDIT_KINDS = [
  ...DISCLOSURE_KINDS,
  'role_changed',
  'dbs_changed',
  'suspended',
  'restored',
  'suspended_contact_returned',
  'code_limit_reset',
  'attendance_corrected',
  'visit_alert_cleared',
  'contacts_changed',
] as const;
export type AuditKind = (typeof AUDIT_KINDS)[number];

export const AUDIT_TOPICS = ['disclosures', 'people', 'attendance'] as const;
