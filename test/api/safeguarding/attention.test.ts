import { beforeEach, describe, expect, test } from 'vitest';
import { createVisit, listAttentionIds } from '../../support/safeguarding-fixtures';
import { atTime, createTask, joinTask } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let coordinator;

beforeEach(async () => {
  coordinator = await app.createPerson({ role: 'coordinator' });
});

async function listPendingSetupSteps() {
  return (await coordinator.get('/api/attention')).pendingSetupSteps;
}

test.each([
  [
    'community',
    () =>
      coordinator.put('/api/community', {
        name: 'Leeds Helpers',
        contactEmail: 'hello@example.org',
        contactPhone: '',
      }),
  ],
  ['people', () => app.createPerson()],
  ['task', () => createTask(coordinator)],
])('the setup step "%s" is pending until it is done', async (step, completeStep) => {
  expect(await listPendingSetupSteps()).toContain(step);

  await completeStep();

  expect(await listPendingSetupSteps()).not.toContain(step);
});

test('a stalled sweep needs attention', async () => {
  await app.advanceTo(atTime('10:00'));
  expect(await coordinator.get('/api/attention')).toMatchObject({ isSweepStalled: false });

  app.clock.setNow(atTime('10:06'));

  expect(await coordinator.get('/api/attention')).toMatchObject({ isSweepStalled: true });
});

test('the notice of a DBS request opens the section that names the volunteer', async () => {
  const volunteer = await app.createPerson();
  await volunteer.put('/api/me/dbs-request');

  const [notice] = (await coordinator.get('/api/me/notices')).items;

  expect(notice.path).toBe('/coordinate/attention/dbs_requests');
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
    expect(await listPendingSetupSteps()).toContain('contacts');

    await saveContact();

    expect(await listPendingSetupSteps()).not.toContain('contacts');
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
