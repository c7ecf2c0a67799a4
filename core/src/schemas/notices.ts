import { z } from 'zod';
import { createPageSchema, idSchema, instantSchema } from './fields';

export const noticeIdSchema = z.int().positive();

const noticeSchema = z.object({
  id: noticeIdSchema,
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  taskId: idSchema.nullable(),
  taskTitle: z.string().nullable(),
  /** The screen that the notice opens, if any. */
  path: z.string().nullable(),
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticePageSchema = createPageSchema(noticeSchema);

export const unreadCountSchema = z.object({ unreadCount: z.int() });

/** `throughId` keeps a notice that arrived after the inbox was loaded unread. Without it, all are marked. */
export const markReadSchema = z.object({ throughId: noticeIdSchema.optional() });
