import { expect, expectAccessible, test } from '../support/browser';
import { INVENTED_ROWS, loadInventedPostcodes } from '../support/postcodes';
import { createTask } from '../support/task-fixtures';

// LS1 3AB is in the same building as LS1 3AD, and LS1 4AA is 400 m away.
const ROWS = [...INVENTED_ROWS, ['LS1 3AB', 429_800, 433_800, 'W2'], ['LS1 4AA', 429_800, 433_400, 'W2']];

let organiser;

test.beforeEach(async ({ app }) => {
  await loadInventedPostcodes(app, { rows: ROWS });
  organiser = await app.createPerson({ role: 'organiser' });
  await createTask(organiser, { title: 'Clean the hall', areaPostcode: 'LS1 3AD' });
});

async function openMap({ app, openAs }) {
  const page = await openAs(await app.createPerson());
  await page.getByRole('radio', { name: 'Map' }).click();
}

/** Replaces the result of MAP_TILES, which would otherwise need a server for each value. */
function overrideBasemap(page, basemap) {
  return page.route('**/api/map', async (route) =>
    route.fulfill({ response: await route.fetch(), json: basemap }),
  );
}

function getTaskLinks(page) {
  return page.getByRole('link', { name: /Clean the hall|Sweep the yard/ });
}

test('a keyboard expands a cluster and selects a pin', async ({ app, page, openAs }) => {
  await createTask(organiser, { title: 'Sweep the yard', areaPostcode: 'LS1 4AA' });
  await openMap({ app, openAs });

  await page.getByRole('button', { name: 'Little London & Woodhouse and nearby: 2 tasks' }).press('Enter');
  await expect(page.getByRole('button', { name: 'LS1 3AD: 1 task' })).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');

  await expect(getTaskLinks(page)).toHaveText([/Sweep the yard/]);
  await expectAccessible(page);
});

test('each of two postcodes at one position can be selected', async ({ app, page, openAs }) => {
  await createTask(organiser, { title: 'Sweep the yard', areaPostcode: 'LS1 3AB' });
  await openMap({ app, openAs });

  await page.getByRole('button', { name: '2 tasks' }).click();
  await expect(getTaskLinks(page)).toHaveText([/Sweep the yard/]);
  await page.getByRole('radio', { name: 'LS1 3AD' }).click();
  await expect(getTaskLinks(page)).toHaveText([/Clean the hall/]);
});

test('MapLibre is requested only when the map opens, and only from our server', async ({
  app,
  page,
  openAs,
}) => {
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));
  await openAs(await app.createPerson());
  await expect(getTaskLinks(page)).toBeVisible();
  expect(urls.join()).not.toContain('maplibre');

  await Promise.all([page.waitForEvent('worker'), page.getByRole('radio', { name: 'Map' }).click()]);
  await expect(page.getByRole('button', { name: 'LS1 3AD: 1 task' })).toBeVisible();
  expect(urls.filter((url) => !url.startsWith(app.origin))).toEqual([]);
});

test('a hosted style’s credits are shown as text', async ({ app, page, openAs }) => {
  const data = { type: 'Point', coordinates: [-1.55, 53.8] };
  const style = {
    version: 8,
    sources: { places: { type: 'geojson', data, attribution: '<a href="/">&copy; Example Maps</a>' } },
    layers: [{ id: 'places', type: 'circle', source: 'places' }],
  };
  await page.route('**/style.json', (route) => route.fulfill({ json: style }));
  await overrideBasemap(page, { kind: 'style', url: `${app.origin}/style.json` });
  await openMap({ app, openAs });

  await expect(page.getByText('© Example Maps', { exact: true })).toBeVisible();
});

const MAP_FAULTS = {
  'MapLibre fails to download': (page) => page.route('**/maplibre-map-*', (route) => route.abort()),
  'the tiles are missing': (page) => overrideBasemap(page, { kind: 'pmtiles', path: '/api/map/tiles' }),
  'the browser has no WebGL': (page) =>
    page.addInitScript('HTMLCanvasElement.prototype.getContext = () => null'),
};

for (const [faultName, injectFault] of Object.entries(MAP_FAULTS)) {
  test(`the list replaces the map when ${faultName}`, async ({ app, page, openAs }) => {
    await injectFault(page);
    await openMap({ app, openAs });

    await expect(page.getByRole('status').filter({ hasText: 'We can’t show the map' })).toBeVisible();
    await expect(getTaskLinks(page)).toBeVisible();
  });
}
