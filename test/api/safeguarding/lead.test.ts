import { beforeEach, describe, expect, test } from 'vitest';
import { handOverTask } from '../../support/roster-fixtures';
import { countNotices } from '../../support/safeguarding-fixtures';
import {
  atTime,
  CHILDREN_TASK,
  createSignup,
  createTask,
  readSignup,
  readTask,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let coordinator, organiser, successor, volunteer, task, signupUrl;

// The task runs from 10:00 to 12:00.
beforeEach(async () => {
  coordinator = await app.createPerson({ role: 'coordinator' });
  organiser = await app.createPerson({ role: 'organiser' });
  successor = await app.createPerson({ role: 'organiser' });
  volunteer = await app.createPerson();
  task = await createTask(organiser, CHILDREN_TASK);
  signupUrl = await createSignup(volunteer, task);
  await organiser.post(`${signupUrl}/approve`);
});

function acceptLead(person) {
  return person.post(`/api/tasks/${task.id}/lead`);
}

describe.each([
  ['is suspended', () => coordinator.patch(`/api/people/${organiser.id}`, { suspended: true })],
  ['is demoted', () => coordinator.patch(`/api/people/${organiser.id}`, { role: 'volunteer' })],
  ['deletes their account', () => organiser.delete('/api/me')],
  ['is replaced as organiser', () => handOverTask(coordinator, task, successor)],
])('when the lead %s', (_cause, removeLead) => {
  beforeEach(removeLead);

  test('the volunteers are told to wait', async () => {
    expect(await countNotices(app, volunteer, 'lead_awaited')).toBe(1);
  });

  test('the task is called off at its start', async () => {
    await app.advanceTo(atTime('10:00'));

    expect(await readTask(volunteer, task)).toMatchObject({
      status: 'cancelled',
      mySignup: { cancelReason: 'called_off' },
    });
  });
});

test('the coordinators are told when a task loses its lead', async () => {
  await organiser.delete('/api/me');

  expect(await countNotices(app, coordinator, 'lead_vacant')).toBe(1);
});

test('nobody is approved while there is no lead', async () => {
  const pendingUrl = await createSignup(await app.createPerson(), task);
  await handOverTask(coordinator, task, successor);

  await expect(successor.post(`${pendingUrl}/approve`)).rejects.toMatchObject({ code: 'lead_missing' });
});

test('the volunteers are told once when someone accepts the lead', async () => {
  await handOverTask(coordinator, task, successor);

  await acceptLead(successor);
  await acceptLead(successor);

  expect(await countNotices(app, volunteer, 'lead_accepted')).toBe(1);
});

describe('when the lead is lost after the start', () => {
  beforeEach(async () => {
    app.clock.setNow(atTime('10:10'));
    await handOverTask(coordinator, task, successor);
    await app.advanceTo(atTime('10:20'));
  });

  test('nobody can start', async () => {
    await expect(volunteer.post(`${signupUrl}/start`)).rejects.toMatchObject({ code: 'lead_missing' });
  });

  test('the volunteers can start once someone accepts the lead', async () => {
    await acceptLead(successor);

    expect(await volunteer.post(`${signupUrl}/start`)).toMatchObject({ myStatus: 'started' });
  });

  test('a start queued without a lead is accepted if it arrives after someone has accepted the lead', async () => {
    await acceptLead(successor);

    expect(await volunteer.post(`${signupUrl}/start`, { at: atTime('10:15') })).toMatchObject({
      myStatus: 'started',
    });
  });

  test('a start queued before the loss is accepted', async () => {
    expect(await volunteer.post(`${signupUrl}/start`, { at: atTime('10:00') })).toMatchObject({
      myStatus: 'started',
    });
  });
});

test('a volunteer who could not start for lack of a lead is not a no-show', async () => {
  const earlyVolunteer = await app.createPerson();
  const earlyUrl = await createSignup(earlyVolunteer, task);
  await organiser.post(`${earlyUrl}/approve`);
  app.clock.setNow(atTime('09:45'));
  await earlyVolunteer.post(`${earlyUrl}/start`);
  await handOverTask(coordinator, task, successor);

  await app.advanceTo(atTime('14:00'));

  expect(await readSignup(volunteer, task)).toMatchObject({ cancelReason: 'called_off' });
});

test('a task is not called off when its lead deletes their account after the end', async () => {
  app.clock.setNow(atTime('12:30'));
  await organiser.delete('/api/me');

  await app.advanceTo(atTime('14:00'));

  expect(await readTask(volunteer, task)).toMatchObject({ status: 'done' });
});

describe('a coordinator who leads another organiser’s task', () => {
  beforeEach(async () => {
    await handOverTask(coordinator, task, successor);
    await acceptLead(coordinator);
  });

  test('is told when it is cancelled', async () => {
    await successor.post(`/api/tasks/${task.id}/cancel`);

    expect(await countNotices(app, coordinator, 'task_cancelled')).toBe(1);
  });

  test('loses the lead when demoted to organiser', async () => {
    const otherCoordinator = await app.createPerson({ role: 'coordinator' });

    await otherCoordinator.patch(`/api/people/${coordinator.id}`, { role: 'organiser' });

    expect(await readTask(volunteer, task)).toMatchObject({ needsLead: true });
  });
});
