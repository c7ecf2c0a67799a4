import { beforeEach, expect, test } from 'vitest';
import { createProductionCommunity, joinWithPledge } from './production-community';

let community, servers, task;

beforeEach(async () => {
  community = await createProductionCommunity();
  servers = await Promise.all([community.installation.startServer(), community.installation.startServer()]);
  task = await community.createTask(servers[0], 10);
});

test('1,000 volunteers race for 10 places on two servers, and exactly 10 win', async () => {
  const { volunteers } = community;

  const responses = await Promise.all(
    volunteers.map((volunteer, index) => joinWithPledge(servers[index % 2], volunteer, task)),
  );

  const winnerIds = volunteers
    .filter((_volunteer, index) => responses[index].status === 200)
    .map(({ id }) => id);
  expect(winnerIds).toHaveLength(10);
  expect(responses.filter(({ body }) => body.code === 'task_full')).toHaveLength(990);
  expect(await community.listUserIds('signups')).toEqual(winnerIds.sort());
  expect(await community.listViolations()).toEqual([]);
});

test('an organiser’s stream on one server reports a signup on the other', async () => {
  const events = await community.collectEvents(servers[0]);
  // The creation of `task` may still be published, but not after that of a later task.
  const laterTask = await community.createTask(servers[0], 1);
  await expect.poll(() => events).toContainEqual({ event: 'change', taskId: laterTask.id });
  events.length = 0;

  await joinWithPledge(servers[1], community.volunteers[0], task);

  await expect.poll(() => events).toEqual([{ event: 'change', taskId: task.id }]);
});
