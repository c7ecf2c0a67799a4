import { beforeEach, expect, test } from 'vitest';
import { createSignup, createTask, ITEMS_TASK, joinTask } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let organiser;

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
});

function createMany(count, create) {
  return Promise.all(Array.from({ length: count }, () => create()));
}

/** Counts the settled `requests` by error code, with successes under `ok`. */
async function countOutcomes(requests) {
  const counts = {};
  for (const { status, reason } of await Promise.allSettled(requests)) {
    const outcome = status === 'fulfilled' ? 'ok' : reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

test('200 simultaneous signups for the last place have one winner', async () => {
  const task = await createTask(organiser, { capacity: 1 });
  const volunteers = await createMany(200, app.createPerson);

  const outcomes = await countOutcomes(volunteers.map((volunteer) => joinTask(volunteer, task)));

  expect(outcomes).toEqual({ ok: 1, task_full: 199 });
});

test('200 simultaneous approvals for the last place have one winner', async () => {
  const task = await createTask(organiser, { capacity: 1, needsApproval: true });
  const signupUrls = await createMany(200, async () => createSignup(await app.createPerson(), task));

  const outcomes = await countOutcomes(signupUrls.map((signupUrl) => organiser.post(`${signupUrl}/approve`)));

  expect(outcomes).toEqual({ ok: 1, task_full: 199 });
});

test('200 simultaneous pledges for the last tray have one winner', async () => {
  const task = await createTask(organiser, { ...ITEMS_TASK, items: [{ name: 'Tray', quantityNeeded: 1 }] });
  const volunteers = await createMany(200, app.createPerson);
  const pledgeUrl = `/api/tasks/${task.id}/pledges/${task.items[0].id}`;

  const outcomes = await countOutcomes(
    volunteers.map((volunteer) => volunteer.put(pledgeUrl, { quantity: 1 })),
  );

  expect(outcomes).toEqual({ ok: 1, item_fully_pledged: 199 });
});

test('one volunteer joining 20 overlapping tasks at once gets one of them', async () => {
  const tasks = await createMany(20, () => createTask(organiser));
  const volunteer = await app.createPerson();

  const outcomes = await countOutcomes(tasks.map((task) => joinTask(volunteer, task)));

  expect(outcomes).toEqual({ ok: 1, slot_overlaps: 19 });
});
