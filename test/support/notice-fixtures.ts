import { CLEANING_TASK } from './task-fixtures';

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
