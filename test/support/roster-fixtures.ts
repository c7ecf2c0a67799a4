import { randomUUID } from 'node:crypto';
import { addMinutes, HOUR } from '@volunteer/core/time/instant';
import { atTime, createSignup, createTask, TASK_DAY } from './task-fixtures';

export function readRoster(person, task) {
  return person.get(`/api/tasks/${task.id}/signups`);
}

export function handOverTask(coordinator, task, successor) {
  return coordinator.put(`/api/tasks/${task.id}/organiser`, { organiserId: successor.id });
}

/** Resolves to the fresh roster. */
export function addGuest(organiser, task, fields = {}) {
  return organiser.post(`/api/tasks/${task.id}/guests`, { id: randomUUID(), name: 'Sam Guest', ...fields });
}

/** Inserts `guestCount` guests with distinct names in one statement. */
export function insertGuests(app, task, guestCount) {
  return app.services.pool.query(
    `insert into signups (task_id, guest_name, slot_start, slot_end, status, created_at)
    select $1, 'Guest ' || index, $2, $3, 'confirmed', $2 from generate_series(1, $4) as index`,
    [task.id, task.startsAt, task.endsAt, guestCount],
  );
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
