import { z } from 'zod';

export const authSettings = {
  /** Comma-separated ISO 3166 codes of the countries whose mobile numbers can be sent a code. */
  SMS_COUNTRIES: z
    .string()
    .toUpperCase()
    .regex(/^\s*[A-Z]{2}(\s*,\s*[A-Z]{2})*\s*$/, 'must be two-letter country codes, such as GB,IE')
    .transform((text) => text.split(',').map((country) => country.trim()))
    .default(['GB']),
  /** The maximum number of SMS messages in 24 hours, counting codes and notices. */
  SMS_DAILY_BUDGET: z.coerce.number().int().min(0).default(300),
  /** Accepts Ofcom's fictional range 07700 900000 to 900999, which reaches no phone. */
  SMS_ALLOW_DRAMA_NUMBERS: z.stringbool().default(false),
};
