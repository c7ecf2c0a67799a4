// The rules that span a task's fields. The form shows every issue, and the API reports the first.
import { createRejection, type ErrorCode, type ErrorParams, type Rejection } from '../errors';
import type { TaskFields } from '../schemas/posting';
import { getJoinDeadline } from '../signups/decide-join';
import { toSearchKey } from '../text/normalize';
import { getMinutesBetween, isAfter, type Instant } from '../time/instant';
import { MAX_TASK_DAYS, MAX_TASK_MINUTES } from './limits';
import { decidePublicText } from './public-text';
import type { Translations } from './task-fields';

export interface TaskIssue extends Rejection {
  /** The dotted path of the field at fault. */
  field: string;
}

export function createIssue(field: string, code: ErrorCode, params?: ErrorParams): TaskIssue {
  return { ...createRejection(code, params), field };
}

export function listScheduleIssues(task: TaskFields): TaskIssue[] {
  const durationMinutes = getMinutesBetween(task.startsAt, task.endsAt);
  if (durationMinutes <= 0) return [createIssue('endsAt', 'end_not_after_start')];
  if (durationMinutes > MAX_TASK_MINUTES) {
    return [createIssue('endsAt', 'task_too_long', { maximum: MAX_TASK_DAYS })];
  }
  if (task.flexible && task.needsPair) return [createIssue('flexible', 'pair_needs_fixed_hours')];
  if ((task.minMinutes ?? 0) > durationMinutes) return [createIssue('minMinutes', 'minimum_too_long')];
  return [];
}

function listCapacityIssues(task: TaskFields): TaskIssue[] {
  if (task.needsPair && task.capacity < 2) return [createIssue('capacity', 'pair_needs_two')];
  if (task.capacity === 0 && task.items.length === 0) return [createIssue('capacity', 'nothing_needed')];
  return [];
}

function listItemIssues({ items }: TaskFields): TaskIssue[] {
  const nameKeys = items.map((item) => toSearchKey(item.name));
  const ids = items.map((item) => item.id);
  return items.flatMap(({ id, name }, index) => {
    const isDuplicate = nameKeys.indexOf(toSearchKey(name)) < index || (id && ids.indexOf(id) < index);
    return isDuplicate ? [createIssue(`items.${index}.name`, 'duplicate_item')] : [];
  });
}

/** Lists the `[field, text]` entries of a text and of each of its translations. */
function listTextEntries(field: string, text: string, translations: Translations = {}) {
  const translationEntries = Object.entries(translations).map(
    ([locale, translation]) => [`${field}Translations.${locale}`, translation] as const,
  );
  return [[field, text] as const, ...translationEntries];
}

export function hasRecipientDetails(task: Partial<TaskFields>): boolean {
  const { addressPrivate, recipientNamePrivate, recipientPhonePrivate, visitNotesPrivate } = task;
  return [addressPrivate, recipientNamePrivate, recipientPhonePrivate, visitNotesPrivate].some(Boolean);
}

function listHomeIssues(task: TaskFields): TaskIssue[] {
  const publicTexts = [
    ...listTextEntries('title', task.title, task.titleTranslations),
    ...listTextEntries('description', task.description, task.descriptionTranslations),
    ...listTextEntries('dropOff', task.dropOff ?? '', task.dropOffTranslations),
    ...task.items.flatMap((item, index) =>
      listTextEntries(`items.${index}.name`, item.name, item.nameTranslations),
    ),
  ];
  const issues = publicTexts.flatMap(([field, text]) => {
    const decision = decidePublicText(text);
    return decision.ok ? [] : [{ ...decision, field }];
  });
  if (hasRecipientDetails(task) && !task.recipientAgreed) {
    issues.push(createIssue('recipientAgreed', 'recipient_agreement_required'));
  }
  return issues;
}

/** The rules for every stored task, drafts included. `task` must be normalized. */
export function listTaskIssues(task: TaskFields): TaskIssue[] {
  return [
    ...listScheduleIssues(task),
    ...listCapacityIssues(task),
    ...listItemIssues(task),
    ...(task.atHome ? listHomeIssues(task) : []),
  ];
}

/** A task that is already under way can be published for as long as it can be joined. */
export function listPublishingIssues(task: TaskFields, now: Instant): TaskIssue[] {
  return isAfter(getJoinDeadline(task), now) ? [] : [createIssue('startsAt', 'time_in_past')];
}
