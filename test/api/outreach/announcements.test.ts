import { beforeEach, expect, test } from 'vitest';
import { deliverMessages } from '../../support/outreach-fixtures';
import {
  atTime,
  createSignup,
  createTask,
  HOME_TASK,
  ITEMS_TASK,
  joinTask,
  pledgeFirstItem,
  readTask,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
const TEXT = 'Please use the side door.';

let organiser;
let volunteer;
let task;
beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
  volunteer = await app.createPerson();
  task = await createTask(organiser, ITEMS_TASK);
});

function sendAnnouncement(text = TEXT, sender = organiser) {
  return sender.post(`/api/tasks/${task.id}/announcements`, { text });
}

async function sendDailyMaximum(day) {
  app.clock.setNow(atTime('09:00', day));
  for (let index = 0; index < 5; index += 1) await sendAnnouncement(`Update ${index}`);
}

test('each volunteer and pledger is notified once', async () => {
  const pledger = await app.createPerson();
  await joinTask(volunteer, task);
  for (const person of [volunteer, pledger]) await pledgeFirstItem(person, task);

  expect(await sendAnnouncement()).toMatchObject({ recipientCount: 2 });
  for (const person of [volunteer, pledger])
    expect(await app.listNoticeKinds(person)).toEqual(['announcement']);
});

test('someone who cancelled neither receives nor reads it', async () => {
  await volunteer.post(`${await createSignup(volunteer, task)}/cancel`);
  await sendAnnouncement();
  expect(await app.listNoticeKinds(volunteer)).toEqual([]);
  expect((await readTask(volunteer, task)).announcements).toEqual([]);
});

test('the text is on the task and not in the delivered message', async () => {
  await joinTask(volunteer, task);
  await sendAnnouncement();
  const [message] = await deliverMessages(app, volunteer);
  expect(JSON.stringify(message)).not.toMatch(/side door|bazaar/);
  expect((await readTask(volunteer, task)).announcements).toMatchObject([{ text: TEXT }]);
});

test('a retry creates no duplicate', async () => {
  await joinTask(volunteer, task);
  await Promise.all([sendAnnouncement(), sendAnnouncement()]);
  expect((await readTask(volunteer, task)).announcements).toHaveLength(1);
  expect(await app.listNoticeKinds(volunteer)).toEqual(['announcement']);
});

test('a sixth announcement in 24 hours is rejected', async () => {
  await sendDailyMaximum('2027-06-07');
  await expect(sendAnnouncement()).rejects.toMatchObject({ code: 'announcement_daily_limit' });
});

test('a twenty-first announcement on one task is rejected', async () => {
  for (const day of ['2027-06-07', '2027-06-08', '2027-06-09', '2027-06-10']) await sendDailyMaximum(day);
  app.clock.setNow(atTime('09:00'));
  await expect(sendAnnouncement()).rejects.toMatchObject({ code: 'announcement_task_limit' });
});

test.each(['Ring 07700 900123 first', 'It is at ls6 2ab'])('a home task rejects "%s"', async (text) => {
  task = await createTask(organiser, HOME_TASK);
  await expect(sendAnnouncement(text)).rejects.toMatchObject({ status: 400, field: 'text' });
});

test.each([
  ['blank', '  '],
  ['over 500 characters', 'a'.repeat(501)],
])('text that is %s is rejected', async (_name, text) => {
  await expect(sendAnnouncement(text)).rejects.toMatchObject({ status: 400, field: 'text' });
});

test('another organiser cannot announce', async () => {
  const otherOrganiser = await app.createPerson({ role: 'organiser' });
  await expect(sendAnnouncement(TEXT, otherOrganiser)).rejects.toMatchObject({ status: 403 });
});
