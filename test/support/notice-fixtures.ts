import { atTime, CLEANING_TASK, createTask } from './task-fixtures';

/** Writes one notice to the outbox for each of `people`, and resolves to the notices' ids. */
export async function insertNotices(app, people, fields = {}) {
  const { startsAt, endsAt } = CLEANING_TASK;
  const notice = {
    kind: 'signup_approved',
    params: { startsAt, endsAt },
    createdAt: app.clock.getNow(),
    ...fields,
  };
  const rows = await app.db
    .insertInto('notices')
    .values(people.map((person) => ({ ...notice, userId: person.id })))
    .returning('id')
    .execute();
  return rows.map((row) => row.id);
}

/** Registers `ExponentPushToken[<tokenText>]` for the session of `person`. */
export function registerPhone(person, tokenText = person.id) {
  return person.put('/api/me/push-device', { channel: 'expo', address: `ExponentPushToken[${tokenText}]` });
}

/** Creates `count` volunteers on one task, and moves the clock to when their two-hour reminders fall due. */
export async function createDueReminders(app, count) {
  const task = await createTask(await app.createPerson({ role: 'organiser' }));
  await app.db.updateTable('tasks').set({ capacity: count }).execute();
  app.clock.setNow(atTime('08:00'));
  await app.services.pool.query(
    `with volunteers as (
      insert into users (contact_email, locale, created_at)
      select 'volunteer' || index || '@example.org', 'en', $1 from generate_series(1, $2::int) as index
      returning id
    ), confirmed as (
      insert into signups (task_id, user_id, slot_start, slot_end, status, created_at)
      select $3, id, $4, $5, 'confirmed', $1 from volunteers returning id
    )
    insert into reminders (signup_id, kind, send_at) select id, 'two_hours', $1 from confirmed`,
    [app.clock.getNow(), count, task.id, task.startsAt, task.endsAt],
  );
}
