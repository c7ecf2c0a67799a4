import { z } from 'zod';
import { createTextSchema, idSchema } from './fields';

/** Whom a concern is about. The server resolves this to accounts and hides the concern from them. */
export const concernSubjectSchema = z.object({
  about: z.enum(['organiser', 'volunteer', 'coordinator', 'neighbour', 'child', 'other']),
  aboutPersonId: idSchema.optional(),
  aboutName: createTextSchema(100).optional(),
});
export type ConcernSubject = z.infer<typeof concernSubjectSchema>;
