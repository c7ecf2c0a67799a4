import { z } from 'zod';

/** What the browser draws under the pins. */
export const basemapSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('none') }),
  z.object({ kind: z.literal('pmtiles'), path: z.string() }),
  z.object({ kind: z.literal('style'), url: z.string() }),
]);
export type Basemap = z.infer<typeof basemapSchema>;
