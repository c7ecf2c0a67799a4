import { addMinutes, DAY, isBefore } from '@volunteer/core/time/instant';
import { getLondonDay, listLondonDays } from '@volunteer/core/time/london';
import { expect } from 'vitest';
import { createTask, HOME_TASK } from '../../support/task-fixtures';
import { listViolations } from './invariants';
import { createTaskFields, REQUEST_COMMANDS, TASK_TEMPLATES } from './model-commands';

const ROLES = ['organiser', 'volunteer', 'volunteer', 'volunteer', 'volunteer'];
const { addressPrivate, areaPostcode, recipientNamePrivate, visitNotesPrivate, recipientPhonePrivate } =
  HOME_TASK;
const VISIT_VALUES = [addressPrivate, areaPostcode, recipientNamePrivate, visitNotesPrivate];
const PRIVATE_VALUES = [...VISIT_VALUES, recipientPhonePrivate];

async function createCommunity(app) {
  await app.reset();
  const coordinator = await app.createPerson({ role: 'coordinator' });
  const people = await Promise.all(ROLES.map((role) => app.createPerson({ role, dbs: {} })));
  for (const [index, template] of TASK_TEMPLATES.entries()) {
    await createTask(people[0], createTaskFields(template, addMinutes(app.clock.getNow(), 15 + index * 45)));
  }
  return { coordinator, people };
}

/** The order of the rows does not depend on random ids, so that a seed selects the same rows again. */
async function readState({ db, clock }, { coordinator, people }) {
  const selectTasks = () =>
    db.selectFrom('tasks').orderBy('tasks.createdAt').orderBy('startsAt').orderBy('title');
  return {
    now: clock.getNow(),
    coordinatorId: coordinator.id,
    personIds: people.map((person) => person.id),
    users: await db.selectFrom('users').select(['id', 'suspended', 'dbsVerified']).execute(),
    tasks: await selectTasks().selectAll().execute(),
    itemNeeds: await selectTasks()
      .innerJoin('itemNeeds', 'taskId', 'tasks.id')
      .select(['itemNeeds.id', 'taskId', 'status'])
      .execute(),
    signups: await selectTasks()
      .innerJoin('signups', 'taskId', 'tasks.id')
      .selectAll('signups')
      .select('organiserId')
      .orderBy('sequence')
      .execute(),
  };
}

/** The privacy rules for a home task, restated independently of `read_task_private`. */
function listExpectedValues({ users, signups, now }, task, personId) {
  const user = users.find(({ id }) => id === personId);
  if (!user || user.suspended) return [];
  if (task.organiserId === personId) return PRIVATE_VALUES;

  const signup = signups.find(
    ({ taskId, userId, status }) =>
      taskId === task.id && userId === personId && ['confirmed', 'started', 'finished'].includes(status),
  );
  if (!signup || !user.dbsVerified || task.status === 'cancelled') return [];
  if (!isBefore(now, addMinutes(signup.slotEnd, DAY))) return [];
  const isSlotDay = listLondonDays(signup.slotStart, signup.slotEnd).includes(getLondonDay(now));
  return isSlotDay ? PRIVATE_VALUES : VISIT_VALUES;
}

async function expectDisclosures(state, people) {
  const reads = state.tasks
    .filter((task) => task.atHome)
    .flatMap((task) =>
      people.map(async (person) => {
        const { status, body } = await person.request('GET', `/api/tasks/${task.id}`);
        const disclosedValues = PRIVATE_VALUES.filter((value) => JSON.stringify(body).includes(value));
        expect(status).toBeLessThan(500);
        expect(disclosedValues).toEqual(listExpectedValues(state, task, person.id));
      }),
    );
  await Promise.all(reads);
}

/** Resolves to whether the server accepted `command`. A deadlock or lock timeout would be a 5xx. */
async function runCommand(app, { coordinator, people }, state, command) {
  if (command.name === 'advanceClock') {
    await app.advanceTo(addMinutes(app.clock.getNow(), command.minutes));
    return true;
  }
  const [callerId, ...request] = REQUEST_COMMANDS[command.name].createRequest(state, command) ?? [];
  const caller = [coordinator, ...people].find((person) => person.id === callerId);
  if (!caller) return false;

  const { status } = await caller.request(...request);
  expect(status, JSON.stringify(request)).toBeLessThan(500);
  return status === 200;
}

/** Runs `steps` on a new community and checks it after each. Resolves to the names of the accepted commands. */
export async function runSteps(app, steps) {
  const community = await createCommunity(app);
  const acceptedNames = [];
  let state = await readState(app, community);
  for (const commands of steps) {
    const runs = commands.map(async (command) => {
      if (await runCommand(app, community, state, command)) acceptedNames.push(command.name);
    });
    // After a failure, no request may still be running when the next run resets the database.
    await Promise.allSettled(runs);
    await Promise.all(runs);

    state = await readState(app, community);
    expect(await listViolations(app.services.pool, state.now), JSON.stringify(commands)).toEqual([]);
    await expectDisclosures(state, community.people);
  }
  return acceptedNames;
}
