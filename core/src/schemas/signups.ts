import { z } from 'zod';
import { MAX_FEEDBACK_LENGTH } from '../signups/dates';
import { MAX_ITEM_COUNT, MAX_QUANTITY } from '../tasks/limits';
import { concernSubjectSchema } from './concerns';
import { createTextSchema, idSchema, instantInputSchema } from './fields';

/** `quantity` is the caller's own total, so that a retry changes nothing. Zero withdraws the pledge. */
export const pledgeRequestSchema = z.object({ quantity: z.int().min(0).max(MAX_QUANTITY) });

export const joinRequestSchema = z.object({
  slotStart: instantInputSchema.optional(),
  slotEnd: instantInputSchema.optional(),
  pledges: z
    .array(pledgeRequestSchema.extend({ itemId: idSchema }))
    .max(MAX_ITEM_COUNT)
    .optional(),
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

export const cancelRequestSchema = z.object({ keepPledges: z.boolean().optional() });

/** `at` is the corrected device time of a check-in or check-out that was queued offline. */
export const attendanceEventSchema = z.object({ at: instantInputSchema.optional() });

/** A null `startedAt` records that the volunteer did not come. */
export const attendanceRecordSchema = z.object({
  startedAt: instantInputSchema.nullable(),
  finishedAt: instantInputSchema.nullable(),
});
export type AttendanceRecord = z.infer<typeof attendanceRecordSchema>;

export const feedbackSchema = concernSubjectSchema.partial().extend({
  rating: z.int().min(1).max(5),
  text: createTextSchema(MAX_FEEDBACK_LENGTH).nullish(),
  issue: z.boolean().optional(),
});
export type Feedback = z.infer<typeof feedbackSchema>;
