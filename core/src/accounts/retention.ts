// The privacy notice and the retention sweep both read these periods, so they cannot disagree.

/** A session ends this long after its last refresh. */
export const SESSION_LIFETIME_DAYS = 90;

export const RETENTION = {
  /** A task's address, recipient details and organiser contact, from the end of the task. */
  recipientDays: 30,
  /** The name of a helper without an account, from the end of their slot. */
  guestNameDays: 30,
  noticeDays: 90,
  /** A concern, from when it is closed, and an audit entry, from when it is written. */
  safeguardingYears: 6,
  /** The contact hashes of an account that was deleted while suspended. */
  contactHashDays: 365,
  /** The operator enforces this one, by rotating backups. */
  backupDays: 30,
} as const;
