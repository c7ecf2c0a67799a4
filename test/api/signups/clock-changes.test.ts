import { describe, expect, test } from 'vitest';
import { createSignup, createTask, getTaskHours } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();

async function joinOnDay({ now, day, start, end }) {
  app.clock.setNow(now);
  const organiser = await app.createPerson({ role: 'organiser' });
  const volunteer = await app.createPerson();
  const task = await createTask(organiser, getTaskHours(day, start, end));
  return { volunteer, task, signupUrl: await createSignup(volunteer, task) };
}

describe.each([
  { day: '2027-03-28', now: '2027-03-20T12:00:00Z', dayBeforeAt: '2027-03-27T09:00:00.000Z', nightDates: 3 },
  { day: '2027-10-31', now: '2027-10-20T12:00:00Z', dayBeforeAt: '2027-10-30T10:00:00.000Z', nightDates: 5 },
])('over the clock change of $day', ({ day, now, dayBeforeAt, nightDates }) => {
  test('the day-before reminder is 24 elapsed hours before the slot', async () => {
    await joinOnDay({ now, day, start: '10:00', end: '11:00' });

    const reminders = await app.db
      .selectFrom('reminders')
      .select('sendAt')
      .where('kind', '=', 'day_before')
      .execute();

    expect(reminders).toEqual([{ sendAt: dayBeforeAt }]);
  });

  test('work from midnight to 03:00 earns dates for the elapsed time', async () => {
    const { volunteer, task, signupUrl } = await joinOnDay({ now, day, start: '00:00', end: '03:00' });
    app.clock.setNow(task.endsAt);
    await volunteer.post(`${signupUrl}/start`, { at: task.startsAt });
    await volunteer.post(`${signupUrl}/finish`);

    expect(await volunteer.post(`${signupUrl}/feedback`, { rating: 5 })).toMatchObject({
      mySignup: { datesAwarded: nightDates },
    });
  });
});
