import { z } from 'zod';
import { booleanSchema, createIntegerSchema, createListSchema } from '../setting-schemas';

const countrySchema = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'Expected two-letter country codes, such as GB,IE');

export const authSettings = {
  /** Comma-separated ISO 3166 codes of the countries whose mobile numbers can be sent a code. */
  SMS_COUNTRIES: createListSchema(countrySchema).default(['GB']),
  /** The maximum number of SMS messages in 24 hours, counting codes and notices. */
  SMS_DAILY_BUDGET: createIntegerSchema(0, 1_000_000_000).default(300),
  /** Accepts Ofcom's fictional range 07700 900000 to 900999, which reaches no phone. */
  SMS_ALLOW_DRAMA_NUMBERS: booleanSchema.default(false),
};
