import { z } from 'zod';

export function createIntegerSchema(min: number, max: number) {
  const error = `Expected a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

/** A list of values that are separated by commas. */
export function createListSchema(itemSchema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema));
}

export const booleanSchema = z.stringbool({ error: 'Expected true or false' });
