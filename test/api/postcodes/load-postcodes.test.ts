import { createPostcodeGeocoder } from '@volunteer/server/adapters/postcode-geocoder';
import { getPostcodeEdition } from '@volunteer/server/postcodes/get-postcode-edition';
import { getErrorMessage } from '@volunteer/server/command-error';
import { describe, expect, test } from 'vitest';
import {
  createCodePointFiles,
  createZip,
  INVENTED_CREDIT,
  INVENTED_ROWS,
  loadInventedPostcodes,
  loadPostcodeZip,
} from '../../support/postcodes';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
const locatePostcode = (postcode) => createPostcodeGeocoder(app.db).locatePostcode(postcode);

describe('loading postcodes', () => {
  test('converts the National Grid to WGS84', async () => {
    // The grid reference of the Airy transit circle at Greenwich, which is about 100 m west of WGS84's meridian.
    await loadInventedPostcodes(app, { rows: [['SE1 1AA', 538_885, 177_322, '']] });
    const { areaLat, areaLng } = await locatePostcode('SE1 1AA');
    expect(areaLat).toBeCloseTo(51.47781, 4);
    expect(areaLng).toBeCloseTo(-0.00147, 4);
  });

  test.each([
    ['W1', 'Headingley & Hyde Park'],
    ['W3', 'Weetwood'],
    ['W4', 'Tŷ Newydd'],
    ['', 'LS6'],
  ])('names the area of ward code "%s" as %s', async (wardCode, areaName) => {
    await loadInventedPostcodes(app, { rows: [['LS6 1JD', 428_400, 435_100, wardCode]] });
    expect(await locatePostcode('LS6 1JD')).toMatchObject({ areaName });
  });

  test.each([
    ['LS101AB', 'LS10 1AB'],
    ['L1  1AB', 'L1 1AB'],
  ])('normalizes the spacing of %s', async (spelling, postcode) => {
    await loadInventedPostcodes(app, { rows: [[spelling, 428_400, 435_100, 'W1']] });
    expect(await locatePostcode(postcode)).toMatchObject({ areaPostcode: postcode });
  });

  test('skips a postcode that has no position', async () => {
    await loadInventedPostcodes(app, { rows: [...INVENTED_ROWS, ['LS9 9ZZ', 0, 0, '', 90]] });
    expect(await locatePostcode('LS9 9ZZ')).toBeNull();
  });

  test('records the edition with its credits', async () => {
    await loadInventedPostcodes(app);
    expect(await getPostcodeEdition(app.db)).toMatchObject({
      version: '2027.1.0',
      postcodeCount: 22,
      credits: [INVENTED_CREDIT],
    });
  });

  test('reads an archive that was zipped again inside a directory', async () => {
    const files = Object.entries(createCodePointFiles()).map(([path, content]) => [
      `codepo_gb/${path}`,
      content,
    ]);
    expect(await loadPostcodeZip(app, createZip(Object.fromEntries(files)))).toMatchObject({
      postcodeCount: 22,
    });
  });
});

describe('reloading postcodes', () => {
  test('drops the postcodes that the new edition lacks', async () => {
    await loadInventedPostcodes(app);
    await loadInventedPostcodes(app, { rows: INVENTED_ROWS.slice(1) });
    expect(await locatePostcode('LS6 1JD')).toBeNull();
  });

  test('keeps every lookup working during two simultaneous reloads', async () => {
    await loadInventedPostcodes(app);
    let isLoading = true;
    const reloads = Promise.all([loadInventedPostcodes(app), loadInventedPostcodes(app)]).finally(() => {
      isLoading = false;
    });
    const results = [];
    while (isLoading) results.push(await locatePostcode('LS6 1JD'));
    await reloads;
    expect(results).not.toContain(null);
  });

  const files = createCodePointFiles({ version: '2027.2.0' });
  const csv = files['Data/CSV/ls.csv'];
  const createZipWithCsv = (content) => createZip({ ...files, 'Data/CSV/ls.csv': content });
  const corruptZip = createZip(files, { level: 0 });
  corruptZip.write('428401', corruptZip.indexOf('428400'));

  test.each([
    ['a web page', '<html></html>', 'not a zip archive'],
    ['a truncated archive', createZip(files).subarray(0, -200), 'truncated'],
    ['another archive', createZip({ 'notes.txt': 'Notes' }), 'has no Doc/metadata.txt'],
    ['a changed byte', corruptZip, 'ls.csv is corrupt: checksum mismatch'],
    [
      'a missing row',
      createZipWithCsv(csv.replace(/.*\r\n/, '')),
      'has 21 rows, but Doc/metadata.txt lists 22',
    ],
    [
      'a truncated row',
      createZipWithCsv(csv.slice(0, -7)),
      'row 22: expected 10 comma-separated columns, found 9',
    ],
    ['an invalid coordinate', createZipWithCsv(csv.replace('428400', '428.4')), 'row 1: easting "428.4"'],
    [
      'an invalid postcode',
      createZipWithCsv(csv.replace('LS1 3AD', 'Leeds')),
      'row 2: "Leeds" is not a postcode',
    ],
  ])('names the cause for %s and keeps the old table', async (_name, zip, expectedMessage) => {
    await loadInventedPostcodes(app);
    expect(await loadPostcodeZip(app, zip).catch(getErrorMessage)).toContain(expectedMessage);
    expect(await getPostcodeEdition(app.db)).toMatchObject({ version: '2027.1.0' });
    expect(await locatePostcode('LS6 1JD')).not.toBeNull();
  });
});
