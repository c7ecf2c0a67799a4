import { z } from 'zod';
import { ROLES } from '../roles';
import { AUDIT_KINDS, AUDIT_TOPICS } from '../safeguarding/audit';
import { DBS_COVERAGES } from '../signups/eligibility';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  postcodeSchema,
} from './fields';

export const auditQuerySchema = pageQuerySchema.extend({
  topic: z.enum(AUDIT_TOPICS).optional(),
  taskId: idSchema.optional(),
  /** Matches the actor or the subject. */
  personId: idSchema.optional(),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;

const auditDetailsSchema = z
  .object({
    role: z.enum(ROLES),
    previousRole: z.enum(ROLES),
    verified: z.boolean(),
    expiry: z.string(),
    covers: z.enum(DBS_COVERAGES),
    reason: z.string().nullable(),
    startedAt: instantSchema.nullable(),
    finishedAt: instantSchema.nullable(),
    previousStartedAt: instantSchema.nullable(),
    previousFinishedAt: instantSchema.nullable(),
  })
  .partial();

/** An id is null once its account has been deleted. `actorName` is null for a server command. */
const auditEntrySchema = z.object({
  id: z.number(),
  kind: z.enum(AUDIT_KINDS),
  actorId: idSchema.nullable(),
  actorName: z.string().nullable(),
  subjectId: idSchema.nullable(),
  subjectName: z.string().nullable(),
  taskId: idSchema.nullable(),
  taskTitle: z.string().nullable(),
  taskStartsAt: instantSchema.nullable(),
  details: auditDetailsSchema,
  createdAt: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
export const auditPageSchema = createPageSchema(auditEntrySchema);

export const disclosureSearchSchema = z.object({ postcode: postcodeSchema });

const visitSchema = z.object({ id: idSchema, title: z.string(), startsAt: instantSchema });
export type Visit = z.infer<typeof visitSchema>;

export const disclosuresSchema = z.object({
  /** For listing the older visits, whose full postcode has been erased. */
  sector: z.string(),
  visits: z.array(visitSchema),
  viewers: z.array(
    z.object({
      id: idSchema.nullable(),
      name: z.string().nullable(),
      sawPhone: z.boolean(),
      firstShownAt: instantSchema,
      lastShownAt: instantSchema,
    }),
  ),
});
export type Disclosures = z.infer<typeof disclosuresSchema>;

export const erasedVisitsQuerySchema = pageQuerySchema.extend({ sector: createTextSchema(6).min(1) });
export const visitPageSchema = createPageSchema(visitSchema);
