import { beforeEach, describe, expect, test } from 'vitest';
import { createDoneTask } from '../../support/roster-fixtures';
import { atTime, createSignup, createTask } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const JUNE_STATEMENT_URL = '/api/me/statement?firstDay=2027-06-01&lastDay=2027-06-30';

const app = useTestServer();
let organiser, volunteer;

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
  volunteer = await app.createPerson();
});

describe('a statement', () => {
  test('totals the reader’s own work in the period, newest first', async () => {
    await createDoneTask(app, organiser, [volunteer, await app.createPerson()], { day: '2027-06-12' });
    await createDoneTask(app, organiser, [volunteer], { day: '2027-06-19', time: '00:15', minutes: 45 });
    await createDoneTask(app, organiser, [volunteer], { day: '2027-07-01', time: '00:15' });

    expect(await volunteer.get(JUNE_STATEMENT_URL)).toMatchObject({
      minutesWorked: 165,
      entries: [
        { day: '2027-06-19', title: 'Clean the hall', minutesWorked: 45 },
        { day: '2027-06-12', title: 'Clean the hall', minutesWorked: 120 },
      ],
    });
  });

  test('counts at least 15 minutes for a finished task', async () => {
    const signupUrl = await createSignup(volunteer, await createTask(organiser));
    app.clock.setNow(atTime('10:05'));
    await organiser.put(`${signupUrl}/attendance`, {
      startedAt: atTime('10:00'),
      finishedAt: atTime('10:05'),
    });

    expect((await volunteer.get(JUNE_STATEMENT_URL)).minutesWorked).toBe(15);
  });

  test('marks work without a check-out as estimated', async () => {
    const signupUrl = await createSignup(volunteer, await createTask(organiser));
    app.clock.setNow(atTime('10:30'));
    await volunteer.post(`${signupUrl}/start`);
    await app.advanceTo(atTime('14:00'));

    expect((await volunteer.get(JUNE_STATEMENT_URL)).entries).toMatchObject([
      { minutesWorked: 90, finishEstimated: true },
    ]);
  });

  test('leaves out a task without a check-in', async () => {
    await createSignup(volunteer, await createTask(organiser));
    await app.advanceTo(atTime('14:00'));

    expect(await volunteer.get(JUNE_STATEMENT_URL)).toMatchObject({ minutesWorked: 0, entries: [] });
  });
});
