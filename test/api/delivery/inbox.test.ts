import { expect, test } from 'vitest';
import { insertNotices } from '../../support/notice-fixtures';
import { createSignup, createTask } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();

async function setUpApproval(volunteerFields = {}) {
  const organiser = await app.createPerson({ role: 'organiser' });
  const volunteer = await app.createPerson(volunteerFields);
  const task = await createTask(organiser, { needsApproval: true });
  await organiser.post(`${await createSignup(volunteer, task)}/approve`);
  return { organiser, volunteer, task };
}

test('the inbox lists one’s own notices with their task', async () => {
  const { volunteer, task } = await setUpApproval();

  expect((await volunteer.get('/api/me/notices')).items).toMatchObject([
    {
      kind: 'signup_approved',
      title: 'You are confirmed',
      body: expect.stringContaining('10:00–12:00'),
      taskId: task.id,
      taskTitle: 'Clean the hall',
      path: `/tasks/${task.id}`,
      readAt: null,
    },
  ]);
});

test('a request opens the organiser’s screen for the task', async () => {
  const { organiser, task } = await setUpApproval();

  const { items } = await organiser.get('/api/me/notices');

  expect(items).toMatchObject([{ kind: 'signup_requested', path: `/organise/${task.id}` }]);
});

test('a notice is in the reader’s language, not the sender’s', async () => {
  const { volunteer } = await setUpApproval({ locale: 'tr' });

  const { items } = await volunteer.get('/api/me/notices');

  expect(items[0].body).toContain('12 Haziran Cumartesi');
});

test('a suspended person can read the inbox, without links to tasks', async () => {
  const { volunteer } = await setUpApproval();
  await app.db.updateTable('users').set({ suspended: true }).where('id', '=', volunteer.id).execute();

  const { items } = await volunteer.get('/api/me/notices');

  expect(items).toMatchObject([{ kind: 'signup_approved', path: null }]);
});

test('pages run from newest to oldest without gaps or repeats', async () => {
  const person = await app.createPerson();
  const noticeIds = await insertNotices(app, Array(25).fill(person));

  const firstPage = await person.get('/api/me/notices');
  const secondPage = await person.get(`/api/me/notices?cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(noticeIds.toReversed());
  expect(secondPage.nextCursor).toBeNull();
});

test('marking notices read leaves later ones unread', async () => {
  const person = await app.createPerson();
  const noticeIds = await insertNotices(app, [person, person, person]);

  await person.post('/api/me/notices/read', { throughId: noticeIds[1] });

  expect(await person.get('/api/me/notices/unread')).toEqual({ unreadCount: 1 });
});

test('marking notices read leaves other people’s unread', async () => {
  const [person, otherPerson] = [await app.createPerson(), await app.createPerson()];
  await insertNotices(app, [otherPerson, person]);

  expect(await person.post('/api/me/notices/read')).toEqual({ unreadCount: 0 });
  expect(await otherPerson.get('/api/me/notices/unread')).toEqual({ unreadCount: 1 });
});
