import { act, screen, waitFor } from '@testing-library/react-native';
import { atTime, CHILDREN_TASK, createTask, joinTask, readSignup } from '../support/task-fixtures';
import { createFakePhone, enterText, launchApp, pressControl, signIn } from './app-steps';

const ADDRESS = /1 Example Street/;

let app, origin, device, organiser;

beforeAll(async () => {
  app = await globalThis.createTestServer();
  origin = await app.listen();
});

beforeEach(async () => {
  await app.reset();
  device = createFakePhone(origin);
  organiser = await app.createPerson({ role: 'organiser' });
});

afterAll(() => app.close());

async function resumeAppAt(instant) {
  await act(async () => device.isForeground.set(false));
  await app.advanceTo(instant);
  await act(async () => device.isForeground.set(true));
}

test('a new volunteer signs in, does a task for 90 minutes and earns 2 dates', async () => {
  await createTask(organiser);
  launchApp(device);
  await signIn(app, 'amina@example.org');
  await enterText('Your name', 'Amina Yusuf');
  await enterText('Your postcode', 'ls6 1jd');
  await pressControl('checkbox', /I agree/);
  await pressControl('button', 'Show me tasks');

  await pressControl('link', /Clean the hall/);
  await screen.findByText('Address shown once you are confirmed');
  await pressControl('button', 'I’ll do it');
  await screen.findByText(ADDRESS);

  await resumeAppAt(atTime('10:00'));
  await pressControl('button', 'I’ve started');
  await screen.findByText('Started at 10:00');
  await resumeAppAt(atTime('11:30'));
  await pressControl('button', 'I’ve finished');
  await pressControl('button', 'Yes, I’ve finished');
  await pressControl('radio', /^5 out of 5/);
  await pressControl('button', 'Send');
  await pressControl('link', 'See my dates');

  await screen.findByRole('heading', { name: 'My dates' });
  expect(await screen.findAllByText('2 dates')).not.toHaveLength(0);
});

test('an organiser follows a link, signs in and approves a request', async () => {
  const volunteer = await app.createPerson({ displayName: 'Amina' });
  const task = await joinTask(volunteer, await createTask(organiser, CHILDREN_TASK));
  launchApp(device, `/organise/${task.id}`);
  await signIn(app, organiser.contact);

  await pressControl('button', /^Approve .*Amina/);

  await screen.findByText('Approved. We have told them.');
  await waitFor(() => expect(device.announcements.join()).toContain('Approved. We have told them.'));
  expect((await readSignup(volunteer, task)).status).toBe('confirmed');
});

test("a cold start with no network shows today's address and queues the check-in", async () => {
  const volunteer = await app.createPerson();
  const task = await joinTask(volunteer, await createTask(organiser));
  app.clock.setNow(atTime('10:00'));
  launchApp(device);
  await signIn(app, volunteer.contact);
  await screen.findByText(ADDRESS);
  screen.unmount();

  device.hasNetwork.set(false);
  launchApp(device);
  await screen.findByText(ADDRESS);
  await pressControl('button', 'I’ve started');
  await screen.findByText('Saved on this phone');

  await act(async () => device.hasNetwork.set(true));
  await waitFor(() => expect(screen.queryAllByText('Saved on this phone').length).toBe(0));
  expect((await readSignup(volunteer, task)).status).toBe('started');
});
