import { z } from 'zod';
import {
  CONCERN_SOURCES,
  CONCERN_STATUSES,
  CONCERN_SUBJECT_KINDS,
  MAX_CONCERN_LENGTH,
  MAX_SUBJECT_NAME_LENGTH,
} from '../safeguarding/concerns';
import { createPageSchema, createTextSchema, idSchema, instantSchema, pageQuerySchema } from './fields';

const concernTextSchema = createTextSchema(MAX_CONCERN_LENGTH).min(1);

/** Whom a concern is about. The server resolves this to accounts and hides the concern from them. */
export const concernSubjectSchema = z.object({
  about: z.enum(CONCERN_SUBJECT_KINDS),
  aboutPersonId: idSchema.optional(),
  aboutName: createTextSchema(MAX_SUBJECT_NAME_LENGTH).optional(),
});
export type ConcernSubject = z.infer<typeof concernSubjectSchema>;

export const concernInputSchema = concernSubjectSchema.extend({
  text: concernTextSchema,
  taskId: idSchema.optional(),
});

/** `caller` is a name and a way to reach them, or empty for an anonymous call. */
export const phoneConcernInputSchema = concernInputSchema.extend({
  caller: createTextSchema(200).optional(),
});
export type ConcernInput = z.infer<typeof phoneConcernInputSchema>;

export const concernReceiptSchema = z.object({
  id: idSchema,
  /** False when the concern is hidden from every coordinator, so the reporter must use a named contact. */
  reachesCoordinator: z.boolean(),
});
export type ConcernReceipt = z.infer<typeof concernReceiptSchema>;

export const concernNoteInputSchema = z.object({ text: concernTextSchema });
export const concernSubjectInputSchema = z.object({ personId: idSchema });

const concernClosureSchema = z.object({ status: z.literal('closed'), outcome: concernTextSchema });
export const concernStatusUpdateSchema = z.discriminatedUnion('status', [
  concernClosureSchema,
  z.object({ status: z.enum(['open', 'in_progress']) }),
]);
export type ConcernStatusUpdate = z.infer<typeof concernStatusUpdateSchema>;

export const concernsQuerySchema = pageQuerySchema.extend({
  state: z.enum(['unclosed', 'closed']).optional(),
});
export type ConcernsQuery = z.infer<typeof concernsQuerySchema>;

const concernSummarySchema = z.object({
  id: idSchema,
  status: z.enum(CONCERN_STATUSES),
  source: z.enum(CONCERN_SOURCES),
  about: z.enum(CONCERN_SUBJECT_KINDS).nullable(),
  excerpt: z.string(),
  createdAt: instantSchema,
});
export const concernsSchema = createPageSchema(concernSummarySchema);

const concernNoteSchema = z.object({
  id: z.number(),
  authorName: z.string().nullable(),
  text: z.string(),
  status: z.enum(CONCERN_STATUSES).nullable(),
  subjectName: z.string().nullable(),
  createdAt: instantSchema,
});

/** An id is null once its account has been deleted. */
export const concernSchema = concernSummarySchema.extend({
  text: z.string(),
  aboutName: z.string().nullable(),
  subjects: z.array(z.object({ id: idSchema.nullable(), name: z.string() })),
  reporterId: idSchema.nullable(),
  reporterName: z.string().nullable(),
  caller: z.string().nullable(),
  task: z.object({ id: idSchema, title: z.string(), startsAt: instantSchema }).nullable(),
  outcome: z.string().nullable(),
  notes: z.array(concernNoteSchema),
});
export type Concern = z.infer<typeof concernSchema>;
