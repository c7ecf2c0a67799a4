import { screen, waitFor } from '@testing-library/react-native';
import { createTask, ITEMS_TASK, joinTask } from '../support/task-fixtures';
import { createFakePhone, launchApp, routeContext, signIn } from './app-steps';

const routePatterns = routeContext
  .keys()
  .filter((file) => !/[_+]/.test(file))
  .map((file) => file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');

const logError = jest.spyOn(console, 'error');

let app, device, task, volunteer, concern;

beforeAll(async () => {
  app = await globalThis.createTestServer();
  device = createFakePhone(await app.listen());
  const coordinator = await app.createPerson({ role: 'coordinator' });
  volunteer = await app.createPerson();
  task = await joinTask(volunteer, await createTask(coordinator, ITEMS_TASK));
  await volunteer.post('/api/concerns', { about: 'other', text: 'The fire door was locked.' });
  [concern] = (await coordinator.get('/api/concerns')).items;
  launchApp(device);
  await signIn(app, coordinator.contact);
  await screen.findByText(task.title);
  screen.unmount();
});

beforeEach(() => {
  logError.mockClear();
});

afterAll(() => app.close());

function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

// A browser tolerates what crashes a phone, such as a DOM call or a string outside <Text>.
test.each(routePatterns)('%s renders without an error', async (pattern) => {
  const { id } =
    { '/coordinate/people/[id]': volunteer, '/coordinate/concerns/[id]': concern }[pattern] ?? task;

  launchApp(device, pattern.replace('[id]', id).replace('[kind]', 'returned_contacts'));

  await screen.findAllByRole('heading');
  await waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0));
  await waitFor(() => expect(device.pendingUrls).toEqual([]));
  expect([screen.toJSON()].flat().flatMap(listStringsOutsideText)).toEqual([]);
  expect(logError).not.toHaveBeenCalled();
});
