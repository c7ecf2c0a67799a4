import { beforeEach, describe, expect, test } from 'vitest';
import { completeTask, createVisit } from '../../support/safeguarding-fixtures';
import { createTask, joinTask } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
const TEXT = 'He took the stall money home.';
let coordinator, subject, volunteer;

beforeEach(async () => {
  coordinator = await app.createPerson({ role: 'coordinator', displayName: 'Zehra Kaya' });
  subject = await app.createPerson({ role: 'coordinator', displayName: 'İsmail Demir' });
  volunteer = await app.createPerson();
});

function raiseConcern(fields, reporter = volunteer) {
  return reporter.post('/api/concerns', { text: TEXT, ...fields });
}

async function listConcernIds(viewer) {
  return (await viewer.get('/api/concerns')).items.map((concern) => concern.id);
}

async function expectHiddenOnlyFromSubject({ id }) {
  expect(await listConcernIds(coordinator)).toEqual([id]);
  expect(await listConcernIds(subject)).toEqual([]);
}

describe('a concern in feedback about an organiser who is a coordinator', () => {
  let concernId;

  beforeEach(async () => {
    const signupUrl = await completeTask(app, volunteer, await createTask(subject));
    await volunteer.post(`${signupUrl}/feedback`, { rating: 1, text: TEXT, issue: true, about: 'organiser' });
    [concernId] = await listConcernIds(coordinator);
  });

  test('is not notified to them', async () => {
    expect(await app.listNoticeKinds(subject)).toEqual([]);
    expect(await app.listNoticeKinds(coordinator)).toEqual(['concern_raised']);
  });

  test('is not counted for them', async () => {
    expect((await subject.get('/api/attention')).sections).toEqual([]);
  });

  test('is in nothing that they can list or export', async () => {
    const paths = [
      'concerns',
      'attention/concerns',
      'feedback',
      'audit',
      `people/${subject.id}`,
      'me/export',
    ];

    const replies = JSON.stringify(await Promise.all(paths.map((path) => subject.get(`/api/${path}`))));

    expect(replies).not.toContain(TEXT);
    expect(replies).not.toContain(concernId);
  });

  test.each([
    ['GET', '', undefined],
    ['POST', '/notes', { text: 'Untrue.' }],
    ['PUT', '/status', { status: 'closed', outcome: 'Untrue.' }],
  ])('answers their %s %s with 404', async (method, suffix, body) => {
    expect(await subject.request(method, `/api/concerns/${concernId}${suffix}`, body)).toMatchObject({
      status: 404,
    });
  });

  test('is listed on their page, with its feedback readable, for another coordinator', async () => {
    expect(await coordinator.get(`/api/people/${subject.id}`)).toMatchObject({
      concerns: [{ id: concernId }],
    });
    expect(await coordinator.get('/api/feedback?filter=low')).toMatchObject({
      items: [{ rating: 1, text: TEXT, concernId }],
    });
  });
});

describe('a concern is hidden from a coordinator', () => {
  test('who is chosen from the list', async () => {
    await expectHiddenOnlyFromSubject(
      await raiseConcern({ about: 'coordinator', aboutPersonId: subject.id }),
    );
  });

  test.each(['coordinator', 'organiser', 'volunteer', 'other'])(
    'whose name is typed under %s',
    async (about) => {
      await expectHiddenOnlyFromSubject(await raiseConcern({ about, aboutName: 'ismail bey' }));
    },
  );

  test('who may be the unnamed volunteer on the task', async () => {
    const task = await createTask(coordinator);
    await joinTask(subject, task);

    await expectHiddenOnlyFromSubject(await raiseConcern({ about: 'volunteer', taskId: task.id }));
    expect(await coordinator.get(`/api/people/${subject.id}`)).toMatchObject({ concerns: [] });
  });

  test('whom another coordinator later names as its subject', async () => {
    const concern = await raiseConcern({ about: 'other' });

    await coordinator.post(`/api/concerns/${concern.id}/subjects`, { personId: subject.id });

    await expectHiddenOnlyFromSubject(concern);
  });

  test('who was the reporter’s pair partner before being promoted', async () => {
    const { task, first, second } = await createVisit(app, coordinator);
    await raiseConcern({ about: 'volunteer', taskId: task.id }, first);

    await coordinator.patch(`/api/people/${second.id}`, { role: 'coordinator' });

    expect(await listConcernIds(second)).toEqual([]);
  });
});

describe('a concern about the organiser of a task that was handed over', () => {
  let successor, task;

  beforeEach(async () => {
    successor = await app.createPerson({ role: 'organiser' });
    task = await createTask(subject);
    await coordinator.put(`/api/tasks/${task.id}/organiser`, { organiserId: successor.id });
  });

  test('is hidden from the former organiser', async () => {
    await expectHiddenOnlyFromSubject(await raiseConcern({ about: 'organiser', taskId: task.id }));
  });

  test('is listed on the former organiser’s page if it names them', async () => {
    const { id } = await raiseConcern({ about: 'organiser', aboutName: 'Ismail', taskId: task.id });

    expect(await coordinator.get(`/api/people/${subject.id}`)).toMatchObject({ concerns: [{ id }] });
  });

  test('is not attributed to the successor, even once the former organiser’s account is deleted', async () => {
    await subject.delete('/api/me');

    await raiseConcern({ about: 'organiser', taskId: task.id });

    expect(await coordinator.get(`/api/people/${successor.id}`)).toMatchObject({ concerns: [] });
  });
});

test('a concern in feedback with no subject is hidden from everyone who took part in the task', async () => {
  const helper = await app.createPerson({ role: 'coordinator' });
  const task = await createTask(subject);
  await joinTask(helper, task);
  const signupUrl = await completeTask(app, volunteer, task);

  await volunteer.post(`${signupUrl}/feedback`, { rating: 1, text: TEXT, issue: true });

  expect(await listConcernIds(coordinator)).toHaveLength(1);
  expect(await listConcernIds(subject)).toEqual([]);
  expect(await listConcernIds(helper)).toEqual([]);
});

test('a child who shares a coordinator’s name does not hide the concern from them', async () => {
  const { id } = await raiseConcern({ about: 'child', aboutName: 'İsmail' });

  expect(await listConcernIds(subject)).toEqual([id]);
});

test('a concern about one of several coordinators must say which', async () => {
  await expect(raiseConcern({ about: 'coordinator' })).rejects.toMatchObject({
    code: 'concern_coordinator_required',
  });
});

describe('a concern about the only coordinator', () => {
  beforeEach(() => subject.patch(`/api/people/${coordinator.id}`, { role: 'volunteer' }));

  test('directs the reporter to the named contacts', async () => {
    expect(await raiseConcern({ about: 'coordinator' })).toMatchObject({ reachesCoordinator: false });
    expect(await app.listNoticeKinds(volunteer)).toEqual(['concern_needs_contact']);
  });

  test('is kept for the next coordinator', async () => {
    const concern = await raiseConcern({ about: 'coordinator' });

    await subject.patch(`/api/people/${coordinator.id}`, { role: 'coordinator' });

    await expectHiddenOnlyFromSubject(concern);
  });
});
