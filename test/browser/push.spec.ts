import { expect, test } from '../support/browser';
import { createTask, joinTask } from '../support/task-fixtures';

const SUBSCRIPTION = {
  endpoint: 'https://push.test/subscription-1',
  keys: { p256dh: 'B'.repeat(87), auth: 'A'.repeat(22) },
};

test.use({
  serviceWorkers: 'allow',
  serverOptions: { environment: { VAPID_PUBLIC_KEY: 'B'.repeat(87), WEB_PUSH_HOSTS: 'push.test' } },
});

// A test cannot answer the browser's prompt, and a real subscription needs the browser vendor's service.
test.beforeEach(async ({ context }) => {
  await context.exposeFunction('grantNotifications', () => context.grantPermissions(['notifications']));
  await context.addInitScript((subscription) => {
    Notification.requestPermission = () => window.grantNotifications();
    PushManager.prototype.subscribe = async () => ({ ...subscription, toJSON: () => subscription });
  }, SUBSCRIPTION);
});

function listDevices(app) {
  return app.db.selectFrom('pushDevices').select(['address', 'keys']).execute();
}

test('the first signup asks for permission and registers the browser', async ({ app, page, openAs }) => {
  const task = await createTask(await app.createPerson({ role: 'organiser' }));
  await openAs(await app.createPerson(), `/tasks/${task.id}`);
  const joinButton = page.getByRole('button', { name: /I.ll do it/ });
  await joinButton.waitFor();
  expect(await page.evaluate(() => Notification.permission)).toBe('default');

  await joinButton.click();

  await expect
    .poll(() => listDevices(app))
    .toEqual([{ address: SUBSCRIPTION.endpoint, keys: SUBSCRIPTION.keys }]);
});

test('the banner turns notifications on, and Settings says so', async ({ app, page, openAs }) => {
  const volunteer = await app.createPerson();
  await joinTask(volunteer, await createTask(await app.createPerson({ role: 'organiser' })));
  await openAs(volunteer, '/my-tasks');

  await page.getByRole('button', { name: 'Turn on notifications' }).click();

  await expect(page.getByText('Notifications are off')).toBeHidden();
  await page.getByRole('link', { name: 'Settings' }).click();
  await expect(page.getByText('Notifications are on')).toBeVisible();
});

test('a push is displayed, and tapping it opens its task', async ({ app, context, page, openAs }) => {
  const task = await createTask(await app.createPerson({ role: 'organiser' }));
  await context.grantPermissions(['notifications']);
  await openAs(await app.createPerson());
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const [worker] = context.serviceWorkers();

  await worker.evaluate(
    (payload) => self.dispatchEvent(new PushEvent('push', { data: JSON.stringify(payload) })),
    { title: 'Your task starts soon', data: { path: `/tasks/${task.id}` } },
  );
  await expect
    .poll(() => worker.evaluate(async () => (await self.registration.getNotifications())[0]?.title))
    .toBe('Your task starts soon');
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(new NotificationEvent('notificationclick', { notification }));
  });

  await expect(page.getByRole('heading', { level: 1, name: 'Clean the hall' })).toBeVisible();
});
