import { z } from 'zod';
import { CATEGORIES } from '../categories';
import { LANGUAGES } from '../locales';
import { MAX_CAPACITY, MAX_ITEM_COUNT, MAX_QUANTITY } from '../tasks/limits';
import { DAY } from '../time/instant';
import { createTextSchema, createTranslationsSchema, instantInputSchema, postcodeSchema } from './fields';

const itemInputSchema = z.object({
  name: createTextSchema(80).min(1),
  nameTranslations: createTranslationsSchema(80).optional(),
  quantityNeeded: z.int().min(1).max(MAX_QUANTITY),
});

export const taskInputSchema = z.object({
  title: createTextSchema(120).min(1),
  titleTranslations: createTranslationsSchema(120).optional(),
  description: createTextSchema(2000),
  descriptionTranslations: createTranslationsSchema(2000).optional(),
  category: z.enum(CATEGORIES),
  startsAt: instantInputSchema,
  endsAt: instantInputSchema,
  capacity: z.int().min(0).max(MAX_CAPACITY),
  areaPostcode: postcodeSchema,
  flexible: z.boolean().optional(),
  minMinutes: z.int().min(15).max(DAY).nullish(),
  needsApproval: z.boolean().optional(),
  needsPair: z.boolean().optional(),
  needsDbs: z.boolean().optional(),
  children: z.boolean().optional(),
  atHome: z.boolean().optional(),
  languages: z.array(z.enum(LANGUAGES)).max(LANGUAGES.length).optional(),
  addressPrivate: createTextSchema(300).nullish(),
  recipientNamePrivate: createTextSchema(100).nullish(),
  recipientPhonePrivate: createTextSchema(40).nullish(),
  visitNotesPrivate: createTextSchema(1000).nullish(),
  organiserContactPrivate: createTextSchema(200).nullish(),
  recipientAgreed: z.boolean().optional(),
  dropOff: createTextSchema(300).nullish(),
  items: z.array(itemInputSchema).max(MAX_ITEM_COUNT).optional(),
  status: z.enum(['draft', 'open']).optional(),
});
export type TaskInput = z.infer<typeof taskInputSchema>;
