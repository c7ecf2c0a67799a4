import { addMinutes, DAY } from '@volunteer/core/time/instant';
import { startWorker } from '@volunteer/server/delivery/worker';
import { describe, expect, test, vi } from 'vitest';
import { addContact, signInWithCode } from '../../support/code-fixtures';
import { insertNotices } from '../../support/notice-fixtures';
import { completeTask } from '../../support/safeguarding-fixtures';
import { createTask, ITEMS_TASK, pledgeFirstItem, readTask } from '../../support/task-fixtures';
import { INITIAL_NOW } from '../../support/test-server';
import { useTestServer } from '../../support/use-test-server';
import { BUSY_PERSON, createBusyAccount } from './busy-account';

const app = useTestServer();

/** Lists every table, in any schema, that has a row containing `text`. */
async function findTablesContaining(text) {
  const { pool } = app.services;
  const { rows: tables } = await pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const searches = tables.map(
    ({ name }) => `select '${name}' as name from ${name} as entry where entry::text ilike $1`,
  );
  const { rows } = await pool.query(searches.join(' union '), [`%${text}%`]);
  return rows.map((row) => row.name).sort();
}

async function queueDeliveryJob(person) {
  const [noticeId] = await insertNotices(app, [person]);
  const worker = await startWorker(app.services);
  const jobQuery = "select from pgboss.job where data ->> 'noticeId' = $1";
  await vi.waitUntil(async () => (await app.services.pool.query(jobQuery, [noticeId])).rowCount, 20_000);
  await worker.stop();
}

describe('deleting a busy account', () => {
  test('leaves only the name, and only in safeguarding records', async () => {
    const { person } = await createBusyAccount(app);
    await queueDeliveryJob(person);
    const { contact, phone, postcode, pushToken, feedbackText, displayName } = BUSY_PERSON;
    const erasedValues = [
      person.id,
      contact,
      'zeynep.new@',
      phone,
      '+447700900456',
      postcode,
      pushToken,
      feedbackText,
    ];
    for (const value of erasedValues) expect(await findTablesContaining(value), value).not.toEqual([]);

    await person.delete('/api/me');

    for (const value of erasedValues) expect(await findTablesContaining(value), value).toEqual([]);
    expect(await findTablesContaining(displayName)).toEqual([
      'public.audit_entries',
      'public.concern_subjects',
      'public.concerns',
    ]);
  });

  test('frees places and pledges, and tells the organiser', async () => {
    const { person, coordinator, joinedTask } = await createBusyAccount(app);
    await person.delete('/api/me');
    expect(await readTask(coordinator, joinedTask)).toMatchObject({
      placesLeft: 2,
      items: [{ quantityPledged: 0 }],
    });
    expect(await app.listNoticeKinds(coordinator)).toContain('vacancy');
  });

  test('passes tasks to a coordinator, without a lead', async () => {
    const { person, coordinator, ledTask } = await createBusyAccount(app);
    await person.delete('/api/me');
    expect(await readTask(coordinator, ledTask)).toMatchObject({
      organiser: { displayName: coordinator.displayName },
      needsLead: true,
    });
  });

  test('keeps the totals', async () => {
    const { person, coordinator } = await createBusyAccount(app);
    await person.delete('/api/me');
    const report = await coordinator.get('/api/report?firstDay=2027-06-01&lastDay=2027-06-30');
    expect(report.totals).toMatchObject({ personCount: 2, minutesWorked: 180 });
    expect(await app.db.selectFrom('dateAwards').select('amount').execute()).toEqual([
      { amount: 2 },
      { amount: 2 },
    ]);
  });
});

test('deletion keeps other people’s feedback text', async () => {
  const [person, otherPerson] = [await app.createPerson(), await app.createPerson()];
  const task = await createTask(await app.createPerson({ role: 'organiser' }));
  await otherPerson.post(`${await completeTask(app, otherPerson, task)}/feedback`, {
    rating: 5,
    text: 'Well run.',
  });
  await person.delete('/api/me');
  expect(await app.db.selectFrom('feedback').select('text').execute()).toEqual([{ text: 'Well run.' }]);
});

test('deletion tells the organiser of a withdrawn pledge', async () => {
  const [person, organiser] = [await app.createPerson(), await app.createPerson({ role: 'organiser' })];
  await pledgeFirstItem(person, await createTask(organiser, ITEMS_TASK));
  await person.delete('/api/me');
  expect(await app.listNoticeKinds(organiser)).toEqual(['pledge_reduced']);
});

test('deletion tells the coordinator who inherits the tasks', async () => {
  const coordinator = await app.createPerson({ role: 'coordinator' });
  const organiser = await app.createPerson({ role: 'organiser' });
  await createTask(organiser);
  await organiser.delete('/api/me');
  expect(await app.listNoticeKinds(coordinator)).toEqual(['tasks_inherited']);
});

