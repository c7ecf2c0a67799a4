import { beforeEach, describe, expect, test } from 'vitest';
import { atTime, createSignup, createTask, joinTask, readSignup } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let organiser, volunteer, task, signupUrl;

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
  volunteer = await app.createPerson();
  task = await createTask(organiser);
  signupUrl = await createSignup(volunteer, task);
  app.clock.setNow(atTime('10:30'));
});

async function joinOtherTask(startTime) {
  const fields = { title: 'Other task', startsAt: atTime(startTime), endsAt: atTime('14:00') };
  await joinTask(volunteer, await createTask(organiser, fields));
}

test('extending a task does not extend a started slot into the volunteer’s next one', async () => {
  await joinOtherTask('12:00');
  await volunteer.post(`${signupUrl}/start`);

  await organiser.patch(`/api/tasks/${task.id}`, { version: task.version, endsAt: atTime('13:00') });

  expect(await readSignup(volunteer, task)).toMatchObject({
    status: 'started',
    slotEnd: atTime('12:00'),
  });
});

describe('a no-show who has since joined an overlapping task', () => {
  const recordAttendance = () =>
    organiser.put(`${signupUrl}/attendance`, { startedAt: atTime('10:00'), finishedAt: atTime('10:30') });

  beforeEach(async () => {
    await organiser.put(`${signupUrl}/attendance`, { startedAt: null, finishedAt: null });
    await joinOtherTask('11:00');
  });

  test('cannot check in, and is told which task overlaps', async () => {
    await expect(volunteer.post(`${signupUrl}/start`)).rejects.toMatchObject({
      code: 'slot_overlaps',
      title: expect.stringContaining('Other task'),
    });
  });

  test('cannot be recorded by the organiser, who is not told which task overlaps', async () => {
    await expect(recordAttendance()).rejects.toMatchObject({
      code: 'volunteer_double_booked',
      title: expect.not.stringContaining('Other task'),
    });
  });

  test('can be recorded once the slot has ended', async () => {
    app.clock.setNow(atTime('12:00'));

    await recordAttendance();

    expect((await readSignup(volunteer, task)).status).toBe('finished');
  });
});
