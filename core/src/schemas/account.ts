import { z } from 'zod';
import { CATEGORIES } from '../categories';
import { LANGUAGES } from '../locales';
import { ROLES } from '../roles';
import { DAY_PARTS, WEEKDAYS } from '../tasks/availability';
import { stripDirectionMarks } from '../text/bidi';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  localeSchema,
  postcodeSchema,
  withErrorCode,
} from './fields';
import { dbsRecordSchema } from './tasks';

export const TRAVEL_RADII_KM = [1, 3, 5, 10] as const;
export const ALERT_PREFERENCES = ['alerts', 'digest', 'none'] as const;

function createSetSchema<const Values extends readonly string[]>(values: Values) {
  return z
    .array(z.enum(values))
    .max(values.length)
    .overwrite((entries) => [...new Set(entries)]);
}

/** Direction controls are removed, because they would reorder the text around the name in other people's lists. */
const displayNameSchema = createTextSchema(60)
  .overwrite((name) =>
    stripDirectionMarks(name)
      .replace(/[\s\p{Control}]+/gu, ' ')
      .trim(),
  )
  .refine((name) => name !== '', withErrorCode('required'));

const profileSchema = z.object({
  displayName: displayNameSchema,
  postcode: postcodeSchema,
  radiusKm: z.literal(TRAVEL_RADII_KM),
  languages: createSetSchema(LANGUAGES),
  availability: z.partialRecord(z.enum(WEEKDAYS), createSetSchema(DAY_PARTS)),
  interests: createSetSchema(CATEGORIES),
  locale: localeSchema,
  alertPreference: z.enum(ALERT_PREFERENCES),
  privacyAgreed: z.boolean(),
});

/** The locale is saved as soon as it is chosen, so it is not a field of the form. */
export const profileFormSchema = profileSchema.omit({ locale: true });
export type ProfileFormValues = z.infer<typeof profileFormSchema>;

export const profileSetupSchema = profileFormSchema.extend({
  privacyAgreed: z.boolean().refine(Boolean, withErrorCode('agreement_required')),
});

export const profileUpdateSchema = profileSchema.partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const meSchema = profileSchema.extend({
  id: idSchema,
  role: z.enum(ROLES),
  contactEmail: z.string().nullable(),
  contactPhone: z.string().nullable(),
  displayName: z.string().nullable(),
  postcode: z.string().nullable(),
  areaName: z.string().nullable(),
  areaLat: z.number().nullable(),
  areaLng: z.number().nullable(),
  profileComplete: z.boolean(),
  suspended: z.boolean(),
  suspensionReason: z.string().nullable(),
  interruptedSignupId: idSchema
    .nullable()
    .describe('A home-task signup that was cancelled after its check-in, and still needs a check-out'),
  ...dbsRecordSchema.shape,
});
export type Me = z.infer<typeof meSchema>;

export const deletionRequestSchema = z.object({
  successorId: idSchema.optional().describe('Needed only from the last coordinator'),
});

export const dataExportSchema = z.object({
  exportedAt: instantSchema,
  profile: meSchema.extend({
    createdAt: instantSchema,
    privacyAgreedAt: instantSchema.nullable(),
    dbsVerifiedAt: instantSchema.nullable(),
  }),
  records: z
    .record(z.string(), z.array(z.record(z.string(), z.unknown())))
    .describe('Lists of rows, by the kind of record'),
});
export type DataExport = z.infer<typeof dataExportSchema>;
