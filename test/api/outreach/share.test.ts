import { beforeEach, expect, test } from 'vitest';
import {
  CHILDREN_TASK,
  createTask,
  HOME_TASK,
  ITEMS_TASK,
  joinTask,
  pledgeFirstItem,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
const getShare = (person, task) => person.get(`/api/tasks/${task.id}/share`);
const getTaskUrl = (task) => `${app.services.settings.PUBLIC_URL}/tasks/${task.id}`;

let organiser;
beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
});

test('the message lists what is still needed, without the address', async () => {
  const task = await createTask(organiser, ITEMS_TASK);
  const volunteer = await app.createPerson();
  await joinTask(volunteer, task);
  await pledgeFirstItem(volunteer, task);

  expect((await getShare(volunteer, task)).messages.en.split('\n')).toEqual([
    'Baking for the bazaar',
    'Saturday 12 June, 10:00–12:00',
    'Area: City Centre',
    '',
    'Still needed:',
    '• 1 volunteer',
    '• 2 × Trays of börek',
    '',
    'Can you help, even just this once?',
    getTaskUrl(task),
  ]);
});

test('the message asks for nothing once every need is met', async () => {
  const task = await createTask(organiser, { ...ITEMS_TASK, capacity: 1 });
  await joinTask(organiser, task);
  await pledgeFirstItem(organiser, task, 3);
  expect((await getShare(organiser, task)).messages.en).not.toMatch(/needed|börek|help/);
});

test('each message uses its own translations, or else the original text', async () => {
  const task = await createTask(organiser, {
    ...ITEMS_TASK,
    titleTranslations: { tr: 'Kermes', ar: 'سوق خيري' },
    items: [{ name: 'Cakes', nameTranslations: { tr: 'Kek' }, quantityNeeded: 3 }],
  });
  const { messages } = await getShare(organiser, task);
  expect(messages.tr).toMatch(/^Kermes\n12 Haziran.*2 gönüllü.*3 × Kek/s);
  expect(messages.ar).toMatch(/^سوق خيري\n.*متطوعان.*Cakes/s);
});

test.each([HOME_TASK, CHILDREN_TASK])('a $category task shares only its link', async (fields) => {
  const task = await createTask(organiser, fields);
  expect(await getShare(organiser, task)).toMatchObject({
    hasDetails: false,
    messages: {
      en: `Can you help with a task in our community? Sign in to see the details.\n${getTaskUrl(task)}`,
    },
  });
});

test('a draft cannot be shared', async () => {
  const task = await createTask(organiser, { status: 'draft' });
  await expect(getShare(await app.createPerson(), task)).rejects.toMatchObject({ status: 404 });
});

test('a cancelled task cannot be shared', async () => {
  const task = await createTask(organiser);
  await organiser.post(`/api/tasks/${task.id}/cancel`);
  await expect(getShare(organiser, task)).rejects.toMatchObject({ code: 'task_not_active' });
});
