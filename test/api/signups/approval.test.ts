import { beforeEach, expect, test } from 'vitest';
import {
  atTime,
  CHILDREN_TASK,
  createSignup,
  createTask,
  getTaskHours,
  joinTask,
  readSignup,
  readTask,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let organiser, volunteer, task, signupUrl;

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser', displayName: 'Aisha' });
  volunteer = await app.createPerson();
  task = await createTask(organiser, { ...CHILDREN_TASK, capacity: 1 });
  signupUrl = await createSignup(volunteer, task);
});

function createChildrenTaskOn(day) {
  return createTask(organiser, {
    ...CHILDREN_TASK,
    ...getTaskHours(day, '10:00', '11:00'),
  });
}

async function confirmThreeOtherDays() {
  for (const day of ['2027-06-14', '2027-06-21', '2027-06-28']) {
    await organiser.post(`${await createSignup(volunteer, await createChildrenTaskOn(day))}/approve`);
  }
}

test('a children’s task names its lead', () => {
  expect(task).toMatchObject({ children: true, needsApproval: true, leadName: 'Aisha' });
});

test('a pending request occupies no capacity', async () => {
  expect(await readTask(volunteer, task)).toMatchObject({ mySignup: { status: 'pending' }, placesLeft: 1 });
});

test('a request notifies the organiser', async () => {
  expect(await app.listNoticeKinds(organiser)).toEqual(['signup_requested']);
});

test('approving twice confirms and notifies once', async () => {
  await organiser.post(`${signupUrl}/approve`);
  await organiser.post(`${signupUrl}/approve`);

  expect(await readTask(volunteer, task)).toMatchObject({
    mySignup: { status: 'confirmed' },
    status: 'full',
  });
  expect(await app.listNoticeKinds(volunteer)).toEqual(['signup_approved']);
});

test('nobody approves their own request', async () => {
  const ownSignupUrl = await createSignup(organiser, task);

  await expect(organiser.post(`${ownSignupUrl}/approve`)).rejects.toMatchObject({ code: 'self_approval' });
});

test.each(['decline', 'remove'])('a volunteer cannot rejoin after the organiser’s %s', async (action) => {
  await organiser.post(`${signupUrl}/${action}`);

  await expect(joinTask(volunteer, task)).rejects.toMatchObject({ code: 'rejoin_not_allowed' });
});

test.each([
  ['decline', 'signup_declined'],
  ['remove', 'signup_removed'],
])('the organiser’s %s sends the volunteer %s', async (action, kind) => {
  await organiser.post(`${signupUrl}/${action}`);

  expect(await app.listNoticeKinds(volunteer)).toEqual([kind]);
});

test('an approved request cannot be declined', async () => {
  await organiser.post(`${signupUrl}/approve`);

  await expect(organiser.post(`${signupUrl}/decline`)).rejects.toMatchObject({ code: 'signup_not_pending' });
});

test('a finished signup cannot be removed', async () => {
  await organiser.post(`${signupUrl}/approve`);
  app.clock.setNow(task.endsAt);
  await organiser.put(`${signupUrl}/attendance`, { startedAt: task.startsAt, finishedAt: task.endsAt });

  await expect(organiser.post(`${signupUrl}/remove`)).rejects.toMatchObject({
    code: 'signup_not_cancellable',
  });
});

test('a request cannot be approved from its start, even before the sweep', async () => {
  app.clock.setNow(task.startsAt);

  await expect(organiser.post(`${signupUrl}/approve`)).rejects.toMatchObject({ code: 'signup_not_pending' });
});

test('a withdrawn request cannot be approved', async () => {
  await volunteer.post(`${signupUrl}/cancel`);

  await expect(organiser.post(`${signupUrl}/approve`)).rejects.toMatchObject({ code: 'signup_not_pending' });
});

test('a request lapses at its start', async () => {
  await app.advanceTo(atTime('10:00'));

  expect(await readSignup(volunteer, task)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'lapsed',
  });
  expect(await app.listNoticeKinds(volunteer)).toEqual(['signup_lapsed']);
});

test('a fourth day with children is rejected at signup, with the reason', async () => {
  await confirmThreeOtherDays();

  await expect(joinTask(volunteer, await createChildrenTaskOn('2027-06-30'))).rejects.toMatchObject({
    code: 'dbs_required_regular',
  });
});

test('approving a fourth day gives the reason to a coordinator but not to the organiser', async () => {
  await confirmThreeOtherDays();
  const coordinator = await app.createPerson({ role: 'coordinator' });

  await expect(organiser.post(`${signupUrl}/approve`)).rejects.toMatchObject({ code: 'not_eligible' });
  await expect(coordinator.post(`${signupUrl}/approve`)).rejects.toMatchObject({
    code: 'dbs_required_regular',
  });
});
