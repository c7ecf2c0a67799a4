import { z } from 'zod';
import { ROLES } from '../roles';
import { MAX_GUEST_NAME_LENGTH } from '../signups/guests';
import { CANCEL_REASONS } from '../signups/status';
import { createPageSchema, createTextSchema, idSchema, instantInputSchema, pageQuerySchema } from './fields';
import { seriesScopeSchema } from './posting';
import { signupSchema, taskCardSchema, taskSchema } from './tasks';

export const ineligibleReasonSchema = z.enum([
  'account_suspended',
  'dbs_required',
  'dbs_expired',
  'dbs_adults_required',
  'dbs_children_required',
  'dbs_required_overnight',
  'dbs_required_regular',
]);

/** A signup as its organiser sees it. */
const rosterEntrySchema = signupSchema.omit({ datesAwarded: true }).extend({
  /** Null for a guest, and once the account is deleted. */
  userId: idSchema.nullable(),
  /** Null once the account is deleted or the guest's name is erased. */
  displayName: z.string().nullable(),
  isGuest: z.boolean(),
  /** Null unless a volunteer's signup is pending, confirmed or started. */
  eligible: z.boolean().nullable(),
  /** For coordinators only. */
  ineligibleReason: ineligibleReasonSchema.nullable(),
  /** An organiser gets null for every cause on the volunteer's side. */
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
});
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

/** Has no private field, so that reading a roster is not a disclosure. */
const rosterTaskSchema = taskCardSchema.extend({
  ...taskSchema.pick({ children: true, atHome: true, needsLead: true, minMinutes: true }).shape,
  organiserId: idSchema.nullable(),
});
export type RosterTask = z.infer<typeof rosterTaskSchema>;

const rosterPledgeSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  quantity: z.number(),
  received: z.boolean(),
});
export type RosterPledge = z.infer<typeof rosterPledgeSchema>;

const rosterNeedSchema = z.object({
  id: idSchema,
  name: z.string(),
  quantityNeeded: z.number(),
  quantityPledged: z.number(),
  pledges: z.array(rosterPledgeSchema),
});
export type RosterNeed = z.infer<typeof rosterNeedSchema>;

export const rosterSchema = createPageSchema(rosterEntrySchema).extend({
  task: rosterTaskSchema,
  itemNeeds: z.array(rosterNeedSchema),
  /** Null below three ratings. Feedback with a concern about the viewer is not counted. */
  averageRating: z.number().nullable(),
  /** The number of further tasks that `includeLater` selects, and how many of them need a lead. */
  laterCount: z.number(),
  laterWithoutLeadCount: z.number(),
});
export type Roster = z.infer<typeof rosterSchema>;

const approvalSchema = rosterEntrySchema.extend({ task: rosterTaskSchema });
export const approvalListSchema = createPageSchema(approvalSchema);
export type ApprovalList = z.infer<typeof approvalListSchema>;

export const guestRequestSchema = z.object({
  /** Chosen by the client, so that a retry adds no second guest. It becomes the signup's id. */
  id: idSchema,
  name: createTextSchema(MAX_GUEST_NAME_LENGTH).min(1),
  slotStart: instantInputSchema.optional(),
  slotEnd: instantInputSchema.optional(),
  /** Also checks the guest in, for a walk-in. */
  arrived: z.boolean().optional(),
});
export type GuestRequest = z.infer<typeof guestRequestSchema>;

export const receiptParamsSchema = z.object({ id: idSchema, pledgeId: idSchema });
export const receiptSchema = z.object({ received: z.boolean() });

export const handOverRequestSchema = seriesScopeSchema.extend({ organiserId: idSchema });
export type HandOverRequest = z.infer<typeof handOverRequestSchema>;

export const organiserQuerySchema = pageQuerySchema.extend({ search: createTextSchema(60).optional() });
export type OrganiserQuery = z.infer<typeof organiserQuerySchema>;

export const organiserListSchema = createPageSchema(
  z.object({ id: idSchema, displayName: z.string(), role: z.enum(ROLES), areaName: z.string().nullable() }),
);
export type OrganiserList = z.infer<typeof organiserListSchema>;
