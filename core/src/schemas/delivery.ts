import { z } from 'zod';
import { instantSchema } from './fields';

export const CHANNELS = ['expo', 'web', 'email', 'sms'] as const;
const channelSchema = z.enum(CHANNELS);
export type Channel = z.infer<typeof channelSchema>;

export const pushConfigSchema = z.object({
  channels: z.object({ expo: z.boolean(), web: z.boolean() }),
  vapidPublicKey: z.string().nullable(),
});
export type PushConfig = z.infer<typeof pushConfigSchema>;

export const pushRegistrationSchema = z.discriminatedUnion('channel', [
  z.object({
    channel: z.literal('expo'),
    address: z.string().regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/),
  }),
  z.object({
    channel: z.literal('web'),
    address: z.string().regex(/^[!-~]{1,2000}$/),
    // A 65-byte public key and a 16-byte secret, in base64url.
    keys: z.object({
      p256dh: z.string().regex(/^[\w-]{87}=?$/),
      auth: z.string().regex(/^[\w-]{22}(==)?$/),
    }),
  }),
]);
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

export const pushDeviceSchema = z.object({ registered: z.boolean() });

export const deliveryStatusSchema = z.object({
  channels: z.array(
    z.object({
      channel: channelSchema,
      configured: z.boolean(),
      lastSentAt: instantSchema.nullable(),
      failureCount: z.int(),
    }),
  ),
  failures: z.array(
    z.object({ channel: channelSchema, reason: z.string(), count: z.int(), lastFailedAt: instantSchema }),
  ),
});
export type DeliveryStatus = z.infer<typeof deliveryStatusSchema>;
