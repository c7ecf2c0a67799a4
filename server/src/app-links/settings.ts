import { z } from 'zod';
import { createListSchema } from '../setting-schemas';

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(
    /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
    'Expected SHA-256 fingerprints such as 14:6D:E9:…, separated by commas',
  );

/** Needed only by a community that publishes the phone apps. */
export const appLinkSettings = {
  APP_ID: z.string().optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'Expected 10 capital letters or digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: createListSchema(fingerprintSchema).optional(),
};
