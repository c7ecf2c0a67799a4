import { addMinutes, DAY, HOUR, isBefore, type Instant } from '../time/instant';

export type ReminderKind = 'day_before' | 'two_hours';

/** Omits a reminder whose time is already past at `now`. */
export function listReminders(slotStart: Instant, now: Instant): { kind: ReminderKind; sendAt: Instant }[] {
  const reminders = [
    { kind: 'day_before', sendAt: addMinutes(slotStart, -DAY) },
    { kind: 'two_hours', sendAt: addMinutes(slotStart, -2 * HOUR) },
  ] as const;
  return reminders.filter((reminder) => !isBefore(reminder.sendAt, now));
}
