import { pipeline } from 'node:stream/promises';
import type { Instant } from '@volunteer/core/time/instant';
import { stringify as stringifyCsv } from 'csv-stringify/sync';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import proj4 from 'proj4';
import { CommandError } from '../command-error';
import { computeCentroids, type GridPoint } from './centroids';
import { readMetadata, readPostalArea, type CodePointMetadata } from './code-point';
import { openZipArchive, type ZipArchive } from './zip-archive';

// EPSG:27700, with Ordnance Survey's Helmert transformation from OSGB36 to WGS84.
const gridProjection = proj4(
  '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy +units=m ' +
    '+towgs84=446.448,-125.157,542.06,0.1502,0.247,0.8421,-20.4894',
  'WGS84',
);

/** About one metre, which is the resolution of the source. */
const COORDINATE_DECIMALS = 5;

interface LoadOptions {
  zipPath: string;
  now: Instant;
  onProgress?: (fraction: number) => void;
}

function toTableRow({ code, areaName, easting, northing }: GridPoint): string[] {
  const { x: lng, y: lat } = gridProjection.forward({ x: easting, y: northing });
  return [code, areaName, lat.toFixed(COORDINATE_DECIMALS), lng.toFixed(COORDINATE_DECIMALS)];
}

/** Streams one postal area at a time into `next_postcodes`, and returns the number of full postcodes. */
async function copyPostcodes(
  client: pg.PoolClient,
  archive: ZipArchive,
  { postalAreas, wardNamesByCode }: CodePointMetadata,
  onProgress: LoadOptions['onProgress'],
): Promise<number> {
  let postcodeCount = 0;

  async function* generateCsv() {
    for (const [index, postalArea] of postalAreas.entries()) {
      const postcodes = await readPostalArea(archive, postalArea, wardNamesByCode);
      yield stringifyCsv([...postcodes, ...computeCentroids(postcodes)].map(toTableRow));
      postcodeCount += postcodes.length;
      onProgress?.((index + 1) / postalAreas.length);
    }
  }

  // Frozen rows are visible to every snapshot, so a lookup that spans the swap never sees an empty table.
  const copy = copyFrom(
    'copy next_postcodes (area_postcode, area_name, area_lat, area_lng) from stdin (format csv, freeze)',
  );
  await pipeline(generateCsv, client.query(copy));
  if (postcodeCount === 0) throw new CommandError('The archive has no postcode with a position');
  return postcodeCount;
}

async function replaceTable(client: pg.PoolClient, archive: ZipArchive, { now, onProgress }: LoadOptions) {
  const metadata = await readMetadata(archive);
  // This lock mode makes a second load wait, and lets readers through.
  await client.query(`
    begin;
    lock table postcode_edition in exclusive mode;
    create table next_postcodes (like postcodes)`);
  const postcodeCount = await copyPostcodes(client, archive, metadata, onProgress);

  // Lookups queue behind the drop, so it must not wait long, as it would for a running backup.
  await client.query(`
    alter table next_postcodes add primary key (area_postcode);
    analyze next_postcodes;
    set local lock_timeout = '3s';
    drop table postcodes;
    alter table next_postcodes rename to postcodes;
    alter index next_postcodes_pkey rename to postcodes_pkey;
    delete from postcode_edition`);
  await client.query(
    'insert into postcode_edition (version, postcode_count, credits, loaded_at) values ($1, $2, $3, $4)',
    [metadata.version, postcodeCount, metadata.credits, now],
  );
  await client.query('commit');
  return { version: metadata.version, postcodeCount };
}

/** Replaces the postcode table in one transaction, so running servers see the old edition or the new one. */
export async function loadPostcodes(pool: pg.Pool, options: LoadOptions) {
  const client = await pool.connect();
  try {
    const archive = await openZipArchive(options.zipPath);
    return await replaceTable(client, archive, options).finally(() => archive.close());
  } finally {
    // Closing the connection rolls back an unfinished transaction, even in the middle of COPY.
    client.release(true);
  }
}
