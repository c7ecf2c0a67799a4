import { z } from 'zod';
import { ATTENTION_KINDS, SETUP_STEPS } from '../safeguarding/attention';
import { VISIT_ALERT_KINDS } from '../safeguarding/visit-alerts';
import { normalizeTypedInput } from '../text/normalize';
import {
  createPageSchema,
  createTextSchema,
  displayEmailSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  withErrorCode,
} from './fields';

export const MAX_CONTACT_COUNT = 6;

// Looser than a sign-in number, because a contact can be a switchboard or a short helpline number.
const CONTACT_PHONE_PATTERN = /^\+?(?:[ ().-]*\d){3,15}$/;

const contactSchema = z
  .object({
    name: createTextSchema(100).min(1),
    title: createTextSchema(100),
    phone: createTextSchema(30)
      .overwrite(normalizeTypedInput)
      .refine(
        (phone) => phone === '' || CONTACT_PHONE_PATTERN.test(phone),
        withErrorCode('contact_phone_unreadable'),
      ),
    email: displayEmailSchema,
  })
  .refine(({ phone, email }) => phone !== '' || email !== '', {
    ...withErrorCode('contact_unreachable'),
    path: ['phone'],
  });
export type SafeguardingContact = z.infer<typeof contactSchema>;

export const contactsInputSchema = z.object({ contacts: z.array(contactSchema).max(MAX_CONTACT_COUNT) });

export const safeguardingContactsSchema = contactsInputSchema.extend({
  /** Lets a reporter say which coordinator a concern is about. */
  coordinators: z.array(z.object({ id: idSchema, displayName: z.string().nullable() })),
});
export type SafeguardingContacts = z.infer<typeof safeguardingContactsSchema>;

export const visitAlertsSchema = z.object({
  items: z.array(
    z.object({
      id: z.number(),
      kind: z.enum(VISIT_ALERT_KINDS),
      dueAt: instantSchema,
      escalatedAt: instantSchema.nullable(),
    }),
  ),
  /** Whom to phone. Empty unless the viewer is a coordinator. */
  people: z.array(
    z.object({ id: idSchema, displayName: z.string().nullable(), contactPhone: z.string().nullable() }),
  ),
});
export type VisitAlerts = z.infer<typeof visitAlertsSchema>;

/** With `alertIds`, an alert that was raised after the screen loaded stays open. */
export const clearAlertsSchema = z.object({ alertIds: z.array(z.int().min(1)).max(100).optional() });

/** `id` is a task, a concern or a person, depending on the section. */
const attentionRowSchema = z.object({ id: idSchema, title: z.string().nullable(), at: instantSchema });
export type AttentionRow = z.infer<typeof attentionRowSchema>;

export const attentionParamsSchema = z.object({ kind: z.enum(ATTENTION_KINDS) });
export const attentionPageSchema = createPageSchema(attentionRowSchema);

/** Only the sections that have rows, each with its first few. */
export const attentionSchema = z.object({
  sections: z.array(attentionParamsSchema.extend({ total: z.number(), items: z.array(attentionRowSchema) })),
  pendingSetupSteps: z.array(z.enum(SETUP_STEPS)),
  isSweepStalled: z.boolean(),
});
export type Attention = z.infer<typeof attentionSchema>;

export const FEEDBACK_FILTERS = ['all', 'comments', 'low'] as const;
export const feedbackQuerySchema = pageQuerySchema.extend({ filter: z.enum(FEEDBACK_FILTERS).optional() });
export type FeedbackQuery = z.infer<typeof feedbackQuerySchema>;

const feedbackEntrySchema = z.object({
  signupId: idSchema,
  rating: z.number(),
  text: z.string().nullable(),
  createdAt: instantSchema,
  personId: idSchema.nullable(),
  personName: z.string().nullable(),
  taskId: idSchema,
  taskTitle: z.string(),
  concernId: idSchema.nullable(),
});
export type FeedbackEntry = z.infer<typeof feedbackEntrySchema>;
export const feedbackPageSchema = createPageSchema(feedbackEntrySchema);
