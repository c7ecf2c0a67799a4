import { z } from 'zod';
import { CATEGORIES } from '../categories';
import { LANGUAGES } from '../locales';
import { ROLES } from '../roles';
import { DAY_PARTS, WEEKDAYS } from '../tasks/availability';
import { createTextSchema, idSchema, localeSchema, postcodeSchema } from './fields';
import { dbsRecordSchema } from './tasks';

const availabilitySchema = z.partialRecord(
  z.enum(WEEKDAYS),
  z.array(z.enum(DAY_PARTS)).max(DAY_PARTS.length),
);

export const profileSchema = z.object({
  displayName: createTextSchema(60).min(1),
  postcode: postcodeSchema,
  radiusKm: z.literal([1, 3, 5, 10]),
  languages: z.array(z.enum(LANGUAGES)).max(LANGUAGES.length),
  availability: availabilitySchema,
  interests: z.array(z.enum(CATEGORIES)).max(CATEGORIES.length),
  locale: localeSchema,
  alertPreference: z.enum(['alerts', 'digest', 'none']),
  privacyAgreed: z.boolean(),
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
  ...dbsRecordSchema.shape,
});
export type Me = z.infer<typeof meSchema>;
