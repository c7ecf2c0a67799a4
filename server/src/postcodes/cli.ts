import { resolve } from 'node:path';
import { systemClock } from '../adapters/system-clock';
import { CommandError, getErrorMessage } from '../command-error';
import { createDatabase } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { createMaintenancePool } from '../db/pool';
import { runCommand } from '../run-command';
import { parseDatabaseUrl } from '../settings';
import { withDownload } from './download';
import { loadPostcodes } from './load-postcodes';

const ORDNANCE_SURVEY_URL =
  'https://api.os.uk/downloads/v1/products/CodePointOpen/downloads?area=GB&format=CSV&redirect';

const USAGE = `Usage: npm run postcodes -- [FILE or URL]
Loads a Code-Point Open zip into the database at DATABASE_URL. By default it is downloaded from Ordnance Survey.`;

function createProgressPrinter(): (fraction: number) => void {
  let printedPercent = 0;
  return (fraction) => {
    const percent = Math.floor(fraction * 10) * 10;
    if (percent > printedPercent) console.log(`Loading: ${percent}%`);
    printedPercent = percent;
  };
}

await runCommand(async () => {
  const [source = ORDNANCE_SURVEY_URL, ...extraArguments] = process.argv.slice(2);
  if (source.startsWith('-') || extraArguments.length > 0) throw new CommandError(USAGE);

  const pool = createMaintenancePool(parseDatabaseUrl(process.env));
  await migrateDatabase(createDatabase(pool));
  const loadZip = (zipPath: string) =>
    loadPostcodes(pool, { zipPath, now: systemClock.getNow(), onProgress: createProgressPrinter() });

  console.log(`Reading ${source}`);
  try {
    // npm runs scripts in the project's root, and puts the caller's directory in INIT_CWD.
    const { postcodeCount, version } = /^https?:\/\//.test(source)
      ? await withDownload(source, loadZip)
      : await loadZip(resolve(process.env.INIT_CWD ?? '', source));
    console.log(`Loaded ${postcodeCount.toLocaleString('en-GB')} postcodes from Code-Point Open ${version}.`);
  } catch (error) {
    throw new CommandError(
      `Cannot load ${source}\n${getErrorMessage(error)}.\nThe postcode table is unchanged.`,
    );
  } finally {
    await pool.end();
  }
});
