/** An ISO 8601 timestamp with an offset. Compare instants with the functions below, not with `<`. */
export type Instant = string;

/** Durations, in minutes. */
export const HOUR = 60;
export const DAY = 24 * HOUR;

const MILLISECONDS_PER_MINUTE = 60_000;

export function toInstant(time: number | string | Date): Instant {
  return new Date(time).toISOString();
}

/** Adds elapsed time. For wall-clock arithmetic use `addDays` from `./london`. */
export function addMinutes(instant: Instant, minutes: number): Instant {
  return toInstant(Date.parse(instant) + minutes * MILLISECONDS_PER_MINUTE);
}

export function getMinutesBetween(start: Instant, end: Instant): number {
  return (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_MINUTE;
}

export function isBefore(left: Instant, right: Instant): boolean {
  return Date.parse(left) < Date.parse(right);
}

export function isAfter(left: Instant, right: Instant): boolean {
  return isBefore(right, left);
}

export function isSameInstant(left: Instant, right: Instant): boolean {
  return Date.parse(left) === Date.parse(right);
}

export function getEarlier(left: Instant, right: Instant): Instant {
  return isBefore(right, left) ? right : left;
}

export function getLater(left: Instant, right: Instant): Instant {
  return isAfter(right, left) ? right : left;
}
