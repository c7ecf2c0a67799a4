import { createRejection, type Decision } from '../errors';
import type { SafetyFlags } from '../tasks/flags';
import { isAfter, type Instant } from '../time/instant';
import { addDays, getDayEnd, getLondonInstant, listLondonDays, type Day } from '../time/london';
import { hasOverlap, type Slot } from './slot';
import { occupiesCapacity, type SignupStatus } from './status';

export const DBS_COVERAGES = ['adults', 'children', 'both'] as const;
export type DbsCoverage = (typeof DBS_COVERAGES)[number];

// More days with children than this, in any period of this length, is regulated activity in law.
export const MAX_UNCHECKED_CHILDREN_DAYS = 3;
export const CHILDREN_PERIOD_DAYS = 30;

export interface DbsRecord {
  dbsVerified: boolean;
  dbsExpiry: Day | null;
  dbsCovers: DbsCoverage | null;
}

/** One of a volunteer's live signups on another task. */
export interface Commitment extends Slot {
  title: string;
  status: SignupStatus;
  children: boolean;
}

export interface VolunteerFacts extends DbsRecord {
  suspended: boolean;
  commitments: Commitment[];
}

/** A check is valid through the whole of its expiry day. */
export function hasValidDbs(record: DbsRecord, workforce: 'adults' | 'children', until: Instant): boolean {
  if (!record.dbsVerified || record.dbsExpiry === null) return false;
  const coversWorkforce = record.dbsCovers === workforce || record.dbsCovers === 'both';
  return coversWorkforce && !isAfter(until, getDayEnd(record.dbsExpiry));
}

/** Returns the most days with children in any 30-day period that includes a day of `slot`. */
export function countChildrenDays(slot: Slot, commitments: Commitment[]): number {
  const slotDays = listLondonDays(slot.slotStart, slot.slotEnd);
  const committedDays = commitments
    .filter((commitment) => commitment.children && occupiesCapacity(commitment))
    .flatMap((commitment) => listLondonDays(commitment.slotStart, commitment.slotEnd));
  const days = [...new Set([...slotDays, ...committedDays])];

  const dayCounts = days.map((firstDay) => {
    const periodEnd = addDays(firstDay, CHILDREN_PERIOD_DAYS);
    const periodDays = days.filter((day) => day >= firstDay && day < periodEnd);
    return periodDays.some((day) => slotDays.includes(day)) ? periodDays.length : 0;
  });
  return Math.max(...dayCounts);
}

function isOvernight(slot: Slot): boolean {
  return listLondonDays(slot.slotStart, slot.slotEnd).some((day) =>
    hasOverlap(slot, { slotStart: getLondonInstant(day, '02:00'), slotEnd: getLondonInstant(day, '06:00') }),
  );
}

/** Applied at signup, approval, edit and check-in, and whenever a DBS record changes. */
export function decideEligibility(
  task: Pick<SafetyFlags, 'children' | 'atHome' | 'needsDbs'>,
  volunteer: VolunteerFacts,
  slot: Slot,
): Decision {
  if (volunteer.suspended) return createRejection('account_suspended');
  if (!task.needsDbs && !task.children) return { ok: true };

  const coversAdults = hasValidDbs(volunteer, 'adults', slot.slotEnd);
  const coversChildren = hasValidDbs(volunteer, 'children', slot.slotEnd);
  if (task.needsDbs) {
    if (!volunteer.dbsVerified) return createRejection('dbs_required');
    if (!coversAdults && !coversChildren) return createRejection('dbs_expired');
    if (task.atHome && !coversAdults) return createRejection('dbs_adults_required');
    if (task.children && !coversChildren) return createRejection('dbs_children_required');
  }
  if (task.children && !coversChildren) {
    if (isOvernight(slot)) return createRejection('dbs_required_overnight');
    if (countChildrenDays(slot, volunteer.commitments) > MAX_UNCHECKED_CHILDREN_DAYS) {
      return createRejection('dbs_required_regular');
    }
  }
  return { ok: true };
}