test('deletion cancels the tasks that no coordinator can inherit', async () => {
  const [volunteer, organiser] = [await app.createPerson(), await app.createPerson({ role: 'organiser' })];
  const task = await createTask(organiser);
  await organiser.delete('/api/me');
  expect(await readTask(volunteer, task)).toMatchObject({ status: 'cancelled' });
});

test('deletion signs out every device', async () => {
  const laptop = await app.createPerson();
  const phone = await app.createPerson({ contact: laptop.contact });
  await laptop.delete('/api/me');
  await expect(phone.get('/api/me')).rejects.toMatchObject({ status: 401 });
});

test('the same contact then starts an empty profile, and nobody is told', async () => {
  const [person, coordinator] = [await app.createPerson(), await app.createPerson({ role: 'coordinator' })];
  await person.delete('/api/me');
  expect((await signInWithCode(app, person.contact)).user).toMatchObject({
    displayName: null,
    postcode: null,
  });
  expect(await app.listNoticeKinds(coordinator)).toEqual([]);
});

describe('the last coordinator', () => {
  test('must name a successor', async () => {
    const [coordinator, successor] = [
      await app.createPerson({ role: 'coordinator' }),
      await app.createPerson(),
    ];
    await expect(coordinator.delete('/api/me')).rejects.toMatchObject({ code: 'successor_required' });
    await coordinator.delete('/api/me', { successorId: successor.id });
    expect((await successor.get('/api/me')).role).toBe('coordinator');
  });

  test('cannot name themselves or a suspended person', async () => {
    const [coordinator, suspended] = [
      await app.createPerson({ role: 'coordinator' }),
      await app.createPerson(),
    ];
    await coordinator.patch(`/api/people/${suspended.id}`, { suspended: true });
    for (const { id } of [coordinator, suspended]) {
      await expect(coordinator.delete('/api/me', { successorId: id })).rejects.toMatchObject({
        code: 'successor_unavailable',
      });
    }
  });

  test('cannot name someone with an incomplete profile', async () => {
    const coordinator = await app.createPerson({ role: 'coordinator' });
    const { user } = await signInWithCode(app, 'amina@example.org');
    await expect(coordinator.delete('/api/me', { successorId: user.id })).rejects.toMatchObject({
      code: 'successor_unavailable',
    });
  });

  test('needs no successor when nobody else is left', async () => {
    await (await app.createPerson({ role: 'coordinator' })).delete('/api/me');
    expect(await app.db.selectFrom('users').select('id').execute()).toEqual([]);
  });

  test('remains when two coordinators delete their accounts at once', async () => {
    const coordinators = [
      await app.createPerson({ role: 'coordinator' }),
      await app.createPerson({ role: 'coordinator' }),
    ];
    await app.createPerson();
    const replies = await Promise.all(coordinators.map((person) => person.request('DELETE', '/api/me')));
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
  });
});

describe('after a suspended account is deleted', () => {
  const CONTACT = 'suspended@example.org';

  async function deleteSuspendedAccount() {
    const coordinator = await app.createPerson({ role: 'coordinator' });
    const person = await app.createPerson({ contact: CONTACT });
    await coordinator.patch(`/api/people/${person.id}`, { suspended: true });
    await person.delete('/api/me');
    return coordinator;
  }

  test('its contact is kept only as a hash', async () => {
    await deleteSuspendedAccount();
    expect(await findTablesContaining(CONTACT)).toEqual([]);
  });

  test('its contact starts an empty profile, and the coordinators are told once', async () => {
    const coordinator = await deleteSuspendedAccount();
    await signInWithCode(app, CONTACT);
    expect((await signInWithCode(app, CONTACT)).user).toMatchObject({ suspended: false, displayName: null });
    expect(await app.listNoticeKinds(coordinator)).toEqual(['suspended_contact_returned']);
  });

  test('the coordinators are told if its contact is added to another account', async () => {
    const coordinator = await deleteSuspendedAccount();
    await addContact(app, await app.createPerson(), CONTACT);
    expect(await app.listNoticeKinds(coordinator)).toEqual(['suspended_contact_returned']);
  });

  test.each([
    [364, ['suspended_contact_returned']],
    [365, []],
  ])('a return %i days later creates the notices %j', async (dayCount, expectedKinds) => {
    const coordinator = await deleteSuspendedAccount();
    await app.advanceTo(addMinutes(INITIAL_NOW, dayCount * DAY));
    await signInWithCode(app, CONTACT);
    expect(await app.listNoticeKinds(coordinator)).toEqual(expectedKinds);
  });
});
