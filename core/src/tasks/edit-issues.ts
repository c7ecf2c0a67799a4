import type { EditableTask, TaskFields } from '../schemas/posting';
import { isolateText } from '../text/bidi';
import { isAfter, isSameInstant, type Instant } from '../time/instant';
import { SAFETY_FLAGS, type SafetyFlag } from './flags';
import { createIssue, listTaskIssues, type TaskIssue } from './task-issues';

export function isFlagLocked(stored: EditableTask, flag: SafetyFlag): boolean {
  return stored.hasSignups && stored[flag];
}

function listMoveIssues(stored: EditableTask, next: TaskFields, now: Instant): TaskIssue[] {
  if (stored.status === 'draft') return [];
  if (stored.hasCheckIns && !isSameInstant(stored.startsAt, next.startsAt)) {
    return [createIssue('startsAt', 'task_under_way')];
  }
  const movedFields = (['startsAt', 'endsAt'] as const).filter(
    (field) => !isSameInstant(stored[field], next[field]),
  );
  // Suspensions and deletions leave an ended task's signups and pledges in place, so it must stay in the past.
  if (!isAfter(stored.endsAt, now)) return movedFields.map((field) => createIssue(field, 'ended_task_moved'));
  return movedFields
    .filter((field) => !isAfter(next[field], now))
    .map((field) => createIssue(field, 'time_in_past'));
}

function listPledgeIssues(stored: EditableTask, next: TaskFields): TaskIssue[] {
  return stored.items.flatMap(({ id, name, quantityPledged }) => {
    const index = next.items.findIndex((item) => item.id === id);
    if ((next.items[index]?.quantityNeeded ?? 0) >= quantityPledged) return [];
    return index === -1
      ? [createIssue('items', 'pledged_item_removed', { name: isolateText(name) })]
      : [createIssue(`items.${index}.quantityNeeded`, 'need_below_pledged', { minimum: quantityPledged })];
  });
}

/** Lists every reason why `stored` cannot become `next`. */
export function listEditIssues(stored: EditableTask, next: TaskFields, now: Instant): TaskIssue[] {
  const issues = SAFETY_FLAGS.filter((flag) => isFlagLocked(stored, flag) && !next[flag]).map((flag) =>
    createIssue(flag, 'flag_locked'),
  );
  if (next.areaPostcode === '') {
    issues.push(createIssue('areaPostcode', next.atHome ? 'required' : 'venue_postcode_required'));
  }
  if (next.capacity < stored.occupiedCount) {
    issues.push(createIssue('capacity', 'capacity_below_confirmed', { minimum: stored.occupiedCount }));
  }
  return [
    ...issues,
    ...listTaskIssues(next),
    ...listMoveIssues(stored, next, now),
    ...listPledgeIssues(stored, next),
  ];
}
