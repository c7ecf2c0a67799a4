import { beforeEach, describe, expect, test } from 'vitest';
import { createVisit, listAttentionIds } from '../../support/safeguarding-fixtures';
import { atTime, createTask, joinTask } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let coordinator;

beforeEach(async () => {
  coordinator = await app.createPerson({ role: 'coordinator' });
});

test('a pair needs attention once it is incomplete', async () => {
  const { task, second } = await createVisit(app, coordinator);
  expect(await listAttentionIds(coordinator, 'incomplete_pairs')).toEqual([]);

  await second.post(`${second.signupUrl}/cancel`);

  expect(await listAttentionIds(coordinator, 'incomplete_pairs')).toEqual([task.id]);
});

test('a no-show needs attention for 14 days', async () => {
  const volunteer = await app.createPerson();
  await joinTask(volunteer, await createTask(coordinator));

  await app.advanceTo(atTime('11:59', '2027-06-26'));
  expect(await listAttentionIds(coordinator, 'no_shows')).toEqual([volunteer.id]);

  await app.advanceTo(atTime('12:00', '2027-06-26'));
  expect(await listAttentionIds(coordinator, 'no_shows')).toEqual([]);
});

describe('safeguarding contacts', () => {
  const CONTACT = { name: 'Ruth Adler', title: 'Trustee', phone: '0113 496 0000', email: '' };
  const saveContact = (fields = {}) =>
    coordinator.put('/api/safeguarding/contacts', { contacts: [{ ...CONTACT, ...fields }] });

  test('need attention until one is named', async () => {
    expect(await coordinator.get('/api/attention')).toMatchObject({ hasContacts: false });

    await saveContact();

    expect(await coordinator.get('/api/attention')).toMatchObject({ hasContacts: true });
  });

  test('can be read by a suspended person', async () => {
    const volunteer = await app.createPerson();
    await coordinator.patch(`/api/people/${volunteer.id}`, { suspended: true });
    await saveContact();

    expect(await volunteer.get('/api/safeguarding/contacts')).toMatchObject({ contacts: [CONTACT] });
  });

  test('store Arabic-Indic digits as a number that can be dialled', async () => {
    expect(await saveContact({ phone: '٠١١٣ ٤٩٦ ٠٠٠٠' })).toMatchObject({
      contacts: [{ phone: '0113 496 0000' }],
    });
  });

  test('must each have a phone number or an e-mail address', async () => {
    await expect(saveContact({ phone: '' })).rejects.toMatchObject({
      code: 'contact_unreachable',
      field: 'contacts.0.phone',
    });
  });
});
