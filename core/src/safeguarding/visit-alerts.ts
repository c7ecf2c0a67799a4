export const VISIT_ALERT_KINDS = [
  'no_check_in',
  'partner_missing',
  'no_check_out',
  'start_rejected',
] as const;
export type VisitAlertKind = (typeof VISIT_ALERT_KINDS)[number];
