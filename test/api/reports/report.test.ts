import { parse } from 'csv-parse/sync';
import { beforeEach, describe, expect, test } from 'vitest';
import { addGuest, createDoneTask, readRoster } from '../../support/roster-fixtures';
import {
  atTime,
  createSignup,
  createTask,
  editLatestTask,
  ITEMS_TASK,
  pledgeFirstItem,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let coordinator, volunteer, otherVolunteer;

beforeEach(async () => {
  coordinator = await app.createPerson({ role: 'coordinator' });
  volunteer = await app.createPerson();
  otherVolunteer = await app.createPerson();
});

function readReport(firstDay = '2027-01-01', lastDay = '2027-12-31') {
  return coordinator.get(`/api/report?firstDay=${firstDay}&lastDay=${lastDay}`);
}

async function createHistory() {
  await createDoneTask(app, coordinator, [volunteer, otherVolunteer], { day: '2027-06-12' });
  await createDoneTask(app, coordinator, [volunteer], { day: '2027-06-19', category: 'stall', minutes: 90 });
  await createDoneTask(app, coordinator, [volunteer], { day: '2027-08-07', minutes: 60 });
}

async function createDoneItemsTask(quantity) {
  const task = await createTask(coordinator, { ...ITEMS_TASK, capacity: 0 });
  await pledgeFirstItem(volunteer, task, quantity);
  await app.advanceTo(atTime('14:00'));
}

describe('the report', () => {
  test('totals the period, counting each person once', async () => {
    await createHistory();

    expect((await readReport()).totals).toEqual({
      personCount: 2,
      minutesWorked: 390,
      filledTaskCount: 1,
      unfilledTaskCount: 2,
      cancelledTaskCount: 0,
      quantityNeeded: 0,
      quantityPledged: 0,
    });
  });

  test('lists every month from the first activity to the last', async () => {
    await createHistory();

    expect((await readReport()).months).toMatchObject([
      { month: '2027-06-01', personCount: 2, minutesWorked: 330, filledTaskCount: 1, unfilledTaskCount: 1 },
      { month: '2027-07-01', personCount: 0, minutesWorked: 0, filledTaskCount: 0, unfilledTaskCount: 0 },
      { month: '2027-08-01', personCount: 1, minutesWorked: 60, filledTaskCount: 0, unfilledTaskCount: 1 },
    ]);
  });

  test('lists each category that had activity', async () => {
    await createHistory();

    expect((await readReport()).categories).toMatchObject([
      { category: 'hall_cleaning', personCount: 2, minutesWorked: 300, filledTaskCount: 1 },
      { category: 'stall', personCount: 1, minutesWorked: 90, filledTaskCount: 0 },
    ]);
  });

  test('moves finished work to the category that its task is changed to', async () => {
    const task = await createTask(coordinator);
    const signupUrl = await createSignup(volunteer, task);
    await app.advanceTo(atTime('10:00'));
    await volunteer.post(`${signupUrl}/start`);
    await app.advanceTo(atTime('11:00'));
    await volunteer.post(`${signupUrl}/finish`);

    await editLatestTask(coordinator, task, { category: 'stall' });

    expect((await readReport()).categories).toMatchObject([
      { category: 'stall', personCount: 1, minutesWorked: 60 },
    ]);
  });

  test('starts days and months at London midnight', async () => {
    await createDoneTask(app, coordinator, [volunteer], { day: '2027-07-01', time: '00:15' });

    expect((await readReport('2027-06-01', '2027-06-30')).months).toEqual([]);
    expect((await readReport('2027-07-01', '2027-07-01')).months).toMatchObject([
      { month: '2027-07-01', personCount: 1, unfilledTaskCount: 1 },
    ]);
  });

  test('counts a cancelled task apart, and an open one not at all', async () => {
    await createTask(coordinator);
    const task = await createTask(coordinator, ITEMS_TASK);
    await coordinator.post(`/api/tasks/${task.id}/cancel`);

    expect((await readReport()).totals).toMatchObject({
      cancelledTaskCount: 1,
      unfilledTaskCount: 0,
      quantityNeeded: 0,
    });
  });

  test.each([
    [2, 0],
    [3, 1],
  ])(
    'counts an items-only task with %i of 3 pledged as %i filled',
    async (quantityPledged, filledTaskCount) => {
      await createDoneItemsTask(quantityPledged);

      expect((await readReport()).totals).toMatchObject({
        quantityNeeded: 3,
        quantityPledged,
        filledTaskCount,
      });
    },
  );

  test('counts a walk-in as a person with hours', async () => {
    const task = await createTask(coordinator);
    app.clock.setNow(atTime('11:00'));
    await addGuest(coordinator, task, { arrived: true });
    await app.advanceTo(atTime('14:00'));

    expect((await readReport()).totals).toMatchObject({ personCount: 1, minutesWorked: 60 });
  });

  test('keeps its people and hours, for any period, when accounts are deleted', async () => {
    await createHistory();
    const readReports = () =>
      Promise.all([readReport(), readReport('2027-06-15'), readReport('2027-06-01', '2027-06-19')]);
    const expectedReports = await readReports();

    await volunteer.delete('/api/me');
    await otherVolunteer.delete('/api/me');

    expect(await readReports()).toEqual(expectedReports);
  });

  test('keeps its items when the pledger’s account is deleted', async () => {
    await createDoneItemsTask(3);

    await volunteer.delete('/api/me');

    expect((await readReport()).totals).toMatchObject({ quantityPledged: 3, filledTaskCount: 1 });
  });

  test('keeps the items received from an account that is deleted before the task', async () => {
    const task = await createTask(coordinator, ITEMS_TASK);
    await pledgeFirstItem(volunteer, task, 2);
    const [pledge] = (await readRoster(coordinator, task)).itemNeeds[0].pledges;
    await coordinator.put(`/api/tasks/${task.id}/receipts/${pledge.id}`, { received: true });

    await volunteer.delete('/api/me');
    await app.advanceTo(atTime('14:00'));

    expect((await readReport()).totals).toMatchObject({ quantityPledged: 2 });
  });

  test('rejects a period that ends before it starts', async () => {
    await expect(readReport('2027-06-02', '2027-06-01')).rejects.toMatchObject({
      status: 400,
      code: 'period_reversed',
      field: 'lastDay',
    });
  });

  test('is one table in CSV, with hours as numbers', async () => {
    await createDoneTask(app, coordinator, [volunteer], { minutes: 90 });

    const csv = await coordinator.get('/api/report.csv?firstDay=2027-06-01&lastDay=2027-06-30');

    expect(parse(csv, { bom: true, cast: true }).map((row) => row.slice(0, 4))).toEqual([
      ['Grouped by', 'Group', 'People', 'Hours'],
      ['Period', '1 June 2027 to 30 June 2027', 1, 1.5],
      ['Month', 'June 2027', 1, 1.5],
      ['Category', 'Cleaning the hall', 1, 1.5],
    ]);
  });
});
