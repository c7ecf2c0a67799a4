import { beforeEach, describe, expect, test } from 'vitest';
import {
  atTime,
  createSignup,
  createTask,
  editLatestTask,
  joinTask,
  readTask,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
const joinWaitlist = (person, { id }) => person.put(`/api/tasks/${id}/waitlist`);

let organiser;
let occupant;
let volunteer;
let task;
let signupUrl;
beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
  occupant = await app.createPerson({ dbs: {} });
  volunteer = await app.createPerson();
  task = await createTask(organiser, { capacity: 1 });
  signupUrl = await createSignup(occupant, task);
});

describe('a waitlisted volunteer', () => {
  beforeEach(async () => {
    await joinWaitlist(volunteer, task);
  });

  test('is notified immediately of a cancellation', async () => {
    await occupant.post(`${signupUrl}/cancel`);
    expect(await app.listNoticeKinds(volunteer)).toEqual(['place_opened']);
  });

  test('is notified immediately of a capacity increase', async () => {
    await editLatestTask(organiser, task, { capacity: 2 });
    expect(await app.listNoticeKinds(volunteer)).toEqual(['place_opened']);
  });

  test('is notified by the sweep of a vacancy with another cause', async () => {
    await app.db.updateTable('signups').set({ status: 'no_show' }).execute();
    await app.runDueWork();
    expect(await app.listNoticeKinds(volunteer)).toEqual(['place_opened']);
  });

  test('is never booked automatically', async () => {
    await occupant.post(`${signupUrl}/cancel`);
    await app.runDueWork();
    expect(await readTask(volunteer, task)).toMatchObject({ mySignup: null, placesLeft: 1 });
  });

  test('is notified once each time the task reopens', async () => {
    await occupant.post(`${signupUrl}/cancel`);
    await app.runDueWork();
    await occupant.post(`${await createSignup(occupant, task)}/cancel`);
    await app.runDueWork();
    expect(await app.listNoticeKinds(volunteer)).toEqual(['place_opened', 'place_opened']);
  });

  test('is not notified after leaving the waitlist', async () => {
    await volunteer.delete(`/api/tasks/${task.id}/waitlist`);
    await editLatestTask(organiser, task, { capacity: 2 });
    expect(await app.listNoticeKinds(volunteer)).toEqual([]);
  });

  test('is not notified when the whole task is cancelled', async () => {
    await organiser.post(`/api/tasks/${task.id}/cancel`);
    await app.runDueWork();
    expect(await app.listNoticeKinds(volunteer)).toEqual([]);
  });

  test('is removed from the waitlist on joining', async () => {
    await occupant.post(`${signupUrl}/cancel`);
    expect(await joinTask(volunteer, task)).toMatchObject({ onWaitlist: false, myStatus: 'confirmed' });
  });

  test('is removed from the waitlist when the task is done', async () => {
    await app.advanceTo(atTime('15:00'));
    expect(await readTask(volunteer, task)).toMatchObject({ status: 'done', onWaitlist: false });
  });

  test('can repeat the request', async () => {
    expect(await joinWaitlist(volunteer, task)).toMatchObject({ onWaitlist: true });
  });
});

describe('joining the waitlist is rejected', () => {
  test('while the task has capacity', async () => {
    await occupant.post(`${signupUrl}/cancel`);
    await expect(joinWaitlist(volunteer, task)).rejects.toMatchObject({ code: 'task_not_full' });
  });

  test('for someone who has joined', async () => {
    await expect(joinWaitlist(occupant, task)).rejects.toMatchObject({ code: 'already_joined' });
  });

  test('for someone who is not eligible', async () => {
    await editLatestTask(organiser, task, { needsDbs: true });
    await expect(joinWaitlist(volunteer, task)).rejects.toMatchObject({ code: 'dbs_required' });
  });
});
