import { z } from 'zod';
import { LANGUAGES } from '../locales';
import { ROLES } from '../roles';
import { CONCERN_STATUSES } from '../safeguarding/concerns';
import { DBS_COVERAGES } from '../signups/eligibility';
import { CANCEL_REASONS, SIGNUP_STATUSES } from '../signups/status';
import { parseDay } from '../time/parse-day';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  localeSchema,
  pageQuerySchema,
} from './fields';
import { dbsRecordSchema } from './tasks';

/** Accepts every spelling that `parseDay` does, and outputs YYYY-MM-DD. */
const typedDaySchema = createTextSchema(40)
  .min(1, { abort: true })
  .transform((text, context) => {
    const result = parseDay(text);
    if (result.ok) return result.day;
    context.addIssue({ code: 'custom', params: { code: result.code } });
    return text;
  });

export const dbsCheckSchema = z.object({
  verified: z.literal(true),
  expiry: typedDaySchema,
  covers: z.enum(DBS_COVERAGES),
});

export const dbsUpdateSchema = z.discriminatedUnion('verified', [
  dbsCheckSchema,
  z.object({ verified: z.literal(false) }),
]);
export type DbsUpdate = z.infer<typeof dbsUpdateSchema>;

export const personUpdateSchema = z.object({
  role: z.enum(ROLES).optional(),
  suspended: z.boolean().optional(),
  /** Shown to the suspended person. */
  suspensionReason: createTextSchema(500).optional(),
});
export type PersonUpdate = z.infer<typeof personUpdateSchema>;

export const PEOPLE_GROUPS = ['all', 'organisers', 'dbs', 'suspended'] as const;

/** There is no sort parameter: people are always listed by name, so that nobody can rank them. */
export const peopleQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(254).optional(),
  group: z.enum(PEOPLE_GROUPS).optional(),
});
export type PeopleQuery = z.infer<typeof peopleQuerySchema>;

const personSummarySchema = dbsRecordSchema.extend({
  id: idSchema,
  displayName: z.string().nullable(),
  areaName: z.string().nullable(),
  role: z.enum(ROLES),
  suspended: z.boolean(),
});
export type PersonSummary = z.infer<typeof personSummarySchema>;
export const peopleSchema = createPageSchema(personSummarySchema);

const historyEntrySchema = z.object({
  id: idSchema,
  taskId: idSchema,
  title: z.string(),
  status: z.enum(SIGNUP_STATUSES),
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
  slotStart: instantSchema,
  slotEnd: instantSchema,
  children: z.boolean(),
  atHome: z.boolean(),
  needsDbs: z.boolean(),
  datesAwarded: z.number().nullable(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** `items` is a page of the person's signups, latest first. */
export const personSchema = personSummarySchema.extend({
  contactEmail: z.string().nullable(),
  contactPhone: z.string().nullable(),
  locale: localeSchema,
  languages: z.array(z.enum(LANGUAGES)),
  createdAt: instantSchema,
  suspensionReason: z.string().nullable(),
  dbsVerifiedAt: instantSchema.nullable(),
  /** Null when a server command recorded the check. */
  dbsVerifiedByName: z.string().nullable(),
  dbsRequestedAt: instantSchema.nullable(),
  dbsRequestTaskTitle: z.string().nullable(),
  datesTotal: z.number(),
  finishedCount: z.number(),
  noShowCount: z.number(),
  /** The live signups that a change to the DBS record is judged against. */
  commitments: z.array(historyEntrySchema),
  /** The concerns about this person that the viewer may read. */
  concerns: z.array(z.object({ id: idSchema, status: z.enum(CONCERN_STATUSES), createdAt: instantSchema })),
  ...createPageSchema(historyEntrySchema).shape,
});
export type Person = z.infer<typeof personSchema>;

export const dbsRequestInputSchema = z.object({ taskId: idSchema.optional() });
export const dbsRequestSchema = z.object({ requestedAt: instantSchema.nullable() });
