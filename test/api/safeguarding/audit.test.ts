import { beforeEach, describe, expect, test } from 'vitest';
import { createVisit } from '../../support/safeguarding-fixtures';
import { atTime, createTask, HOME_TASK, readTask } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let coordinator, organiser, task, first, second;

beforeEach(async () => {
  coordinator = await app.createPerson({ role: 'coordinator', displayName: 'Zehra' });
  organiser = await app.createPerson({ role: 'organiser', displayName: 'Omar' });
  ({ task, first, second } = await createVisit(app, organiser));
});

async function listEntries(query) {
  return (await coordinator.get(`/api/audit?${new URLSearchParams(query)}`)).items;
}

function searchDisclosures(postcode = 'ls62ab') {
  return coordinator.post('/api/audit/disclosures', { postcode });
}

describe('the audit log', () => {
  test('records changes to a person, newest first', async () => {
    await coordinator.patch(`/api/people/${first.id}`, { role: 'organiser' });
    await coordinator.put(`/api/people/${first.id}/dbs`, { verified: false });
    await coordinator.patch(`/api/people/${first.id}`, { suspended: true });
    await coordinator.patch(`/api/people/${first.id}`, { suspended: false });

    expect(await listEntries({ topic: 'people', personId: first.id })).toMatchObject([
      { kind: 'restored', actorName: 'Zehra', subjectName: first.displayName },
      { kind: 'suspended' },
      { kind: 'dbs_changed', details: { verified: false } },
      { kind: 'role_changed', details: { previousRole: 'volunteer', role: 'organiser' } },
    ]);
  });

  test('records who cleared an alert and who corrected attendance', async () => {
    await app.advanceTo(atTime('10:30'));
    await organiser.post(`/api/tasks/${task.id}/visit-alerts/clear`);
    await organiser.put(`${first.signupUrl}/attendance`, { startedAt: atTime('10:00'), finishedAt: null });

    expect(await listEntries({ topic: 'attendance', taskId: task.id })).toMatchObject([
      { kind: 'attendance_corrected', actorName: 'Omar', details: { startedAt: atTime('10:00') } },
      { kind: 'visit_alert_cleared', actorName: 'Omar' },
    ]);
  });

  test.each([
    'update audit_entries set actor_id = null',
    'delete from audit_entries',
    'truncate audit_entries',
  ])('survives %j', async (statement) => {
    await expect(app.services.pool.query(statement)).rejects.toThrow('append-only');
  });
});

describe('the search for who has seen an address', () => {
  test('lists each viewer once, and whether they saw the phone number', async () => {
    app.clock.setNow(atTime('09:00'));
    await readTask(second, task);

    expect((await searchDisclosures()).viewers).toMatchObject([
      { name: second.displayName, sawPhone: true, lastShownAt: atTime('09:00') },
      { name: first.displayName, sawPhone: false },
      { name: 'Omar', sawPhone: true },
    ]);
  });

  test('omits other homes in the same sector', async () => {
    await createTask(coordinator, { ...HOME_TASK, areaPostcode: 'LS6 2AD' });

    const { visits, viewers } = await searchDisclosures();

    expect(visits).toMatchObject([{ id: task.id }]);
    expect(viewers.map(({ name }) => name)).not.toContain('Zehra');
  });

  test('still names a viewer who has deleted their account', async () => {
    await first.delete('/api/me');

    expect((await searchDisclosures()).viewers).toContainEqual(
      expect.objectContaining({ id: null, name: first.displayName }),
    );
  });

  test('leads to a visit’s entries after its address has been erased', async () => {
    await app.advanceTo(atTime('12:00', '2027-07-20'));

    const { sector, visits } = await searchDisclosures();
    const erasedVisits = await coordinator.get(`/api/audit/erased-visits?${new URLSearchParams({ sector })}`);

    expect(visits).toEqual([]);
    expect(erasedVisits.items).toMatchObject([{ id: task.id }]);
    expect(await listEntries({ topic: 'disclosures', taskId: task.id })).toHaveLength(4);
  });
});

test('a home is still found after its task is moved to another postcode', async () => {
  await organiser.patch(`/api/tasks/${task.id}`, { version: task.version, areaPostcode: 'LS7 3PD' });

  expect((await searchDisclosures()).visits).toMatchObject([{ id: task.id }]);
});
