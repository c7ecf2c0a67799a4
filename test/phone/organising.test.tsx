import { screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { insertGuests } from '../support/roster-fixtures';
import { atTime, createTask, FLEXIBLE_TASK } from '../support/task-fixtures';
import { createFakePhone, enterText, launchApp, pressControl, signIn } from './app-steps';

// jest-expo's stub of the native module returns no value.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

function FakeDayPicker({ label, onChange }) {
  return <TextInput aria-label={label} onChangeText={onChange} />;
}

let app, device, bazaar;

beforeAll(async () => {
  app = await globalThis.createTestServer();
  device = { ...createFakePhone(await app.listen()), DayPicker: FakeDayPicker };
  const organiser = await app.createPerson({ role: 'organiser' });
  bazaar = await createTask(organiser, { ...FLEXIBLE_TASK, capacity: 70 });
  await app.advanceTo(atTime('10:04'));
  launchApp(device);
  await signIn(app, organiser.contact);
  await screen.findByText(bazaar.title);
  screen.unmount();
});

afterAll(async () => {
  await waitFor(() => expect(device.pendingUrls).toEqual([]));
  await app.close();
});

test('an organiser publishes a task from a template and a recent venue', async () => {
  launchApp(device, '/organise');

  await pressControl('link', 'Post a task');
  await pressControl('button', 'Breakfast for students');
  await enterText('Day', '2027-06-19');
  await pressControl('radio', /1 Example Street/);
  await pressControl('button', 'Publish');

  expect(await screen.findByText('Published. Volunteers can see it now.')).toBeOnTheScreen();
});

test('an organiser finds one person among 60 and checks them in', async () => {
  await insertGuests(app, bazaar, 60);
  launchApp(device, `/organise/${bazaar.id}`);

  await enterText('Find a name', 'guest 57');
  await pressControl('button', 'Check in: Guest 57');

  expect(await screen.findByText('Arrived 10:04')).toBeOnTheScreen();
});

test('Back asks before it discards an edit', async () => {
  launchApp(device, `/organise/${bazaar.id}/edit`);
  await enterText('Title', 'Spring bazaar');

  await pressControl('button', 'Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});
