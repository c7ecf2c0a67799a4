import { afterAll, beforeAll } from 'vitest';
import { addContact } from '../../support/code-fixtures';
import { INVENTED_ROWS, loadInventedPostcodes } from '../../support/postcodes';
import {
  atTime,
  CHILDREN_TASK,
  createTask,
  getTaskHours,
  HOME_TASK,
  joinTask,
  pledgeFirstItem,
  TASK_DAY,
} from '../../support/task-fixtures';
import { createTestServer } from '../../support/test-server';
import { createTableSnapshot } from './table-snapshot';

const PREVIOUS_DAY = '2027-06-11';
const NEXT_WEEK_DAY = '2027-06-19';
const PARTICIPANT_POSTCODE = 'LS8 5QR';

/** `organiser` owns every task. `participant` owns the signups and is the only person with dates. */
async function createCallers(app) {
  const createPerson = (fields) => app.createPerson({ dbs: {}, alertPreference: 'alerts', ...fields });
  const people = {
    participant: await createPerson({ contact: 'planted@example.org', postcode: PARTICIPANT_POSTCODE }),
    volunteer: await createPerson({}),
    organiser: await createPerson({ role: 'organiser' }),
    otherOrganiser: await createPerson({ role: 'organiser' }),
    coordinator: await createPerson({ role: 'coordinator' }),
    // The highest role, so that only the suspension can be the cause of a rejection.
    suspended: await createPerson({ role: 'coordinator' }),
  };
  for (const [index, person] of Object.values(people).entries()) {
    await addContact(app, person, `07700 90077${index}`);
  }
  return { ...people, signedOut: app.signedOut };
}

/** Posts a home task that `volunteers` join. Resolves to the task as the first of them sees it. */
async function createHomeTask(organiser, volunteers, fields) {
  const task = await createTask(organiser, { ...HOME_TASK, ...fields });
  const [firstView = task] = await Promise.all(volunteers.map((volunteer) => joinTask(volunteer, task)));
  return firstView;
}

/** Leaves the clock at 10:20 on `TASK_DAY`, while `currentVisit` is under way. */
async function createVisits(app, { organiser, participant, suspended }, partner) {
  const createVisit = (otherVolunteer, ...hours) =>
    createHomeTask(organiser, [participant, otherVolunteer], getTaskHours(...hours));
  const awardedVisit = await createVisit(partner, PREVIOUS_DAY, '08:00', '13:00');
  const finishedVisit = await createVisit(suspended, TASK_DAY, '08:00', '09:00');
  const startedVisit = await createVisit(partner, TASK_DAY, '09:00', '10:00');
  const currentVisit = await createVisit(partner, TASK_DAY, '10:00', '12:00');

  async function recordAttendance(volunteer, task, finishedAt) {
    const { mySignup } = await volunteer.get(`/api/tasks/${task.id}`);
    await organiser.put(`/api/signups/${mySignup.id}/attendance`, { startedAt: task.startsAt, finishedAt });
  }
  app.clock.setNow(atTime('10:20'));
  await recordAttendance(participant, awardedVisit, awardedVisit.endsAt);
  await recordAttendance(participant, finishedVisit, finishedVisit.endsAt);
  await recordAttendance(suspended, finishedVisit, finishedVisit.endsAt);
  await recordAttendance(participant, startedVisit, null);
  await recordAttendance(partner, currentVisit, null);
  await participant.post(`/api/signups/${awardedVisit.mySignup.id}/feedback`, { rating: 4 });
  return { awardedVisit, finishedVisit, startedVisit, currentVisit };
}

async function createUpcomingTasks(app, callers, partner) {
  const { organiser, otherOrganiser, coordinator, participant, volunteer } = callers;
  const morning = getTaskHours(NEXT_WEEK_DAY, '10:00', '12:00');
  const afternoon = getTaskHours(NEXT_WEEK_DAY, '14:00', '16:00');
  const items = [{ name: 'Shopping bags', quantityNeeded: 10 }];
  const fields = { ...morning, capacity: 3, needsApproval: true, items, dropOff: 'The hall' };

  const task = await createHomeTask(organiser, [participant], fields);
  await organiser.post(`/api/signups/${task.mySignup.id}/approve`);
  await organiser.post(`/api/tasks/${task.id}/help-request`);
  // A pledge gives a person a calendar entry and the announcements, but never the private fields.
  for (const pledger of [volunteer, organiser, otherOrganiser, coordinator]) {
    await pledgeFirstItem(pledger, task);
  }
  await organiser.post(`/api/tasks/${task.id}/announcements`, { text: 'Bring a bag.' });

  const leaderlessTask = await createTask(organiser, { ...CHILDREN_TASK, ...afternoon });
  await app.db.updateTable('tasks').set({ leadId: null }).execute();
  return {
    task,
    leaderlessTask,
    pendingSignup: (await joinTask(partner, task)).mySignup,
    fullTask: await createHomeTask(organiser, [partner, await app.createPerson({ dbs: {} })], afternoon),
    draftTask: await createHomeTask(organiser, [], { ...morning, status: 'draft' }),
    venueTask: await createTask(organiser, afternoon),
  };
}

async function createRouteFixture(configureServer) {
  const environment = { RATE_LIMIT_PER_MINUTE: '100000', WEB_PUSH_HOSTS: 'push.invalid' };
  const app = await createTestServer({ environment });
  configureServer?.(app.server);
  await loadInventedPostcodes(app, {
    rows: [...INVENTED_ROWS, [PARTICIPANT_POSTCODE, 432_000, 435_500, 'W2']],
  });
  const callers = await createCallers(app);
  const { coordinator, participant, suspended } = callers;
  const partner = await app.createPerson({ dbs: {} });
  const visits = await createVisits(app, callers, partner);
  const upcomingTasks = await createUpcomingTasks(app, callers, partner);

  const concern = await partner.post('/api/concerns', { about: 'other', text: 'The fire door was locked.' });
  await participant.put('/api/me/calendar-feed');
  await coordinator.post('/api/setup/postcodes', { postcode: 'ZZ99 1AA', neighbourPostcode: 'LS1 3AD' });
  await coordinator.patch(`/api/people/${suspended.id}`, { suspended: true });
  await app.advanceTo(app.clock.getNow());

  const getFirstRow = (table) => app.db.selectFrom(table).selectAll().executeTakeFirstOrThrow();
  return {
    app,
    callers,
    partner,
    concern,
    ...visits,
    ...upcomingTasks,
    pledge: await getFirstRow('pledges'),
    calendarToken: (await getFirstRow('calendarFeeds')).token,
    unsubscribeToken: (await getFirstRow('outreachRecipients')).unsubscribeToken,
    snapshot: await createTableSnapshot(app.services.pool),
  };
}

/** Gives a test file one community in which every route has something to act on. */
export function useRouteFixture(configureServer?) {
  const fixture = {};
  beforeAll(async () => {
    Object.assign(fixture, await createRouteFixture(configureServer));
  });
  afterAll(() => fixture.app.close());
  return fixture;
}
