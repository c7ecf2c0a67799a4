import { addMinutes, DAY, toInstant } from '@volunteer/core/time/instant';
import { addDays, getLondonDay } from '@volunteer/core/time/london';
import { createAccessTokens } from '@volunteer/server/auth/access-tokens';
import { createMaintenancePool } from '@volunteer/server/db/pool';
import { onTestFinished } from 'vitest';
import { openEventStream } from '../../support/event-stream';
import { createInstallation } from '../../support/production-server';
import { atTime, ITEMS_TASK } from '../../support/task-fixtures';
import { listViolations } from './invariants';

const INSERT_PEOPLE = `
  with people as (
    insert into users (contact_email, role, locale, display_name, postcode, area_lat, area_lng, created_at)
    select $1 || index || '@example.org', $1, 'en', 'Person ' || index, 'LS6 1JD', 53.8, -1.57, now()
    from generate_series(1, $2::int) as index
    returning id, contact_email
  ), new_sessions as (
    insert into sessions (user_id, created_at, expires_at) select id, now(), $3 from people
    returning id, user_id
  )
  select people.id, contact_email as contact, new_sessions.id as "sessionId"
  from people join new_sessions on user_id = people.id`;

const getNow = () => toInstant(Date.now());

/** Resolves to `{status, body}`, and rejects if the connection fails. */
export async function postJson(server, person, path, body = {}) {
  const response = await fetch(server.origin + path, {
    method: 'POST',
    headers: { authorization: `Bearer ${person.getAccessToken()}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

/** One transaction writes the signup, its pledge, its reminders and the task's counts. */
export function joinWithPledge(server, volunteer, task) {
  const pledges = [{ itemId: task.items[0].id, quantity: 1 }];
  return postJson(server, volunteer, `/api/tasks/${task.id}/signups`, { pledges });
}

/** Creates a production installation with one organiser and 1,000 volunteers, for the current test. */
export async function createProductionCommunity() {
  const installation = await createInstallation({ environment: { LOG_REQUESTS: 'false' } });
  const pool = createMaintenancePool(installation.databaseUrl);
  onTestFinished(() => pool.end().then(installation.close));
  const accessTokens = createAccessTokens(installation.environment.SECRET);

  // Signing this many people in by e-mail would exceed the limit for one address.
  async function insertPeople(role, count) {
    const { rows } = await pool.query(INSERT_PEOPLE, [role, count, addMinutes(getNow(), DAY)]);
    return rows.map(({ id, contact, sessionId }) => ({
      id,
      contact,
      getAccessToken: () => accessTokens.sign({ userId: id, sessionId }, getNow()),
    }));
  }
  const [organiser] = await insertPeople('organiser', 1);

  return {
    installation,
    pool,
    organiser,
    volunteers: await insertPeople('volunteer', 1000),
    async createTask(server, capacity) {
      const day = addDays(getLondonDay(getNow()), 7);
      const { body } = await postJson(server, organiser, '/api/tasks', {
        ...ITEMS_TASK,
        startsAt: atTime('10:00', day),
        endsAt: atTime('12:00', day),
        capacity,
        items: [{ name: 'Trays', quantityNeeded: 1000 }],
      });
      return body;
    },
    /** Resolves to the array that receives the events of the organiser's stream on `server`. */
    async collectEvents(server) {
      const stream = await openEventStream(server.origin, organiser);
      onTestFinished(stream.close);
      return stream.events;
    },
    /** The sorted `user_id` column of `tableName`. */
    async listUserIds(tableName) {
      return (await pool.query(`select user_id from ${tableName}`)).rows.map((row) => row.user_id).sort();
    },
    listViolations: () => listViolations(pool, getNow()),
  };
}
