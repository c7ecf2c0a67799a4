import { z } from 'zod';
import { CODE_CHANNELS, CODE_LENGTH, normalizeCode } from '../accounts/codes';
import { meSchema } from './account';
import { createTextSchema, idSchema, instantSchema, localeSchema, withErrorCode } from './fields';

export const signInOptionsSchema = z.object({ channels: z.array(z.enum(CODE_CHANNELS)) });

export const channelParamsSchema = z.object({ channel: z.enum(CODE_CHANNELS) });

export const codeRequestSchema = z.object({
  contact: createTextSchema(300).min(1),
  locale: localeSchema.optional(),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeReceiptSchema = z.object({ requestId: idSchema });

export const codeAttemptSchema = z.object({
  requestId: idSchema,
  code: createTextSchema(40)
    .overwrite(normalizeCode)
    .refine((code) => code.length === CODE_LENGTH, withErrorCode('code_malformed')),
});
export type CodeAttempt = z.infer<typeof codeAttemptSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string().max(200).optional() });

export const credentialsSchema = z.object({
  accessToken: z.string(),
  refreshToken: z
    .string()
    .optional()
    .describe('Sent as a cookie instead if the request has `x-refresh-token-transport: cookie`'),
  user: meSchema,
});

const clientDeviceSchema = z.object({
  platform: z.enum(['android', 'ios', 'windows', 'mac', 'linux', 'unknown']),
  isBrowser: z.boolean(),
});
export type ClientDevice = z.infer<typeof clientDeviceSchema>;

export const sessionSchema = clientDeviceSchema.extend({
  id: idSchema,
  createdAt: instantSchema,
  lastUsedAt: instantSchema,
  isCurrent: z.boolean(),
});
export type SessionSummary = z.infer<typeof sessionSchema>;
