import { parse } from 'csv-parse/sync';
import { beforeEach, describe, expect, test } from 'vitest';
import { addGuest, insertGuests } from '../../support/roster-fixtures';
import { atTime, createSignup, createTask, joinTask } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let organiser;

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
});

async function readRegister(task) {
  return parse(await organiser.get(`/api/tasks/${task.id}/register.csv`), { bom: true, columns: true });
}

describe('the register as CSV', () => {
  test('gives attendance in London time', async () => {
    const task = await createTask(organiser);
    app.clock.setNow(atTime('10:04'));
    await addGuest(organiser, task, { name: 'Sam', arrived: true });

    expect(await readRegister(task)).toEqual([
      {
        Name: 'Sam',
        From: '10:00',
        Until: '12:00',
        Status: 'Started',
        Arrived: '10:04',
        Left: '',
        Notes: 'Guest',
      },
    ]);
  });

  test('names the day when the task spans midnight', async () => {
    const task = await createTask(organiser, {
      startsAt: atTime('23:00'),
      endsAt: atTime('00:30', '2027-06-13'),
    });
    await addGuest(organiser, task);

    expect(await readRegister(task)).toMatchObject([{ From: '2027-06-12 23:00', Until: '2027-06-13 00:30' }]);
  });

  test('leaves out pending and cancelled signups', async () => {
    const task = await createTask(organiser, { needsApproval: true });
    await joinTask(await app.createPerson(), task);
    await organiser.post(`${await createSignup(await app.createPerson(), task)}/remove`);

    expect(await readRegister(task)).toEqual([]);
  });

  test('starts with a byte order mark and headers in the reader’s language', async () => {
    const task = await createTask(organiser);
    const reader = await app.createPerson({ role: 'coordinator', locale: 'tr' });

    const { headers, body } = await reader.request('GET', `/api/tasks/${task.id}/register.csv`);

    expect(headers['content-type']).toBe('text/csv; charset=utf-8');
    expect(body).toMatch(/^\ufeff"Ad","Başlangıç",.*\r\n$/);
  });

  test.each(['İsmail Çağrı', 'مُحَمَّد علي', 'Sam "Chef", Jr'])('keeps the name %s intact', async (name) => {
    const task = await createTask(organiser);
    await addGuest(organiser, task, { name });

    expect(await readRegister(task)).toMatchObject([{ Name: name }]);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('keeps the name %s from being a formula', async (name) => {
    const task = await createTask(organiser);
    await addGuest(organiser, task, { name });

    expect(await readRegister(task)).toMatchObject([{ Name: `'${name}` }]);
  });

  test('includes every page of a large roster', async () => {
    const task = await createTask(organiser, { capacity: 300 });
    await insertGuests(app, task, 300);

    const names = (await readRegister(task)).map((row) => row.Name);

    expect(names).toHaveLength(300);
    expect(new Set(names).size).toBe(300);
  });
});
