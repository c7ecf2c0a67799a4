// Reads Ordnance Survey's Code-Point Open, which has one CSV file for each postal area, such as LS.
import Papa from 'papaparse';
import { toNormalised } from 'postcode';
import readWorkbook from 'read-excel-file/node';
import { CommandError } from '../command-error';
import type { GridPoint } from './centroids';
import { getDistrict } from './postcode-parts';
import type { ZipArchive } from './zip-archive';

const WARD_SHEETS = ['DIW', 'LBW', 'MTW', 'UTE', 'UTW'];
const COLUMN_COUNT = 10;
const QUALITY_WITHOUT_POSITION = 90;
const MAX_EASTING = 700_000;
const MAX_NORTHING = 1_300_000;

interface PostalArea {
  fileName: string;
  rowCount: number;
}

export interface CodePointMetadata {
  version: string;
  credits: string[];
  postalAreas: PostalArea[];
  wardNamesByCode: Map<string, string>;
}

async function readWardNames(archive: ZipArchive): Promise<Map<string, string>> {
  const sheets = await readWorkbook(await archive.readFile('Doc/Codelist.xlsx')).catch((cause: unknown) => {
    throw new CommandError('Doc/Codelist.xlsx is not a workbook', { cause });
  });
  const rows = sheets.filter(({ sheet }) => WARD_SHEETS.includes(sheet)).flatMap(({ data }) => data);
  if (rows.length === 0)
    throw new CommandError(`Doc/Codelist.xlsx has no wards on ${WARD_SHEETS.join(', ')}`);
  return new Map(
    rows.map(([name, code]) => [String(code), String(name).replace(/( Ward| ED)?( \(DET\))?$/, '')]),
  );
}

export async function readMetadata(archive: ZipArchive): Promise<CodePointMetadata> {
  const metadata = (await archive.readFile('Doc/metadata.txt')).toString('latin1');
  const version = /DATASET VERSION NUMBER: *(\S+)/.exec(metadata)?.[1];
  const postalAreas = [...metadata.matchAll(/^\s*([A-Z]{1,2})\s+(\d+)\s*$/gm)].map(
    ([, code = '', count]) => ({
      fileName: `Data/CSV/${code.toLowerCase()}.csv`,
      rowCount: Number(count),
    }),
  );
  if (!version || postalAreas.length === 0) {
    throw new CommandError('Doc/metadata.txt has no dataset version or no row counts');
  }

  const licence = (await archive.readFile('Doc/licence.txt')).toString('latin1');
  const credits = [...(licence.match(/^Contains .*/gm) ?? [])];
  return { version, credits, postalAreas, wardNamesByCode: await readWardNames(archive) };
}

function parseCoordinate(name: string, text: string | undefined, maxValue: number): number {
  const value = Number(text);
  if (Number.isInteger(value) && value > 0 && value <= maxValue) return value;
  throw new Error(`${name} "${String(text)}" is not a whole number of metres on the National Grid`);
}

/** Returns null for a postcode that has no position. */
function parseRow(row: string[], wardNamesByCode: Map<string, string>): GridPoint | null {
  if (row.length !== COLUMN_COUNT)
    throw new Error(`expected ${COLUMN_COUNT} comma-separated columns, found ${row.length}`);
  const [postcode = '', quality, easting, northing] = row;
  if (Number(quality) === QUALITY_WITHOUT_POSITION) return null;

  const code = toNormalised(postcode.trim());
  if (!code) throw new Error(`"${postcode}" is not a postcode`);
  const wardCode = row.at(-1)?.trim().toUpperCase() ?? '';
  return {
    code,
    areaName: wardNamesByCode.get(wardCode) ?? getDistrict(code),
    easting: parseCoordinate('easting', easting, MAX_EASTING),
    northing: parseCoordinate('northing', northing, MAX_NORTHING),
  };
}

function parseRows(fileName: string, content: Buffer): string[][] {
  const { data, errors } = Papa.parse<string[]>(content.toString(), {
    delimiter: ',',
    skipEmptyLines: 'greedy',
  });
  const [error] = errors;
  if (error) throw new CommandError(`${fileName} is not comma-separated CSV: ${error.message}`);
  return data;
}

export async function readPostalArea(
  archive: ZipArchive,
  { fileName, rowCount }: PostalArea,
  wardNamesByCode: Map<string, string>,
): Promise<GridPoint[]> {
  const rows = parseRows(fileName, await archive.readFile(fileName));
  const points = rows.flatMap((row, index) => {
    try {
      return parseRow(row, wardNamesByCode) ?? [];
    } catch (cause) {
      throw new CommandError(`${fileName}, row ${index + 1}`, { cause });
    }
  });
  if (rows.length !== rowCount) {
    throw new CommandError(`${fileName} has ${rows.length} rows, but Doc/metadata.txt lists ${rowCount}`);
  }
  return points;
}
