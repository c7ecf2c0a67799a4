import { createLogger } from '@volunteer/server/logger';
import { beforeEach, describe, expect, test } from 'vitest';
import { parseCalendar, parseEvents, toRelativeUrl } from '../../support/outreach-fixtures';
import {
  atTime,
  createSignup,
  createTask,
  editLatestTask,
  FLEXIBLE_TASK,
  HOME_TASK,
  ITEMS_TASK,
  joinTask,
  pledgeFirstItem,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const logLines = [];
const app = useTestServer({ logger: createLogger({ write: (line) => logLines.push(line) }) });

let organiser;
let volunteer;
let feedUrl;
beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
  volunteer = await app.createPerson({ dbs: {} });
  feedUrl = await createFeed();
});

const createFeed = async () => toRelativeUrl((await volunteer.put('/api/me/calendar-feed')).url);
const readFeed = () => app.signedOut.get(feedUrl);
const readEvents = async () => parseEvents(await readFeed());

describe('the feed', () => {
  test('holds the owner’s slot and nobody else’s', async () => {
    const task = await createTask(organiser, FLEXIBLE_TASK);
    await joinTask(volunteer, task, { slotStart: atTime('14:00'), slotEnd: atTime('15:00') });
    await joinTask(organiser, task, { slotStart: atTime('10:00'), slotEnd: atTime('11:00') });
    expect(await readEvents()).toMatchObject([
      {
        summary: 'Summer bazaar',
        location: 'City Centre',
        status: 'CONFIRMED',
        sequence: 0,
        startsAt: '2027-06-12T13:00:00.000Z',
        endsAt: '2027-06-12T14:00:00.000Z',
      },
    ]);
  });

  test('keeps the UID and raises SEQUENCE through an approval, a move and a cancellation', async () => {
    const task = await createTask(organiser, { needsApproval: true });
    const signupUrl = await createSignup(volunteer, task);
    const [{ uid, ...requested }] = await readEvents();
    expect(requested).toMatchObject({ sequence: 0, status: 'TENTATIVE' });

    await organiser.post(`${signupUrl}/approve`);
    expect(await readEvents()).toMatchObject([{ uid, sequence: 1, status: 'CONFIRMED' }]);

    await editLatestTask(organiser, task, { startsAt: atTime('09:00') });
    expect(await readEvents()).toMatchObject([{ uid, sequence: 2, startsAt: atTime('09:00') }]);

    await volunteer.post(`${signupUrl}/cancel`);
    expect(await readEvents()).toMatchObject([{ uid, sequence: 3, status: 'CANCELLED' }]);
  });

  test('marks a cancelled task in its summary', async () => {
    const task = await joinTask(volunteer, await createTask(organiser));
    await organiser.post(`/api/tasks/${task.id}/cancel`);
    expect(await readEvents()).toMatchObject([{ status: 'CANCELLED', summary: 'Cancelled: Clean the hall' }]);
  });

  test('is identical between reads while nothing changes', async () => {
    await joinTask(volunteer, await createTask(organiser));
    const firstText = await readFeed();
    app.clock.setNow(atTime('09:00'));
    expect(await readFeed()).toBe(firstText);
  });

  test('includes a task with only a pledge', async () => {
    await pledgeFirstItem(volunteer, await createTask(organiser, ITEMS_TASK));
    expect(await readEvents()).toMatchObject([{ summary: 'Things to bring: Baking for the bazaar' }]);
  });

  test('escapes and folds a long title in the owner’s language', async () => {
    const title = 'تنظيف القاعة الكبيرة; وترتيب الكراسي, والطاولات \\ بعد الإفطار 🧹 END:VEVENT';
    await volunteer.patch('/api/me', { locale: 'ar' });
    await joinTask(volunteer, await createTask(organiser, { titleTranslations: { ar: title } }));
    const text = await readFeed();
    expect(parseEvents(text)).toMatchObject([{ summary: title }]);
    expect(text.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  });

  test('omits a venue’s address', async () => {
    const { addressPrivate } = await joinTask(volunteer, await createTask(organiser));
    expect(JSON.stringify(parseCalendar(await readFeed()))).not.toContain(addressPrivate);
  });

  test('gives only the time of a home task', async () => {
    await joinTask(volunteer, await createTask(organiser, HOME_TASK));
    expect(await readEvents()).toMatchObject([{ summary: 'Volunteering', location: null }]);
    expect(JSON.stringify(parseCalendar(await readFeed()))).not.toMatch(
      /Example Road|Sample|07700 |Knock|LS6|Shopping/,
    );
  });

  test('has a component when there are no events', async () => {
    const components = parseCalendar(await readFeed()).getAllSubcomponents();
    expect(components.map((component) => component.name)).toEqual(['vtimezone']);
  });
});

describe('the feed’s link', () => {
  test('is unchanged by a repeated request', async () => {
    expect(await createFeed()).toBe(feedUrl);
  });

  test('stays revoked after a new one is created', async () => {
    await volunteer.delete('/api/me/calendar-feed');
    await createFeed();
    await expect(readFeed()).rejects.toMatchObject({ status: 404 });
  });

  test('is revoked by account deletion', async () => {
    await volunteer.delete('/api/me');
    await expect(readFeed()).rejects.toMatchObject({ status: 404 });
  });

  test('is logged without its token', async () => {
    await readFeed();
    expect(logLines.join()).toContain('/api/calendar/:token/tasks.ics');
    expect(logLines.join()).not.toContain(feedUrl.split('/').at(-2));
  });
});

describe('an event link', () => {
  const createEventLink = async (task) => (await volunteer.post(`/api/tasks/${task.id}/calendar-link`)).path;

  let task;
  let path;
  beforeEach(async () => {
    task = await joinTask(volunteer, await createTask(organiser));
    path = await createEventLink(task);
  });

  test('serves the same event as the feed', async () => {
    expect(parseEvents(await app.signedOut.get(path))).toEqual([(await readEvents())[0]]);
  });

  test('expires after 10 minutes', async () => {
    app.addClockMinutes(10);
    await expect(app.signedOut.get(path)).rejects.toMatchObject({ status: 404 });
  });

  test('is invalid for another user', async () => {
    await joinTask(organiser, task);
    await expect(app.signedOut.get(path.replace(volunteer.id, organiser.id))).rejects.toMatchObject({
      status: 404,
    });
  });

  test('serves nothing for a task that the user has not joined', async () => {
    const otherPath = await createEventLink(await createTask(organiser));
    await expect(app.signedOut.get(otherPath)).rejects.toMatchObject({ status: 404 });
  });
});
