import { getLondonInstant } from '@volunteer/core/time/london';

/** The Saturday after `INITIAL_NOW`. */
export const TASK_DAY = '2027-06-12';

/** The instant of a London wall-clock `time`. */
export function atTime(time, day = TASK_DAY) {
  return getLondonInstant(day, time);
}

/** The `{startsAt, endsAt}` of a task on `day`, from London wall-clock times. */
export function getTaskHours(day, startTime = '10:00', endTime = '12:00') {
  return { startsAt: atTime(startTime, day), endsAt: atTime(endTime, day) };
}

export const CLEANING_TASK = {
  title: 'Clean the hall',
  category: 'hall_cleaning',
  description: 'Sweep the floor and stack the chairs.',
  startsAt: atTime('10:00'),
  endsAt: atTime('12:00'),
  capacity: 2,
  areaPostcode: 'LS1 3AD',
  addressPrivate: '1 Example Street',
};

export const CHILDREN_TASK = { ...CLEANING_TASK, title: 'Science morning', category: 'children_science' };

export const HOME_TASK = {
  ...CLEANING_TASK,
  title: 'Shopping for a neighbour',
  category: 'neighbour_help',
  description: 'A weekly shop and a chat.',
  needsApproval: false,
  areaPostcode: 'LS6 2AB',
  addressPrivate: '14 Example Road',
  recipientNamePrivate: 'Mrs Sample',
  recipientPhonePrivate: '07700 900123',
  visitNotesPrivate: 'Knock loudly.',
  recipientAgreed: true,
};

export const FLEXIBLE_TASK = {
  ...CLEANING_TASK,
  title: 'Summer bazaar',
  category: 'stall',
  endsAt: atTime('16:00'),
  flexible: true,
  minMinutes: 60,
};

export const ITEMS_TASK = {
  ...CLEANING_TASK,
  title: 'Baking for the bazaar',
  category: 'bazaar_cooking',
  dropOff: 'The side door of the hall',
  items: [{ name: 'Trays of börek', quantityNeeded: 3 }],
};

/** Posts `CLEANING_TASK` with `fields` applied over it. */
export function createTask(organiser, fields = {}) {
  return organiser.post('/api/tasks', { ...CLEANING_TASK, ...fields });
}

export function readTask(person, task) {
  return person.get(`/api/tasks/${task.id}`);
}

export async function readSignup(person, task) {
  return (await readTask(person, task)).mySignup;
}

/** Sends the version of `task`, so the edit is rejected if that copy is stale. */
export function editTask(person, task, changes) {
  return person.patch(`/api/tasks/${task.id}`, { version: task.version, ...changes });
}

export async function editLatestTask(person, task, changes) {
  return editTask(person, await readTask(person, task), changes);
}

export function pledgeFirstItem(person, task, quantity = 1) {
  return person.put(`/api/tasks/${task.id}/pledges/${task.items[0].id}`, { quantity });
}

/** Resolves to the fresh task. */
export function joinTask(person, task, request = {}) {
  return person.post(`/api/tasks/${task.id}/signups`, request);
}

/** Joins `task` and resolves to the signup's URL, to which `/start`, `/approve` and so on are appended. */
export async function createSignup(person, task, request = {}) {
  const { mySignup } = await joinTask(person, task, request);
  return `/api/signups/${mySignup.id}`;
}
