// The sample is created through the API, so it obeys every rule that real data does.
import type { Task } from '@volunteer/core/schemas/tasks';
import { addMinutes, DAY, HOUR, toInstant, type Instant } from '@volunteer/core/time/instant';
import { addDays, getLondonDay, getLondonInstant } from '@volunteer/core/time/london';
import type { DevServer } from '../dev-server';
import { getSampleContact, listSamplePeople, type SampleName } from './sample-people';
import { SAMPLE_TASKS, type SampleTask } from './sample-tasks';

type Call = [method: 'POST' | 'PUT', url: string, payload?: object];

interface Session {
  accessToken: string;
  user: { id: string };
}

async function sendRequest<Reply>(
  { server }: DevServer,
  [method, url, payload = {}]: Call,
  headers = {},
): Promise<Reply> {
  const response = await server.inject({ method, url, payload, headers });
  if (response.statusCode >= 300) throw new Error(`Seeding failed at ${method} ${url}: ${response.body}`);
  return response.json<Reply>();
}

async function sendAs(dev: DevServer, name: SampleName, ...call: Call): Promise<Task> {
  const session = await sendRequest<Session>(dev, [
    'POST',
    '/dev/people',
    { contact: getSampleContact(name) },
  ]);
  return sendRequest<Task>(dev, call, { authorization: `Bearer ${session.accessToken}` });
}

async function seedPeople(dev: DevServer, now: Instant): Promise<void> {
  for (const { dbsDaysLeft, ...person } of listSamplePeople()) {
    const { user } = await sendRequest<Session>(dev, ['POST', '/dev/people', person]);
    if (dbsDaysLeft === undefined) continue;
    const expiry = addDays(getLondonDay(now), dbsDaysLeft);
    await sendAs(dev, 'maryam', 'PUT', `/api/people/${user.id}/dbs`, {
      verified: true,
      covers: 'both',
      expiry,
    });
  }
}

function getStartsAt({ dayOffset, startTime }: SampleTask, now: Instant): Instant {
  if (startTime) return getLondonInstant(addDays(getLondonDay(now), dayOffset), startTime);
  const halfHourMs = 30 * 60_000;
  return toInstant(Math.ceil(Date.parse(now) / halfHourMs) * halfHourMs);
}

async function joinTask(dev: DevServer, task: Task, name: SampleName, index: number) {
  const { mySignup } = await sendAs(dev, name, 'POST', `/api/tasks/${task.id}/signups`, {
    slotStart: addMinutes(task.startsAt, index * HOUR),
    slotEnd: addMinutes(task.startsAt, (index + 2) * HOUR),
    pledges: task.items.slice(index, index + 1).map((item) => ({ itemId: item.id, quantity: 2 })),
  });
  if (!mySignup) throw new Error(`Seeding created no signup for ${name} on task ${task.id}`);
  return { ...mySignup, name };
}

async function seedTask(dev: DevServer, sample: SampleTask, now: Instant): Promise<void> {
  const startsAt = getStartsAt(sample, now);
  const endsAt = addMinutes(startsAt, sample.minutes);
  const isPast = sample.dayOffset < 0;

  dev.clock.setNow(addMinutes(isPast ? startsAt : now, -HOUR));
  const task = await sendAs(dev, sample.organiser, 'POST', '/api/tasks', { ...sample, startsAt, endsAt });
  const signups = await Promise.all(
    (sample.volunteers ?? []).map((name, index) => joinTask(dev, task, name, index)),
  );
  if (!isPast) return;

  dev.clock.setNow(endsAt);
  for (const [index, { id, name, slotStart, slotEnd }] of signups.entries()) {
    await sendAs(dev, name, 'POST', `/api/signups/${id}/start`, { at: slotStart });
    await sendAs(dev, name, 'POST', `/api/signups/${id}/finish`, { at: slotEnd });
    await sendAs(dev, name, 'POST', `/api/signups/${id}/feedback`, { rating: 5 - (index % 2) });
  }
}

async function seedSafeguarding(dev: DevServer): Promise<void> {
  const contact = { name: 'Fatima Noor', title: 'Safeguarding trustee', phone: '07700 900789', email: '' };
  await sendAs(dev, 'maryam', 'PUT', '/api/safeguarding/contacts', { contacts: [contact] });
  await sendAs(dev, 'ismail', 'PUT', '/api/me/dbs-request');
  await sendAs(dev, 'zeynep', 'POST', '/api/concerns', {
    about: 'neighbour',
    text: 'The house we shopped for last week was very cold. The boiler may be broken.',
  });
}

/** Fills the database with a community in Leeds, dated from the clock. Does nothing if it has any account. */
export async function seedSampleCommunity(dev: DevServer): Promise<void> {
  const { db } = dev.services;
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;

  const now = dev.clock.getNow();
  dev.clock.setNow(addMinutes(now, -60 * DAY));
  await seedPeople(dev, now);
  for (const sample of SAMPLE_TASKS) await seedTask(dev, sample, now);
  await seedSafeguarding(dev);
  await db.deleteFrom('sessions').execute();
  await sendRequest(dev, ['PUT', '/dev/clock', { now: toInstant(Date.now()) }]);
}
