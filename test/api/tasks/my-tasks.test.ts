import { addDays } from '@volunteer/core/time/london';
import { beforeEach, expect, test } from 'vitest';
import { atTime, createSignup, createTask, getTaskHours, TASK_DAY } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let organiser, volunteer;

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
  volunteer = await app.createPerson();
});

async function joinOnDay(dayOffset, fields) {
  const day = addDays(TASK_DAY, dayOffset);
  const task = await createTask(organiser, {
    ...getTaskHours(day, '10:00', '11:00'),
    ...fields,
  });
  return createSignup(volunteer, task);
}

test('signups are grouped as upcoming, pending and past', async () => {
  await joinOnDay(0, { title: 'Past' });
  await joinOnDay(3, { title: 'Upcoming' });
  await joinOnDay(4, { title: 'Pending', needsApproval: true });
  await app.advanceTo(atTime('10:00', '2027-06-13'));

  expect(await volunteer.get('/api/me/tasks')).toMatchObject({
    today: [],
    upcoming: [{ title: 'Upcoming' }],
    pending: [{ title: 'Pending' }],
    items: [{ title: 'Past' }],
  });
});

test('a cancelled signup is omitted once the task is joined again', async () => {
  const task = await createTask(organiser);
  await volunteer.post(`${await createSignup(volunteer, task)}/cancel`);
  await createSignup(volunteer, task);

  expect(await volunteer.get('/api/me/tasks')).toMatchObject({ upcoming: [{ id: task.id }], items: [] });
});

test('past signups are paged, latest first', async () => {
  for (let dayOffset = 0; dayOffset < 11; dayOffset += 1)
    await joinOnDay(dayOffset, { title: `Day ${dayOffset}` });
  app.clock.setNow(atTime('10:00', '2027-08-01'));

  const firstPage = await volunteer.get('/api/me/tasks');
  const lastPage = await volunteer.get(`/api/me/tasks?cursor=${firstPage.nextCursor}`);

  expect(firstPage.items[0].title).toBe('Day 10');
  expect(lastPage).toMatchObject({ items: [{ title: 'Day 0' }], nextCursor: null });
});

test('a started slot that ended before midnight stays on the today card', async () => {
  const signupUrl = await joinOnDay(0, { startsAt: atTime('22:00'), endsAt: atTime('23:45') });
  app.clock.setNow(atTime('22:00'));
  await volunteer.post(`${signupUrl}/start`);
  await app.advanceTo(atTime('00:10', '2027-06-13'));

  expect((await volunteer.get('/api/me/tasks')).today).toMatchObject([{ mySignup: { status: 'started' } }]);
});
