import { closeSync, openSync, readSync } from 'node:fs';
import { z } from 'zod';
import { createListSchema } from '../setting-schemas';

const PMTILES_V3_SIGNATURE = 'PMTiles\x03';

export function isStyleUrl(mapTiles: string): boolean {
  return /^https?:\/\//.test(mapTiles) && URL.canParse(mapTiles);
}

function isPmtilesFile(path: string): boolean {
  const signature = Buffer.alloc(PMTILES_V3_SIGNATURE.length);
  try {
    const descriptor = openSync(path, 'r');
    readSync(descriptor, signature);
    closeSync(descriptor);
  } catch {
    return false;
  }
  return signature.toString() === PMTILES_V3_SIGNATURE;
}

const originSchema = z
  .url({
    protocol: /^https?$/,
    error: 'Expected origins such as https://tiles.example.org, separated by commas',
  })
  .transform((url) => new URL(url).origin);

export const mapSettings = {
  MAP_TILES: z
    .string()
    .refine(
      (value) => isStyleUrl(value) || isPmtilesFile(value),
      'Expected the path of a readable PMTiles version 3 file, or the URL of a MapLibre style',
    )
    .optional(),
  MAP_EXTRA_ORIGINS: createListSchema(originSchema).default([]),
};

/** Returns the third-party origins that the browser's map may contact. */
export function listMapOrigins(settings: { MAP_TILES?: string; MAP_EXTRA_ORIGINS: string[] }): string[] {
  const { MAP_TILES, MAP_EXTRA_ORIGINS } = settings;
  return MAP_TILES && isStyleUrl(MAP_TILES) ? [new URL(MAP_TILES).origin, ...MAP_EXTRA_ORIGINS] : [];
}
