import { CHILDREN_TASK, createSignup, createTask, getTaskHours, HOME_TASK } from './task-fixtures';

export const DBS_RECORD = { verified: true, expiry: '2030-01-31', covers: 'both' };

export function saveDbs(coordinator, person, fields = {}) {
  return coordinator.put(`/api/people/${person.id}/dbs`, { ...DBS_RECORD, ...fields });
}

/** Posts `HOME_TASK` and confirms two checked volunteers. Each has the `signupUrl` of their signup. */
export async function createVisit(app, organiser, fields = {}) {
  const task = await createTask(organiser, { ...HOME_TASK, ...fields });
  const volunteers = [];
  for (const displayName of ['Maryam Haddad', 'Tom Barker']) {
    const person = await app.createPerson({ displayName, dbs: {} });
    volunteers.push({ ...person, signupUrl: await createSignup(person, task) });
  }
  return { task, first: volunteers[0], second: volunteers[1] };
}

/** Posts a children's task on `day` and approves `volunteer` for it. */
export async function confirmChildrenDay(organiser, volunteer, day) {
  const task = await createTask(organiser, {
    ...CHILDREN_TASK,
    ...getTaskHours(day),
  });
  await organiser.post(`${await createSignup(volunteer, task)}/approve`);
  return task;
}

/** Joins `task` and works its whole length, which moves the clock. Resolves to the signup's URL. */
export async function completeTask(app, volunteer, task) {
  app.clock.setNow(task.startsAt);
  const signupUrl = await createSignup(volunteer, task);
  await volunteer.post(`${signupUrl}/start`);
  app.clock.setNow(task.endsAt);
  await volunteer.post(`${signupUrl}/finish`);
  return signupUrl;
}

/** The ids in one section of "Needs attention". */
export async function listAttentionIds(coordinator, kind) {
  const { sections } = await coordinator.get('/api/attention');
  return sections.find((section) => section.kind === kind)?.items.map((row) => row.id) ?? [];
}

export async function countNotices(app, person, kind) {
  return (await app.listNoticeKinds(person)).filter((noticeKind) => noticeKind === kind).length;
}
