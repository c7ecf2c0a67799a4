import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { deliverMessages, sendHelpRequest, toRelativeUrl } from '../../support/outreach-fixtures';
import { atTime, createTask, joinTask } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
const getPreference = async (person) => (await person.get('/api/me')).alertPreference;

let organiser;
let volunteer;
let task;
let links;
beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser', alertPreference: 'alerts' });
  volunteer = await app.createPerson({ alertPreference: 'alerts' });
  task = await createTask(organiser);
  await sendHelpRequest(organiser, task);
  [{ unsubscribe: links }] = await deliverMessages(app, volunteer);
});

test.each([
  ['application/x-www-form-urlencoded', 'List-Unsubscribe=One-Click'],
  [
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="List-Unsubscribe"\r\n\r\nOne-Click\r\n--x--\r\n',
  ],
])('a signed-out POST of %s unsubscribes only the recipient', async (contentType, body) => {
  const { status } = await app.signedOut.request('POST', toRelativeUrl(links.oneClickUrl), body, {
    'content-type': contentType,
  });
  expect(status).toBe(200);
  expect([await getPreference(volunteer), await getPreference(organiser)]).toEqual(['none', 'alerts']);
});

test('a GET redirects to the page and changes nothing', async () => {
  const response = await app.signedOut.request('GET', toRelativeUrl(links.oneClickUrl));
  expect(response).toMatchObject({ status: 302, headers: { location: links.pageUrl } });
  expect(await getPreference(volunteer)).toBe('alerts');
});

test.each([
  ['an unknown', randomUUID()],
  ['a truncated', '3f2a'],
])('%s token is rejected', async (_name, token) => {
  await expect(app.signedOut.post(`/api/unsubscribe/${token}`)).rejects.toMatchObject({
    status: 404,
    code: 'unsubscribe_link_invalid',
  });
});

test('a queued request is dropped after unsubscribing', async () => {
  app.clock.setNow(atTime('09:00', '2027-06-09'));
  await sendHelpRequest(organiser, await createTask(organiser));
  await app.signedOut.post(toRelativeUrl(links.oneClickUrl));
  expect(await deliverMessages(app, volunteer)).toHaveLength(1);
});

test('reminders continue after unsubscribing', async () => {
  await joinTask(volunteer, task);
  await app.signedOut.post(toRelativeUrl(links.oneClickUrl));
  app.clock.setNow(atTime('08:00'));
  expect((await deliverMessages(app, volunteer)).at(-1)).toMatchObject({
    data: { signupId: expect.any(String) },
    unsubscribe: undefined,
  });
});
