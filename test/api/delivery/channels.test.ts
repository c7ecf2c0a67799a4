import { getDeliveryStatus } from '@volunteer/server/delivery/delivery-status';
import { createJobContext } from '@volunteer/server/services';
import { describe, expect, test } from 'vitest';
import { insertNotices, registerPhone } from '../../support/notice-fixtures';
import { atTime, createTask, getTaskHours, joinTask } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer({ environment: { SMS_DAILY_BUDGET: '1' } });

const PHONE_NUMBER = '+447700900123';
const PREVIOUS_DAY = '2027-06-11';
const BROWSER = {
  channel: 'web',
  address: 'https://web.push.apple.com/subscription-1',
  keys: { p256dh: 'B'.repeat(87), auth: 'A'.repeat(22) },
};

async function deliverNotices(instant = app.clock.getNow()) {
  await app.advanceTo(instant);
  return app.messages.map(({ channel }) => channel).sort();
}

describe('devices', () => {
  test('a notice goes to each of a person’s devices, and not by e-mail', async () => {
    const person = await app.createPerson();
    const secondSession = await app.createPerson({ contact: person.contact });
    await registerPhone(person);
    await secondSession.put('/api/me/push-device', BROWSER);
    await insertNotices(app, [person]);

    expect(await deliverNotices()).toEqual(['expo', 'web']);
  });

  test('registering twice gives one push', async () => {
    const person = await app.createPerson();
    await Promise.all([registerPhone(person), registerPhone(person)]);
    await insertNotices(app, [person]);

    expect(await deliverNotices()).toEqual(['expo']);
  });

  test('a new token replaces the session’s old one', async () => {
    const person = await app.createPerson();
    await registerPhone(person, 'old');
    await registerPhone(person, 'new');
    await insertNotices(app, [person]);

    await deliverNotices();

    expect(app.messages).toMatchObject([{ to: 'ExponentPushToken[new]' }]);
  });

  test('after permission is withdrawn, notices go by e-mail', async () => {
    const person = await app.createPerson();
    await registerPhone(person);
    await person.delete('/api/me/push-device');
    await insertNotices(app, [person]);

    expect(await deliverNotices()).toEqual(['email']);
  });

  test('after signing out, notices go by e-mail', async () => {
    const person = await app.createPerson();
    await registerPhone(person);
    await person.post('/api/auth/sign-out');
    await insertNotices(app, [person]);

    expect(await deliverNotices()).toEqual(['email']);
  });

  test('a phone that someone else signs in on stops getting its previous user’s notices', async () => {
    const [previousUser, currentUser] = [await app.createPerson(), await app.createPerson()];
    await registerPhone(previousUser, 'shared');
    await registerPhone(currentUser, 'shared');
    await insertNotices(app, [previousUser]);

    expect(await deliverNotices()).toEqual(['email']);
  });

  test('a subscription at an unknown push service is refused', async () => {
    const person = await app.createPerson();

    const result = person.put('/api/me/push-device', { ...BROWSER, address: 'https://other.test/1' });

    await expect(result).rejects.toMatchObject({ status: 400, code: 'push_service_unknown' });
  });
});

describe('someone with only a phone number', () => {
  async function setUpSignup(now) {
    app.clock.setNow(now);
    const organiser = await app.createPerson({ role: 'organiser' });
    const task = await createTask(organiser);
    await joinTask(await app.createPerson({ contact: PHONE_NUMBER }), task);
    return { organiser, task };
  }

  test.each([
    ['23 hours', atTime('11:00', PREVIOUS_DAY), ['sms']],
    ['25 hours', atTime('09:00', PREVIOUS_DAY), []],
  ])('is texted about a cancellation only within 24 hours: %s before', async (_name, now, expected) => {
    const { organiser, task } = await setUpSignup(now);

    await organiser.post(`/api/tasks/${task.id}/cancel`);

    expect(await deliverNotices()).toEqual(expected);
  });

  test('is texted when a task in the next 24 hours moves to next week', async () => {
    const { organiser, task } = await setUpSignup(atTime('11:00', PREVIOUS_DAY));

    await organiser.patch(`/api/tasks/${task.id}`, {
      version: task.version,
      ...getTaskHours('2027-06-19'),
    });

    expect(await deliverNotices()).toEqual(['sms']);
  });

  test('is texted a home-visit alert', async () => {
    await insertNotices(app, [await app.createPerson({ contact: PHONE_NUMBER })], { kind: 'visit_overdue' });

    expect(await deliverNotices(atTime('12:30'))).toEqual(['sms']);
  });

  test('is texted a home-visit alert even once sign-in codes have used the daily budget', async () => {
    await app.signedOut.post('/api/auth/code', { contact: '+447400123456', locale: 'en' });
    await insertNotices(app, [await app.createPerson({ contact: PHONE_NUMBER })], { kind: 'visit_overdue' });

    await deliverNotices(atTime('12:30'));

    expect(app.messages.at(-1)).toMatchObject({ channel: 'sms', to: PHONE_NUMBER });
  });

  test('is not texted a reminder', async () => {
    await setUpSignup(atTime('07:00'));

    expect(await deliverNotices(atTime('08:00'))).toEqual([]);
  });

  test('is not texted once sign-in codes have used the daily budget', async () => {
    const { organiser, task } = await setUpSignup(atTime('07:00'));
    await app.signedOut.post('/api/auth/code', { contact: '+447400123456', locale: 'en' });
    await organiser.post(`/api/tasks/${task.id}/cancel`);

    await deliverNotices();

    expect(app.messages.map(({ to }) => to)).toEqual(['+447400123456']);
    const { failures } = await getDeliveryStatus(createJobContext(app.services));
    expect(failures).toMatchObject([{ channel: 'sms', reason: 'SMS_DAILY_BUDGET exhausted', count: 1 }]);
  });
});

describe('quiet hours', () => {
  test.each([
    ['21:59', false],
    ['22:00', true],
    ['06:59', true],
    ['07:00', false],
  ])('at %s London time, silent is %s', async (time, silent) => {
    await insertNotices(app, [await app.createPerson()]);

    await app.advanceTo(atTime(time, '2027-06-08'));

    expect(app.messages).toMatchObject([{ silent }]);
  });

  test('a notice about a slot within 12 hours is audible', async () => {
    await insertNotices(app, [await app.createPerson()]);

    await app.advanceTo(atTime('23:00', PREVIOUS_DAY));

    expect(app.messages).toMatchObject([{ silent: false }]);
  });

  test('a home-visit alert is audible after its slot has ended', async () => {
    await insertNotices(app, [await app.createPerson()], { kind: 'visit_escalated' });

    await app.advanceTo(atTime('23:00'));

    expect(app.messages).toMatchObject([{ silent: false }]);
  });
});
