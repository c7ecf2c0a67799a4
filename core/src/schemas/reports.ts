import { z } from 'zod';
import { CATEGORIES } from '../categories';
import { daySchema, idSchema, withErrorCode } from './fields';

/** London days, both included. */
export const periodSchema = z
  .object({ firstDay: daySchema, lastDay: daySchema })
  .refine(({ firstDay, lastDay }) => firstDay <= lastDay, {
    ...withErrorCode('period_reversed'),
    path: ['lastDay'],
  });
export type Period = z.infer<typeof periodSchema>;

const periodFields = { firstDay: z.string(), lastDay: z.string() };

const totalsSchema = z.object({
  /** Distinct people with finished work. Each guest entry counts as one person. */
  personCount: z.number(),
  minutesWorked: z.number(),
  /** Done tasks with every place occupied, or with every item pledged if they have no places. */
  filledTaskCount: z.number(),
  unfilledTaskCount: z.number(),
  cancelledTaskCount: z.number(),
  /** The item quantities of done tasks. */
  quantityNeeded: z.number(),
  quantityPledged: z.number(),
});
export type Totals = z.infer<typeof totalsSchema>;

/** A task or a slot belongs to the London day on which it starts. */
export const reportSchema = z.object({
  ...periodFields,
  totals: totalsSchema,
  /** Every month from the first to the last that has activity. `month` is the month's first day. */
  months: z.array(totalsSchema.extend({ month: z.string() })),
  categories: z.array(totalsSchema.extend({ category: z.enum(CATEGORIES) })),
});
export type Report = z.infer<typeof reportSchema>;

const statementEntrySchema = z.object({
  id: idSchema,
  title: z.string(),
  day: z.string(),
  minutesWorked: z.number(),
  finishEstimated: z.boolean(),
});
export type StatementEntry = z.infer<typeof statementEntrySchema>;

export const statementSchema = z.object({
  ...periodFields,
  minutesWorked: z.number(),
  entries: z.array(statementEntrySchema),
});
export type Statement = z.infer<typeof statementSchema>;
