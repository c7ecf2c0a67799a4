import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createMaintenancePool } from '@volunteer/server/db/pool';
import { loadPostcodes } from '@volunteer/server/postcodes/load-postcodes';
import { zipSync } from 'fflate';

const WARDS = [
  ['Headingley &amp; Hyde Park Ward', 'W1'],
  ['Little London &amp; Woodhouse Ward', 'W2'],
  ['Weetwood Ward (DET)', 'W3'],
  ['Tŷ Newydd ED', 'W4'],
];

export const INVENTED_CREDIT = 'Contains invented data © Example Survey 2027.';

/** Twenty postcodes in a line, 50 m apart, from LS6 2AB. Only the first three are in Weetwood. */
const FULL_SECTOR_ROWS = [...'BADEFGHJLNPQRSTUWXYZ'].map((letter, index) => [
  `LS6 2A${letter}`,
  428_000 + index * 50,
  436_500,
  index < 3 ? 'W3' : 'W1',
]);

/** Each row is a postcode, an easting, a northing, a ward code and an optional positional quality. */
export const INVENTED_ROWS = [
  ['LS6 1JD', 428_400, 435_100, 'W1'],
  ['LS1 3AD', 429_800, 433_800, 'W2'],
  ...FULL_SECTOR_ROWS,
];

/** `files` maps each path to a string or a buffer. */
export function createZip(files, options?) {
  const entries = Object.entries(files).map(([path, content]) => [path, Buffer.from(content)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), options));
}

function createWardWorkbook() {
  const relationships = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const createCell = (address, text) => `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
  const rows = WARDS.map(
    ([name, code], index) =>
      `<row r="${index + 1}">${createCell(`A${index + 1}`, name)}${createCell(`B${index + 1}`, code)}</row>`,
  );
  return createZip({
    'xl/workbook.xml': `<workbook xmlns:r="${relationships}"><sheets><sheet name="MTW" sheetId="1" r:id="wards"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="wards" Type="${relationships}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${rows.join('')}</sheetData></worksheet>`,
  });
}

/** Returns the files of a Code-Point Open archive that holds `rows`, by path. */
export function createCodePointFiles({ rows = INVENTED_ROWS, version = '2027.1.0' } = {}) {
  const linesByArea = {};
  for (const [postcode, easting, northing, wardCode, quality = 10] of rows) {
    const [area] = postcode.match(/^[A-Z]+/);
    linesByArea[area] ??= [];
    linesByArea[area].push(
      `"${postcode}",${quality},${easting},${northing},"C1","","","","D1","${wardCode}"\r\n`,
    );
  }
  const areas = Object.entries(linesByArea);
  const rowCounts = areas.map(([area, lines]) => `      ${area}\t${lines.length}\r\n`);
  return {
    'Doc/metadata.txt': `DATASET VERSION NUMBER: ${version}\r\n${rowCounts.join('')}`,
    'Doc/licence.txt': Buffer.from(`LICENCE\r\n\r\n${INVENTED_CREDIT}\r\n`, 'latin1'),
    'Doc/Codelist.xlsx': createWardWorkbook(),
    ...Object.fromEntries(
      areas.map(([area, lines]) => [`Data/CSV/${area.toLowerCase()}.csv`, lines.join('')]),
    ),
  };
}

/** Calls `work` with the path of a temporary file that holds `content`. */
export async function withTemporaryFile(content, work) {
  const directory = await mkdtemp(join(tmpdir(), 'volunteer-test-'));
  try {
    await writeFile(join(directory, 'file'), content);
    return await work(join(directory, 'file'));
  } finally {
    await rm(directory, { recursive: true });
  }
}

export async function loadPostcodeZip({ databaseUrl }, zip) {
  const pool = createMaintenancePool(databaseUrl);
  try {
    return await withTemporaryFile(zip, (zipPath) =>
      loadPostcodes(pool, { zipPath, now: '2027-06-01T08:00:00.000Z' }),
    );
  } finally {
    await pool.end();
  }
}

/** Runs the real loader on invented rows. The test server then uses the real geocoder until its reset. */
export function loadInventedPostcodes(app, options?) {
  return loadPostcodeZip(app, createZip(createCodePointFiles(options)));
}
