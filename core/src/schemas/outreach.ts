import { z } from 'zod';
import { MAX_TASK_MINUTES } from '../tasks/limits';
import { getMinutesBetween } from '../time/instant';
import { createTextSchema, idSchema, instantInputSchema, localeSchema, withErrorCode } from './fields';
import { taskInputSchema } from './posting';
import { taskSchema } from './tasks';

export const shareSchema = z.object({
  /** False for a home or children's task, whose messages hold only the link. */
  hasDetails: z.boolean(),
  messages: z.record(localeSchema, z.string()),
});
export type Share = z.infer<typeof shareSchema>;

/** The fields of an unsaved task that determine who could help with it. */
export const audienceInputSchema = taskInputSchema
  .pick({
    category: true,
    areaPostcode: true,
    startsAt: true,
    endsAt: true,
    capacity: true,
    flexible: true,
    minMinutes: true,
    languages: true,
    children: true,
    atHome: true,
    needsApproval: true,
    needsPair: true,
    needsDbs: true,
  })
  .refine(
    ({ startsAt, endsAt }) => {
      const minutes = getMinutesBetween(startsAt, endsAt);
      return minutes > 0 && minutes <= MAX_TASK_MINUTES;
    },
    { ...withErrorCode('invalid_time'), path: ['endsAt'] },
  );
export type AudienceInput = z.infer<typeof audienceInputSchema>;

export const audienceSchema = z.object({ audienceCount: z.number() });

const taskHeadingSchema = taskSchema.pick({ title: true, category: true, startsAt: true, endsAt: true });
export type TaskHeading = z.infer<typeof taskHeadingSchema>;

export const helpRequestSchema = z.object({
  task: taskHeadingSchema,
  needsHelp: z.boolean(),
  /** How many people a request would notify now. */
  audienceCount: z.number(),
  /** How many people have been notified of the task at its current start time. */
  notifiedCount: z.number(),
});
export type HelpRequest = z.infer<typeof helpRequestSchema>;

export const announcementInputSchema = z.object({ text: createTextSchema(500).min(1) });

export const announcementListSchema = z.object({
  task: taskHeadingSchema.extend({ atHome: z.boolean() }),
  recipientCount: z.number(),
  items: taskSchema.shape.announcements,
});
export type AnnouncementList = z.infer<typeof announcementListSchema>;

/** `url` is null while the viewer has no feed. */
export const calendarFeedSchema = z.object({ url: z.string().nullable() });
export type CalendarFeed = z.infer<typeof calendarFeedSchema>;

export const eventLinkSchema = z.object({ path: z.string() });

export const eventLinkQuerySchema = z.object({
  userId: idSchema,
  taskId: idSchema,
  expiresAt: instantInputSchema,
  signature: z.string().max(100),
});
export type EventLinkQuery = z.infer<typeof eventLinkQuerySchema>;

export const tokenParamsSchema = z.object({ token: z.string().max(100) });
