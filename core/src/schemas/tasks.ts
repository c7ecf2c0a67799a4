import { z } from 'zod';
import { CATEGORIES } from '../categories';
import { LANGUAGES } from '../locales';
import { ROLES } from '../roles';
import { DBS_COVERAGES } from '../signups/eligibility';
import { CANCEL_REASONS, SIGNUP_STATUSES } from '../signups/status';
import { TASK_STATUSES } from '../tasks/status';
import { createPageSchema, daySchema, idSchema, instantSchema, pageQuerySchema } from './fields';

const slotSchema = z.object({ slotStart: instantSchema, slotEnd: instantSchema });

export const signupSchema = slotSchema.extend({
  id: idSchema,
  status: z.enum(SIGNUP_STATUSES),
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
  startedAt: instantSchema.nullable(),
  finishedAt: instantSchema.nullable(),
  finishEstimated: z.boolean(),
  /** Null until feedback is submitted. */
  datesAwarded: z.number().nullable(),
});

export const dbsRecordSchema = z.object({
  dbsVerified: z.boolean(),
  dbsExpiry: z.string().nullable(),
  dbsCovers: z.enum(DBS_COVERAGES).nullable(),
});

/** For a home task, `areaPostcode` is a sector or district, and the other fields describe its centroid. */
const areaSchema = z.object({
  areaPostcode: z.string(),
  areaName: z.string(),
  areaLat: z.number(),
  areaLng: z.number(),
});

export const taskCardSchema = areaSchema.extend({
  id: idSchema,
  status: z.enum(TASK_STATUSES),
  /** In the reader's locale if the organiser supplied it, otherwise the original. */
  title: z.string(),
  category: z.enum(CATEGORIES),
  startsAt: instantSchema,
  endsAt: instantSchema,
  flexible: z.boolean(),
  needsApproval: z.boolean(),
  needsPair: z.boolean(),
  needsDbs: z.boolean(),
  capacity: z.number(),
  placesLeft: z.number(),
  itemsRemaining: z.number(),
  goingAhead: z.boolean(),
  /** The status of the viewer's live signup. */
  myStatus: z.enum(SIGNUP_STATUSES).nullable(),
});
export type TaskCard = z.infer<typeof taskCardSchema>;

/** Each field is absent unless the viewer may see it now. A cached copy must be erased at its expiry. */
const privateFieldsSchema = z
  .object({
    addressPrivate: z.string(),
    postcodePrivate: z.string(),
    recipientNamePrivate: z.string(),
    recipientPhonePrivate: z.string(),
    visitNotesPrivate: z.string(),
    organiserContactPrivate: z.string(),
    partnerNamesPrivate: z.array(z.string()),
    privateExpiresAt: instantSchema,
    phoneExpiresAt: instantSchema,
  })
  .partial();
export type PrivateFields = z.infer<typeof privateFieldsSchema>;

const itemNeedSchema = z.object({
  id: idSchema,
  name: z.string(),
  quantityNeeded: z.number(),
  quantityPledged: z.number(),
  myQuantity: z.number(),
});
export type ItemNeed = z.infer<typeof itemNeedSchema>;

const commitmentSchema = slotSchema.extend({
  title: z.string(),
  status: z.enum(SIGNUP_STATUSES),
  children: z.boolean(),
});

const safeguardingFields = { children: z.boolean(), atHome: z.boolean(), needsLead: z.boolean() };

export const taskSchema = taskCardSchema.extend({
  ...safeguardingFields,
  ...privateFieldsSchema.shape,
  version: z.number(),
  description: z.string(),
  minMinutes: z.number().nullable(),
  languages: z.array(z.enum(LANGUAGES)),
  dropOff: z.string().nullable(),
  seriesId: idSchema.nullable(),
  organiser: z.object({ displayName: z.string().nullable(), role: z.enum(ROLES) }).nullable(),
  leadName: z.string().nullable(),
  canManage: z.boolean(),
  items: z.array(itemNeedSchema),
  /** The confirmed slots of a flexible task, without their owners. */
  occupiedSlots: z.array(slotSchema),
  /** Newest first. Empty unless the viewer has joined, pledged or manages the task. */
  announcements: z.array(z.object({ id: idSchema, text: z.string(), createdAt: instantSchema })),
  onWaitlist: z.boolean(),
  mySignup: signupSchema.nullable(),
  /** The viewer's own facts, which the app passes to `decideJoin`. */
  myFacts: dbsRecordSchema.extend({ suspended: z.boolean(), commitments: z.array(commitmentSchema) }),
});
export type Task = z.infer<typeof taskSchema>;

export const myTaskSchema = taskCardSchema.extend({ ...safeguardingFields, mySignup: signupSchema });
export type MyTask = z.infer<typeof myTaskSchema>;

/** One of the viewer's slots that is under way, ended today or starts within 24 hours. */
export const todayTaskSchema = myTaskSchema.extend(privateFieldsSchema.shape);
export type TodayTask = z.infer<typeof todayTaskSchema>;

export const taskFilterSchema = z.object({
  day: daySchema.optional(),
  category: z.enum(CATEGORIES).optional(),
  fitsAvailability: z.stringbool().optional(),
  /** Ignores the profile's radius, interests and languages, and includes full tasks. */
  widen: z.stringbool().optional(),
  /** Selects the tasks under one map pin. */
  areaPostcode: z.string().max(8).optional(),
});
export type TaskFilter = z.infer<typeof taskFilterSchema>;

export const taskListQuerySchema = taskFilterSchema.extend(pageQuerySchema.shape);
export type TaskListQuery = z.infer<typeof taskListQuerySchema>;

export const taskListSchema = createPageSchema(taskCardSchema).extend({
  /** Empty after the first page. */
  today: z.array(todayTaskSchema),
  /** On the last page: how many more tasks the widened, unfiltered list has. */
  moreCount: z.number().nullable(),
});
export type TaskList = z.infer<typeof taskListSchema>;

/** Each array has one element per task. That is under half the size of an object per task. */
export const taskLocationsSchema = z.object({
  areaPostcodes: z.array(z.string()),
  areaNames: z.array(z.string()),
  areaLats: z.array(z.number()),
  areaLngs: z.array(z.number()),
});
export type TaskLocations = z.infer<typeof taskLocationsSchema>;

export const taskPinsSchema = z.object({ items: z.array(areaSchema.extend({ taskCount: z.number() })) });
export type TaskPin = z.infer<typeof taskPinsSchema>['items'][number];
