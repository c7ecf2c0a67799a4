import { beforeEach, expect, test } from 'vitest';
import { deliverMessages } from '../../support/outreach-fixtures';
import { atTime, createTask, getTaskHours, HOME_TASK, joinTask } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
const THURSDAY = '2027-06-10';
const DIGEST_AT = atTime('10:00', THURSDAY);
const NEXT_WEEK = getTaskHours('2027-06-19');

let organiser;
let subscriber;
beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
  subscriber = await app.createPerson({ alertPreference: 'digest', availability: { sat: ['morning'] } });
});

test('the digest counts the suitable tasks and gives the time of the first', async () => {
  await createTask(organiser, { startsAt: atTime('11:00') });
  await createTask(organiser);
  app.clock.setNow(DIGEST_AT);
  expect(await deliverMessages(app, subscriber)).toMatchObject([
    {
      body: expect.stringMatching(/next 7 days: 2\. The first is on Saturday 12 June, .10:00/),
      data: { path: '/' },
      unsubscribe: { pageUrl: expect.stringContaining('/unsubscribe?token=') },
    },
  ]);
});

test.each([
  ['needs a DBS check', HOME_TASK],
  ['is outside their free times', { endsAt: atTime('14:00') }],
  ['needs another language', { languages: ['ur'] }],
  ['is over a week away', NEXT_WEEK],
])('no digest is sent if the only task %s', async (_reason, fields) => {
  await createTask(organiser, fields);
  await app.advanceTo(DIGEST_AT);
  expect(await app.listNoticeKinds(subscriber)).toEqual([]);
});

test('no digest is sent if the only other task overlaps a signup', async () => {
  await joinTask(subscriber, await createTask(organiser));
  await createTask(organiser);
  await app.advanceTo(DIGEST_AT);
  expect(await app.listNoticeKinds(subscriber)).toEqual([]);
});

test.each(['alerts', 'none'])('the preference %s gets no digest', async (alertPreference) => {
  const person = await app.createPerson({ alertPreference });
  await createTask(organiser);
  await app.advanceTo(DIGEST_AT);
  expect(await app.listNoticeKinds(person)).toEqual([]);
});

test.each([
  ['12:00', '2027-06-09', 0],
  ['09:59', THURSDAY, 0],
  ['19:00', THURSDAY, 0],
  ['10:00', '2027-06-11', 1],
])('a first sweep at %s on %s sends %i digests', async (time, day, expectedCount) => {
  await createTask(organiser);
  await app.advanceTo(atTime(time, day));
  expect(await app.listNoticeKinds(subscriber)).toHaveLength(expectedCount);
});

test('concurrent and later sweeps in one week send one digest', async () => {
  await createTask(organiser);
  await Promise.all([app.advanceTo(DIGEST_AT), app.advanceTo(DIGEST_AT)]);
  await app.advanceTo(atTime('12:00', '2027-06-11'));
  expect(await app.listNoticeKinds(subscriber)).toEqual(['weekly_digest']);
});

test('the next week has its own digest', async () => {
  await createTask(organiser);
  await createTask(organiser, NEXT_WEEK);
  await app.advanceTo(DIGEST_AT);
  await app.advanceTo(atTime('10:00', '2027-06-17'));
  expect(await app.listNoticeKinds(subscriber)).toEqual(['weekly_digest', 'weekly_digest']);
});

test('a run larger than one sweep reaches each subscriber once', async () => {
  const { pool } = app.services;
  await createTask(organiser);
  await pool.query(`
    insert into users (
      contact_phone, locale, display_name, postcode, area_lat, area_lng, availability_mask, alert_preference, created_at
    )
    select 'phone' || index, locale, display_name, postcode, area_lat, area_lng, availability_mask, 'digest', created_at
    from users, generate_series(1, 520) as index where alert_preference = 'digest'`);

  await app.advanceTo(DIGEST_AT);
  await app.advanceTo(atTime('10:01', THURSDAY));

  const { rows } = await pool.query(
    'select count(*) as notices, count(distinct user_id) as users from notices',
  );
  expect(rows).toEqual([{ notices: 521, users: 521 }]);
});
