import { PAGE_SIZE } from '@volunteer/server/http/pagination';
import { beforeEach, describe, expect, test } from 'vitest';
import { atTime, CHILDREN_TASK, createSignup, createTask, joinTask } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const APPROVALS_URL = '/api/organise/approvals';

const app = useTestServer();
let organiser, task;

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
  task = await createTask(organiser, CHILDREN_TASK);
});

describe('the approval queue', () => {
  test('lists the requests of every task, soonest task first', async () => {
    const earlierTask = await createTask(organiser, {
      needsApproval: true,
      startsAt: atTime('08:00'),
      endsAt: atTime('09:00'),
    });
    await joinTask(await app.createPerson({ displayName: 'Ayşe' }), task);
    await joinTask(await app.createPerson({ displayName: 'Omar' }), earlierTask);

    expect((await organiser.get(APPROVALS_URL)).items).toMatchObject([
      { displayName: 'Omar', eligible: true, task: { id: earlierTask.id } },
      { displayName: 'Ayşe', eligible: true, task: { id: task.id } },
    ]);
  });

  test('drops a request once it is answered', async () => {
    await organiser.post(`${await createSignup(await app.createPerson(), task)}/approve`);

    expect((await organiser.get(APPROVALS_URL)).items).toEqual([]);
  });

  test.each([
    ['organiser', 0],
    ['coordinator', 1],
  ])('shows another %s %i of this organiser’s requests', async (role, expectedCount) => {
    await joinTask(await app.createPerson(), task);
    const viewer = await app.createPerson({ role });

    expect((await viewer.get(APPROVALS_URL)).items).toHaveLength(expectedCount);
  });

  test('pages through a task’s requests in the order in which they were made', async () => {
    const volunteers = await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => app.createPerson()));
    for (const volunteer of volunteers) await joinTask(volunteer, task);

    const firstPage = await organiser.get(APPROVALS_URL);
    const lastPage = await organiser.get(`${APPROVALS_URL}?cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...lastPage.items].map((entry) => entry.userId)).toEqual(
      volunteers.map(({ id }) => id),
    );
    expect(lastPage.nextCursor).toBeNull();
  });
});
