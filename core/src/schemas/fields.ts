import { parse as parsePostcode } from 'postcode';
import { z } from 'zod';
import type { ErrorCode, ErrorParams } from '../errors';
import { LOCALES } from '../locales';
import { normalizeTypedInput } from '../text/normalize';
import { toInstant } from '../time/instant';

/** Options for `refine` that make a failed check report `code`. */
export function withErrorCode(code: ErrorCode, params?: ErrorParams) {
  return { params: { code, params }, abort: true };
}

function isInSupportedYears(isoText: string): boolean {
  return isoText >= '2000' && isoText < '2100';
}

/** Lower case, as PostgreSQL prints it, so that ids can be compared as strings. */
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const localeSchema = z.enum(LOCALES);

/** For the body of an action that takes no parameters. */
export const emptyBodySchema = z.object({});

/** For responses. The value comes from the database, so its format is documented but not checked again. */
export const instantSchema = z.string().meta({ format: 'date-time' });

export const instantInputSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isInSupportedYears, withErrorCode('invalid_time'))
  .overwrite(toInstant);

export const daySchema = z.iso
  .date({ abort: true })
  .refine(isInSupportedYears, withErrorCode('invalid_time'));

export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength);
}

/** Optional versions of a text in each locale. A reader whose locale has none gets the original. */
export function createTranslationsSchema(maxLength: number) {
  return z.partialRecord(localeSchema, createTextSchema(maxLength));
}

/** Accepts any case, spacing and digit script, and outputs the form "LS6 1JD". */
export const postcodeSchema = createTextSchema(30)
  .min(1, { abort: true })
  .overwrite(
    (text) =>
      parsePostcode(
        normalizeTypedInput(text)
          .replace(/[İı]/g, 'I')
          .replace(/[\s.,-]/g, ''),
      ).postcode ?? '',
  )
  .refine((postcode) => postcode !== '', withErrorCode('invalid_postcode'));

/** An address that is only displayed, or the empty string. */
export const displayEmailSchema = createTextSchema(254)
  .overwrite(normalizeTypedInput)
  .refine((email) => email === '' || z.regexes.email.test(email), withErrorCode('invalid_contact_email'));

export const pageQuerySchema = z.object({ cursor: z.string().max(600).optional() });

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
