import { addMinutes } from '@volunteer/core/time/instant';
import { pino } from 'pino';
import { beforeEach, describe, expect, test } from 'vitest';
import { INVENTED_CREDIT, INVENTED_ROWS, loadInventedPostcodes } from '../../support/postcodes';
import { createTask, HOME_TASK } from '../../support/task-fixtures';
import { INITIAL_NOW } from '../../support/test-server';
import { useTestServer } from '../../support/use-test-server';

// A stalled sweep is logged as an error.
const app = useTestServer({ logger: pino({ enabled: false }) });
let coordinator;

beforeEach(async () => {
  coordinator = await app.createPerson({ role: 'coordinator' });
});

test.each([
  ['GET', '/api/setup'],
  ['PUT', '/api/community'],
  ['POST', '/api/setup/postcodes'],
  ['DELETE', '/api/setup/postcodes/LS62ZZ'],
])('an organiser cannot %s %s', async (method, url) => {
  const organiser = await app.createPerson({ role: 'organiser' });
  expect((await organiser.request(method, url)).status).toBe(403);
});

describe('community details', () => {
  test('the latest details are readable signed out', async () => {
    await coordinator.put('/api/community', { name: 'Old name', contactEmail: 'old@example.org' });
    await coordinator.put('/api/community', {
      name: ' Leeds Neighbours ',
      contactEmail: '',
      contactPhone: '٠١١٣ 496 0123',
    });
    expect(await app.signedOut.get('/api/community')).toEqual({
      name: 'Leeds Neighbours',
      contactEmail: null,
      contactPhone: '0113 496 0123',
    });
  });

  test.each([
    ['contactEmail', 'hello@example', 'invalid_contact_email'],
    ['contactPhone', '0113', 'invalid_community_phone'],
  ])('an incomplete %s is rejected', async (field, value, code) => {
    await expect(coordinator.put('/api/community', { name: 'Leeds', [field]: value })).rejects.toMatchObject({
      field,
      code,
    });
  });
});

describe('health', () => {
  test.each([
    [5, 200],
    [6, 503],
  ])('%s minutes after the last sweep the status is %s', async (minutes, status) => {
    await app.advanceTo(INITIAL_NOW);
    app.clock.setNow(addMinutes(INITIAL_NOW, minutes));
    expect(await app.signedOut.request('GET', '/api/health')).toMatchObject({ status });
  });

  test('coordinators see a stalled sweep', async () => {
    await app.advanceTo(INITIAL_NOW);
    app.clock.setNow(addMinutes(INITIAL_NOW, 6));
    expect((await coordinator.get('/api/setup')).sweep).toEqual({
      lastSweepAt: INITIAL_NOW,
      isStalled: true,
    });
  });
});

describe('with postcodes loaded', () => {
  const addPostcode = (postcode, neighbourPostcode) =>
    coordinator.post('/api/setup/postcodes', { postcode, neighbourPostcode });
  const setOwnPostcode = (postcode) => coordinator.patch('/api/me', { postcode });

  beforeEach(async () => {
    await loadInventedPostcodes(app);
  });

  test('the credits of the edition are readable signed out', async () => {
    expect((await app.signedOut.get('/api/about')).postcodeCredits).toEqual([INVENTED_CREDIT]);
  });

  test('an added postcode takes the area of its neighbour', async () => {
    const { areaName, areaLat, areaLng } = await setOwnPostcode('LS6 2AB');
    await addPostcode('ls62zz', 'ls6 2ab');
    expect(await setOwnPostcode('LS6 2ZZ')).toMatchObject({ areaName, areaLat, areaLng });
  });

  test('an added postcode survives a reload that drops its neighbour', async () => {
    await addPostcode('LS6 1ZZ', 'LS6 1JD');
    await loadInventedPostcodes(app, { rows: INVENTED_ROWS.slice(1) });
    expect(await setOwnPostcode('LS6 1ZZ')).toMatchObject({ areaName: 'Headingley & Hyde Park' });
  });

  test('a later edition that has the postcode supersedes the added one', async () => {
    await addPostcode('LS6 1ZZ', 'LS6 1JD');
    await loadInventedPostcodes(app, { rows: [['LS6 1ZZ', 427_000, 437_000, 'W3']] });
    expect(await setOwnPostcode('LS6 1ZZ')).toMatchObject({ areaName: 'Weetwood' });
    expect((await coordinator.get('/api/setup')).addedPostcodes).toEqual([]);
  });

  test('a home task in a new district is placed at the centroid for its neighbour', async () => {
    await addPostcode('LS40 1AA', 'LS6 2AB');
    await createTask(coordinator, { ...HOME_TASK, areaPostcode: 'LS40 1AA' });
    expect((await coordinator.get('/api/tasks/pins')).items).toMatchObject([{ areaPostcode: 'LS6 2' }]);
  });

  test('a removed postcode is no longer found', async () => {
    await addPostcode('LS6 2ZZ', 'LS6 2AB');
    await coordinator.delete('/api/setup/postcodes/LS6%202ZZ');
    await expect(setOwnPostcode('LS6 2ZZ')).rejects.toMatchObject({ code: 'postcode_not_found' });
  });

  test('an official postcode cannot be moved', async () => {
    await expect(addPostcode('LS1 3AD', 'LS6 2AB')).rejects.toMatchObject({
      code: 'postcode_already_known',
      field: 'postcode',
    });
  });

  test('the neighbour must exist', async () => {
    await expect(addPostcode('LS6 2ZZ', 'LS6 2ZY')).rejects.toMatchObject({
      code: 'postcode_not_found',
      field: 'neighbourPostcode',
    });
  });
});
