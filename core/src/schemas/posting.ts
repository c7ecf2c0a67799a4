import { z } from 'zod';
import { CATEGORIES } from '../categories';
import { LANGUAGES } from '../locales';
import { SLOT_STEP_MINUTES } from '../signups/slot';
import { MAX_CAPACITY, MAX_ITEM_COUNT, MAX_QUANTITY, MAX_REPEAT_DAYS } from '../tasks/limits';
import { TASK_STATUSES } from '../tasks/status';
import { formatPhoneNumber } from '../text/format-phone-number';
import { DAY } from '../time/instant';
import {
  createPageSchema,
  createTextSchema,
  createTranslationsSchema,
  daySchema,
  idSchema,
  instantInputSchema,
  pageQuerySchema,
  postcodeSchema,
  withErrorCode,
} from './fields';
import { taskCardSchema } from './tasks';

const recipientPhoneSchema = createTextSchema(40)
  .refine(
    (text) => text === '' || formatPhoneNumber(text) !== undefined,
    withErrorCode('invalid_recipient_phone'),
  )
  .overwrite((text) => formatPhoneNumber(text) ?? text);

export const itemFieldsSchema = z.object({
  /** Identifies an existing item in an edit. Without it, an item is identified by its name. */
  id: idSchema.optional(),
  name: createTextSchema(80).min(1),
  nameTranslations: createTranslationsSchema(80).optional(),
  quantityNeeded: z.int().min(1).max(MAX_QUANTITY),
});
export type ItemFields = z.infer<typeof itemFieldsSchema>;

/** Everything that an organiser sets on a task. The rules that span fields are in `tasks/task-issues`. */
export const taskFieldsSchema = z.object({
  title: createTextSchema(120).min(1),
  titleTranslations: createTranslationsSchema(120),
  description: createTextSchema(2000),
  descriptionTranslations: createTranslationsSchema(2000),
  category: z.enum(CATEGORIES),
  startsAt: instantInputSchema,
  endsAt: instantInputSchema,
  capacity: z.int().min(0).max(MAX_CAPACITY),
  areaPostcode: postcodeSchema,
  flexible: z.boolean(),
  minMinutes: z.int().min(SLOT_STEP_MINUTES).max(DAY).nullable(),
  needsApproval: z.boolean(),
  needsPair: z.boolean(),
  needsDbs: z.boolean(),
  children: z.boolean(),
  atHome: z.boolean(),
  languages: z.array(z.enum(LANGUAGES)).max(LANGUAGES.length),
  addressPrivate: createTextSchema(300).nullable(),
  recipientNamePrivate: createTextSchema(100).nullable(),
  recipientPhonePrivate: recipientPhoneSchema.nullable(),
  visitNotesPrivate: createTextSchema(1000).nullable(),
  organiserContactPrivate: createTextSchema(200).nullable(),
  recipientAgreed: z.boolean(),
  dropOff: createTextSchema(300).nullable(),
  dropOffTranslations: createTranslationsSchema(300),
  items: z.array(itemFieldsSchema).max(MAX_ITEM_COUNT),
});
export type TaskFields = z.infer<typeof taskFieldsSchema>;

const optionalFieldsSchema = taskFieldsSchema.extend({ status: z.enum(['draft', 'open']) }).partial();

export const taskInputSchema = optionalFieldsSchema
  .required({ title: true, category: true, startsAt: true, endsAt: true, capacity: true, areaPostcode: true })
  .extend({
    /** Chosen by the client, so that a retry after a timeout creates no duplicate. */
    id: idSchema.optional(),
  });
export type TaskInput = z.infer<typeof taskInputSchema>;

/** With `includeLater`, an action also applies to the later tasks of the same series. */
export const seriesScopeSchema = z.object({ includeLater: z.boolean().optional() });
export const seriesScopeQuerySchema = z.object({ includeLater: z.stringbool().optional() });

export const taskEditSchema = optionalFieldsSchema.extend({
  version: z.int().min(0),
  ...seriesScopeSchema.shape,
});
export type TaskEdit = z.infer<typeof taskEditSchema>;

/** A task's stored fields, untranslated, with the commitments that limit an edit. */
export const editableTaskSchema = taskFieldsSchema.extend({
  id: idSchema,
  version: z.number(),
  status: z.enum(TASK_STATUSES),
  /** Empty once a home's details have been erased. */
  areaPostcode: z.string(),
  items: z.array(itemFieldsSchema.extend({ id: idSchema, quantityPledged: z.number() })),
  occupiedCount: z.number(),
  hasSignups: z.boolean(),
  hasCheckIns: z.boolean(),
  /** The number of further tasks that `includeLater` selects. */
  laterCount: z.number(),
});
export type EditableTask = z.infer<typeof editableTaskSchema>;

/** Whom an edit or a cancellation would affect. An outcome never states its cause, which may be private. */
export const impactSchema = z.object({
  taskCount: z.number(),
  people: z.array(
    z.object({
      name: z.string(),
      isGuest: z.boolean(),
      outcome: z.enum(['cancelled', 'notified']),
      taskCount: z.number(),
    }),
  ),
});
export type Impact = z.infer<typeof impactSchema>;

export const timeOfDaySchema = z.iso.time({ precision: -1, abort: true });

const occurrenceSchema = z.strictObject({
  day: daySchema,
  startTime: timeOfDaySchema.optional(),
  endTime: timeOfDaySchema.optional(),
});
export type Occurrence = z.infer<typeof occurrenceSchema>;

export const copyRequestSchema = z.object({
  days: z
    .array(z.union([daySchema, occurrenceSchema]))
    .min(1)
    .max(MAX_REPEAT_DAYS),
});
export type CopyRequest = z.infer<typeof copyRequestSchema>;

const organiserTaskSchema = taskCardSchema.extend({
  version: z.number(),
  seriesId: idSchema.nullable(),
  needsLead: z.boolean(),
  hasVisitAlert: z.boolean(),
  pendingCount: z.number(),
});
export type OrganiserTask = z.infer<typeof organiserTaskSchema>;

export const copiesSchema = z.object({ items: z.array(organiserTaskSchema) });

export const organiserTaskQuerySchema = pageQuerySchema.extend({
  view: z.enum(['upcoming', 'drafts', 'past']).default('upcoming'),
  /** Coordinators only. */
  everyone: z.stringbool().optional(),
});
export type OrganiserTaskQuery = z.infer<typeof organiserTaskQuerySchema>;

export const organiserTaskListSchema = createPageSchema(organiserTaskSchema).extend({
  /** The length of the viewer's approval queue, whatever the filter. */
  pendingCount: z.number(),
});
export type OrganiserTaskList = z.infer<typeof organiserTaskListSchema>;

const venueSchema = z.object({
  areaPostcode: z.string(),
  areaName: z.string(),
  addressPrivate: z.string().nullable(),
});
export type Venue = z.infer<typeof venueSchema>;

export const venueListSchema = z.object({ items: z.array(venueSchema) });
