import { randomUUID } from 'node:crypto';
import { addMinutes, HOUR } from '@volunteer/core/time/instant';
import { atTime, createSignup, createTask, TASK_DAY } from './task-fixtures';

export function readRoster(person, task) {
  return person.get(`/api/tasks/${task.id}/signups`);
}

/** Resolves to the fresh roster. */
export function addGuest(organiser, task, fields = {}) {
  return organiser.post(`/api/tasks/${task.id}/guests`, { id: randomUUID(), name: 'Sam Guest', ...fields });
}

/** Posts a task of `minutes`, records that each of `volunteers` worked all of it, and advances until it is done. */
export async function createDoneTask(
  app,
  organiser,
  volunteers,
  { day = TASK_DAY, time = '10:00', minutes = 120, ...fields } = {},
) {
  const startsAt = atTime(time, day);
  const endsAt = addMinutes(startsAt, minutes);
  const task = await createTask(organiser, { startsAt, endsAt, ...fields });
  const signupUrls = [];
  for (const volunteer of volunteers) signupUrls.push(await createSignup(volunteer, task));

  app.clock.setNow(endsAt);
  for (const signupUrl of signupUrls) {
    await organiser.put(`${signupUrl}/attendance`, { startedAt: startsAt, finishedAt: endsAt });
  }
  await app.advanceTo(addMinutes(endsAt, 2 * HOUR));
  return task;
}
