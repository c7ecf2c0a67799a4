import { beforeEach, expect, test } from 'vitest';
import { predictTodayTasks } from '../../../app/src/data/today-tasks';
import { atTime, createTask, editLatestTask, joinTask } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();

let organiser, volunteer, joinReply;

const listAddresses = (tasks) => tasks.map((task) => task.addressPrivate);

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
  volunteer = await app.createPerson();
  const task = await createTask(organiser, { startsAt: atTime('21:00'), endsAt: atTime('23:00') });
  joinReply = await joinTask(volunteer, task);
});

test.each([
  ['2027-06-11', '20:59', 0],
  ['2027-06-11', '21:00', 1],
  ['2027-06-12', '22:00', 1],
  ['2027-06-13', '00:59', 1],
  ['2027-06-13', '01:00', 0],
])("the prediction from Monday's cache agrees with the server on %s at %s", async (day, time, taskCount) => {
  const cachedTasks = await volunteer.get('/api/me/tasks');
  app.clock.setNow(atTime(time, day));

  const predictedTasks = predictTodayTasks(cachedTasks, () => joinReply, app.clock.getNow());

  expect(predictedTasks).toHaveLength(taskCount);
  expect(listAddresses(predictedTasks)).toEqual(listAddresses((await volunteer.get('/api/me/tasks')).today));
});

test('a task that has moved since its details were cached has no address', async () => {
  await editLatestTask(organiser, joinReply, { areaPostcode: 'LS6 2AB', addressPrivate: '2 Other Street' });

  const predictedTasks = predictTodayTasks(
    await volunteer.get('/api/me/tasks'),
    () => joinReply,
    atTime('21:00'),
  );

  expect(listAddresses(predictedTasks)).toEqual([undefined]);
});
