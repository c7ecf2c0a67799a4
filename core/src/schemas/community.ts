import { z } from 'zod';
import { normalizeTypedInput } from '../text/normalize';
import { deliveryStatusSchema } from './delivery';
import { createTextSchema, displayEmailSchema, instantSchema, postcodeSchema, withErrorCode } from './fields';

// The number is only displayed and dialled, so it keeps the spacing that the coordinator typed.
const DISPLAY_PHONE = /^\+?(?:[ ().-]*\d){7,15}$/;

export const communityUpdateSchema = z.object({
  name: createTextSchema(80).min(1),
  contactEmail: displayEmailSchema.nullish(),
  contactPhone: createTextSchema(40)
    .overwrite(normalizeTypedInput)
    .refine((text) => text === '' || DISPLAY_PHONE.test(text), withErrorCode('invalid_community_phone'))
    .nullish(),
});
export type CommunityUpdate = z.infer<typeof communityUpdateSchema>;

export const communitySchema = z.object({
  name: z.string().nullable(),
  contactEmail: z.string().nullable(),
  contactPhone: z.string().nullable(),
});
export type Community = z.infer<typeof communitySchema>;

export const newPostcodeSchema = z.object({ postcode: postcodeSchema, neighbourPostcode: postcodeSchema });
export type NewPostcode = z.infer<typeof newPostcodeSchema>;

export const addedPostcodeSchema = z.object({
  postcode: z.string(),
  neighbourPostcode: z.string(),
  areaName: z.string(),
});
export type AddedPostcode = z.infer<typeof addedPostcodeSchema>;

export const setupSchema = z.object({
  community: communitySchema,
  postcodeEdition: z
    .object({ version: z.string(), postcodeCount: z.int(), loadedAt: instantSchema })
    .nullable(),
  addedPostcodes: z.array(addedPostcodeSchema),
  delivery: deliveryStatusSchema,
  sweep: z.object({ lastSweepAt: instantSchema.nullable(), isStalled: z.boolean() }),
});
export type Setup = z.infer<typeof setupSchema>;

export const aboutSchema = z.object({
  community: communitySchema,
  postcodeCredits: z.array(z.string()),
  servesStreetMap: z.boolean(),
});
export type About = z.infer<typeof aboutSchema>;
