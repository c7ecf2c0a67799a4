import { z } from 'zod';
import { authSettings } from './auth/settings';
import { deliverySettings } from './delivery/settings';
import { mapSettings } from './map/settings';

const settingsSchema = z.object({
  DATABASE_URL: z.string(),
  SECRET: z.string().min(32),
  PUBLIC_URL: z.url(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  ...authSettings,
  ...deliverySettings,
  ...mapSettings,
});
export type Settings = z.infer<typeof settingsSchema>;

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  return settingsSchema.parse(environment);
}
