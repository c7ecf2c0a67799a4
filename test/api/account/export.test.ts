import { expect, test } from 'vitest';
import { createTask, HOME_TASK, ITEMS_TASK } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';
import { BUSY_PERSON, createBusyAccount } from './busy-account';

const app = useTestServer();

/** Their rows describe a concern about the person, or a coordinator's notes about someone else. */
const WITHHELD_TABLES = ['concernNotes', 'concernSubjects'];

test('the export holds the profile and the person’s own records', async () => {
  const { person } = await createBusyAccount(app);
  const { profile, records } = await person.get('/api/me/export');
  expect(profile).toMatchObject({
    contactPhone: '+447700900456',
    postcode: BUSY_PERSON.postcode,
    interests: ['quran'],
  });
  expect(records).toMatchObject({
    signups: [
      { title: HOME_TASK.title, status: 'finished' },
      { title: ITEMS_TASK.title, status: 'confirmed' },
    ],
    feedback: [{ rating: 4, text: BUSY_PERSON.feedbackText }],
    dates: [{ amount: 2 }],
    pledges: [{ name: 'Trays of börek', quantity: 2 }],
    tasks: [{ isOrganiser: true }, { isLead: true }],
    concerns: [{ text: 'The fire door was locked.' }],
    auditEntries: [{ kind: 'role_changed' }, { kind: 'dbs_changed' }],
    pushDevices: [{ channel: 'expo' }],
    notices: expect.arrayContaining([expect.objectContaining({ kind: 'role_set_organiser' })]),
  });
});

test('the export holds the contact that an organiser gave on a task', async () => {
  const organiser = await app.createPerson({ role: 'organiser' });
  await createTask(organiser, { ...HOME_TASK, organiserContactPrivate: '07700 900789' });
  const { records } = await organiser.get('/api/me/export');
  expect(records.tasks).toMatchObject([{ organiserContact: '07700 900789' }]);
});

test('the export holds nobody else’s data, no token and no concern about the person', async () => {
  const { person, partner, coordinator } = await createBusyAccount(app);
  const text = JSON.stringify(await person.get('/api/me/export'));
  const forbiddenValues = [
    ...[partner, coordinator].flatMap(({ id, displayName }) => [id, displayName]),
    ...[HOME_TASK.addressPrivate, HOME_TASK.recipientNamePrivate, HOME_TASK.areaPostcode],
    ...[BUSY_PERSON.pushToken, 'Partner feedback', 'An allegation'],
  ];
  expect(forbiddenValues.filter((value) => text.includes(value))).toEqual([]);
});

test('every table that refers to a person is exported or deliberately withheld', async () => {
  const { rows } = await app.services.pool.query(`
    select distinct conrelid::regclass::text as name from pg_constraint
    where confrelid = 'users'::regclass and conrelid <> confrelid`);
  const tableNames = rows.map(({ name }) => name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase()));
  const { records } = await (await app.createPerson()).get('/api/me/export');
  expect(tableNames.filter((name) => !(name in records)).sort()).toEqual(WITHHELD_TABLES);
});
