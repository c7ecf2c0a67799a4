import { describe, expect, test } from 'vitest';
import { INVENTED_ROWS, loadInventedPostcodes } from '../../support/postcodes';
import { createTask, HOME_TASK } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
const locatePostcode = (postcode) => app.services.createGeocoder(app.db).locatePostcode(postcode);
const locateSector = (postcode) => app.services.createGeocoder(app.db).locateSector(postcode);

describe('with postcodes loaded', () => {
  test('a postcode outside the table is not found', async () => {
    await loadInventedPostcodes(app);
    const volunteer = await app.createPerson();
    await expect(volunteer.patch('/api/me', { postcode: 'M1 1AE' })).rejects.toMatchObject({
      code: 'postcode_not_found',
    });
  });

  test('an unknown postcode has no sector, even if its sector exists', async () => {
    await loadInventedPostcodes(app);
    expect(await locateSector('LS6 2ZZ')).toBeNull();
  });

  test('a sector of 20 postcodes is placed at their mean position', async () => {
    await loadInventedPostcodes(app);
    const [westEnd, eastEnd] = [await locatePostcode('LS6 2AB'), await locatePostcode('LS6 2AZ')];
    expect(await locateSector('LS6 2AB')).toMatchObject({
      areaPostcode: 'LS6 2',
      areaLng: expect.closeTo((westEnd.areaLng + eastEnd.areaLng) / 2, 4),
    });
  });

  test('a sector of 19 postcodes is replaced by its district', async () => {
    await loadInventedPostcodes(app, { rows: INVENTED_ROWS.slice(0, -1) });
    expect(await locateSector('LS6 2AB')).toMatchObject({ areaPostcode: 'LS6' });
  });

  test('a home task takes the ward of the centroid, not of the home', async () => {
    await loadInventedPostcodes(app);
    const task = await createTask(await app.createPerson({ role: 'organiser' }), HOME_TASK);
    expect(await locatePostcode(HOME_TASK.areaPostcode)).toMatchObject({ areaName: 'Weetwood' });
    expect(task.areaName).toBe('Headingley & Hyde Park');
  });
});

describe('the development geocoder with an empty table', () => {
  test('shows tasks in Leeds to someone whose postcode is elsewhere', async () => {
    const task = await createTask(await app.createPerson({ role: 'organiser' }), { areaPostcode: 'LS8 5AA' });
    const newcomer = await app.createPerson({ postcode: 'SW1A 1AA', radiusKm: 5 });
    expect((await newcomer.get('/api/tasks')).items).toMatchObject([{ id: task.id, areaName: 'Harehills' }]);
  });

  test('does not find ZZ99', async () => {
    expect(await locatePostcode('ZZ99 9ZZ')).toBeNull();
  });
});
