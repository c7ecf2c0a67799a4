import { SLOT_STEP_MINUTES, type Slot } from '../signups/slot';
import { addMinutes, getEarlier, HOUR, isAfter, isBefore, type Instant } from '../time/instant';

export interface HourCoverage extends Slot {
  /** The lowest number of volunteers present during the hour. */
  volunteerCount: number;
}

function splitInterval(start: Instant, end: Instant, stepMinutes: number): Slot[] {
  const slots: Slot[] = [];
  for (let slotStart = start; isBefore(slotStart, end); slotStart = addMinutes(slotStart, stepMinutes)) {
    slots.push({ slotStart, slotEnd: getEarlier(addMinutes(slotStart, stepMinutes), end) });
  }
  return slots;
}

export function getHourlyCoverage(task: {
  startsAt: Instant;
  endsAt: Instant;
  occupiedSlots: Slot[];
}): HourCoverage[] {
  const countPresent = (instant: Instant) =>
    task.occupiedSlots.filter((slot) => !isAfter(slot.slotStart, instant) && isAfter(slot.slotEnd, instant))
      .length;

  return splitInterval(task.startsAt, task.endsAt, HOUR).map((hour) => {
    const steps = splitInterval(hour.slotStart, hour.slotEnd, SLOT_STEP_MINUTES);
    return { ...hour, volunteerCount: Math.min(...steps.map((step) => countPresent(step.slotStart))) };
  });
}
