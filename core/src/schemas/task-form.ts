// The task form holds wall-clock times and typed numbers. Its schema converts them to `TaskFields`.
import { z } from 'zod';
import { listEditIssues } from '../tasks/edit-issues';
import { decideTimeRange, toHours, type TimeRange } from '../tasks/hours';
import { isSameValue, mergeTaskFields, normalizeTaskFields } from '../tasks/task-fields';
import { createIssue, listPublishingIssues, listTaskIssues, type TaskIssue } from '../tasks/task-issues';
import { normalizeTypedInput } from '../text/normalize';
import type { Instant } from '../time/instant';
import { fromLondonTime } from '../time/london';
import { daySchema } from './fields';
import {
  itemFieldsSchema,
  taskFieldsSchema,
  timeOfDaySchema,
  type EditableTask,
  type TaskFields,
} from './posting';

const WHOLE_NUMBER = /^(\d+|\d{1,3}([,.٬ ]\d{3})+)$/;

/** Accepts any digit script and thousands separator. */
export const typedNumberSchema = z.string().transform((text) => {
  const digits = normalizeTypedInput(text);
  return WHOLE_NUMBER.test(digits) ? Number(digits.replace(/\D/g, '')) : Number.NaN;
});

const pickedValueSchema = z.string().nullable();

const formValuesSchema = taskFieldsSchema.omit({ startsAt: true, endsAt: true }).extend({
  day: pickedValueSchema.pipe(daySchema),
  startTime: pickedValueSchema.pipe(timeOfDaySchema),
  endTime: pickedValueSchema.pipe(timeOfDaySchema),
  endDay: daySchema.nullable(),
  capacity: typedNumberSchema.pipe(taskFieldsSchema.shape.capacity),
  items: z.array(
    itemFieldsSchema.extend({
      quantityNeeded: typedNumberSchema.pipe(itemFieldsSchema.shape.quantityNeeded),
    }),
  ),
});
export type TaskFormValues = z.input<typeof formValuesSchema>;

const FORM_FIELDS: Record<string, string> = { startsAt: 'startTime', endsAt: 'endTime', items: 'root' };

/** A stored instant can be more precise than a picker, so an untouched time keeps its stored value. */
function keepStoredInstants(range: TimeRange, stored: TimeRange | undefined): TimeRange {
  if (!stored) return range;
  const hours = toHours(range);
  const isUntouched = (field: keyof TimeRange) =>
    isSameValue(hours, toHours({ ...range, [field]: stored[field] }));
  return {
    startsAt: isUntouched('startsAt') ? stored.startsAt : range.startsAt,
    endsAt: isUntouched('endsAt') ? stored.endsAt : range.endsAt,
  };
}

/** The API accepts a task without these fields, but volunteers need them to know where to go. */
function listMissingFields(fields: TaskFields, stored: EditableTask | undefined): TaskIssue[] {
  const issues: TaskIssue[] = [];
  if (fields.capacity > 0 && !fields.addressPrivate && stored?.addressPrivate !== null) {
    issues.push(createIssue('addressPrivate', 'required'));
  }
  if (fields.items.length > 0 && !fields.dropOff) issues.push(createIssue('dropOff', 'required'));
  return issues;
}

/** Pass `stored` when the form edits an existing task. */
export function createTaskFormSchema(now: Instant, stored?: EditableTask) {
  return formValuesSchema.transform((values, context): TaskFields => {
    function addIssue({ field, code, params }: TaskIssue) {
      context.addIssue({
        code: 'custom',
        path: (FORM_FIELDS[field] ?? field).split('.'),
        params: { code, params },
      });
    }

    const times = decideTimeRange(values);
    if (!times.ok) {
      addIssue({ ...times, field: fromLondonTime(values.day, values.startTime) ? 'endsAt' : 'startsAt' });
      // eslint-disable-next-line @typescript-eslint/no-unsafe-never -- zod's way to end a failed transform
      return z.NEVER;
    }
    const fields = normalizeTaskFields({ ...values, ...keepStoredInstants(times.range, stored) });
    const issues = stored
      ? listEditIssues(stored, mergeTaskFields(stored, fields), now)
      : listTaskIssues(fields);
    if (!stored || stored.status === 'draft') issues.push(...listPublishingIssues(fields, now));
    for (const issue of [...issues, ...listMissingFields(fields, stored)]) addIssue(issue);
    return fields;
  });
}
