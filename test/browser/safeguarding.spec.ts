import { expect, test } from '../support/browser';
import { waitForCachedText, waitForServiceWorker } from '../support/offline-steps';
import { createVisit, listAttentionIds } from '../support/safeguarding-fixtures';
import { atTime, createTask } from '../support/task-fixtures';

const CONTACT = { name: 'Ruth Adler', title: 'Trustee', phone: '0113 496 0000', email: '' };
let coordinator, organiser;

test.beforeEach(async ({ app }) => {
  coordinator = await app.createPerson({ role: 'coordinator', displayName: 'Zehra Kaya' });
  organiser = await app.createPerson({ role: 'organiser', displayName: 'Omar Nasser' });
});

test('a volunteer raises a concern from a task', async ({ app, page, openAs }) => {
  const task = await createTask(organiser);
  await openAs(await app.createPerson(), `/tasks/${task.id}`);

  await page.getByRole('link', { name: 'Raise a concern' }).click();
  await page.getByRole('radio', { name: 'An organiser' }).click();
  await page.getByLabel('What happened?').fill('The ladder is broken.');
  await expect(page.getByRole('button', { name: 'Call 999' })).toBeVisible();
  await page.getByRole('button', { name: 'Send to the coordinators' }).click();

  await expect(page.getByText('The coordinators have been told')).toBeVisible();
  const [concernId] = await listAttentionIds(coordinator, 'concerns');
  expect(await coordinator.get(`/api/concerns/${concernId}`)).toMatchObject({
    task: { id: task.id },
    subjects: [{ id: organiser.id }],
  });
});

test('a suspended Arabic reader’s concern about the only coordinator leads to the contacts', async ({
  app,
  page,
  openAs,
}) => {
  const volunteer = await app.createPerson({ locale: 'ar' });
  await coordinator.put('/api/safeguarding/contacts', { contacts: [CONTACT] });
  await coordinator.patch(`/api/people/${volunteer.id}`, { suspended: true });
  await openAs(volunteer, '/concerns/new');

  await page.getByRole('radio', { name: 'أحد المنسّقين' }).click();
  await page.getByLabel('ماذا حدث؟').fill('أُوقف حسابي دون سبب.');
  await page.getByRole('button', { name: 'إرسال إلى المنسّقين' }).click();

  await expect(page.getByRole('button', { name: CONTACT.phone })).toBeVisible();
});

test('a coordinator logs a phone call, adds a note and closes it', async ({ page, openAs }) => {
  await openAs(coordinator, '/coordinate/concerns');
  await page.getByRole('link', { name: 'Log a phone call' }).click();
  await page.getByRole('radio', { name: 'A neighbour we help' }).click();
  await page.getByLabel('What happened?').fill('The house is very cold.');
  await page.getByRole('button', { name: 'Save the concern' }).click();

  await page.getByRole('button', { name: 'I’m looking into it' }).click();
  const noteField = page.getByLabel('Note or outcome');
  await noteField.fill('Rang her son.');
  await page.getByRole('button', { name: 'Add note' }).click();
  await expect(noteField).toBeEmpty();
  await page.getByRole('button', { name: 'Close with this outcome' }).click();
  await expect(page.getByRole('alert')).toHaveText('Write what was decided before you close it.');
  await noteField.fill('The boiler is mended.');
  await page.getByRole('button', { name: 'Close with this outcome' }).click();

  await expect(page.getByRole('status')).toHaveText('The concern is closed.');
  await expect(page.getByRole('main')).toContainText(/Outcome.The boiler is mended\./);
  await expect(page.getByText('Rang her son.')).toBeVisible();
});

test('an overdue visit leads from Needs attention to its alert, and leaves it once cleared', async ({
  app,
  page,
  openAs,
}) => {
  const { task } = await createVisit(app, organiser);
  await app.advanceTo(atTime('11:00'));
  await openAs(coordinator, '/coordinate');

  await page.getByRole('link', { name: task.title }).click();
  await expect(page.getByRole('alert')).toContainText('Nobody had checked in by 10:30.');
  await page.getByRole('button', { name: 'Everyone is safe' }).click();
  await page.getByRole('button', { name: 'Yes, clear the alert' }).click();
  await expect(page.getByText('The alert is cleared.')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Needs attention' })).toBeVisible();
  await expect(page.getByRole('link', { name: task.title })).toBeHidden();
});

test('a coordinator finds who has seen an address from its postcode', async ({ app, page, openAs }) => {
  const { first } = await createVisit(app, organiser);
  await openAs(coordinator, '/coordinate');

  await page.getByRole('link', { name: 'Who has seen an address?' }).click();
  await page.getByLabel('The home’s postcode').fill('ls6 2ab');
  await page.getByRole('button', { name: 'Find out' }).click();

  await expect(page.getByText('People who were shown it: 3')).toBeVisible();
  await expect(page.getByRole('link', { name: first.displayName })).toBeVisible();
});

test('a coordinator names a safeguarding contact and returns to the remaining steps', async ({
  page,
  openAs,
}) => {
  await openAs(coordinator, '/coordinate');

  await page.getByRole('link', { name: 'Name a safeguarding contact' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(CONTACT.name);
  await page.getByRole('textbox', { name: 'Phone' }).fill(CONTACT.phone);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('link', { name: 'Name your community' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Name a safeguarding contact' })).toBeHidden();
  expect(await organiser.get('/api/safeguarding/contacts')).toMatchObject({
    contacts: [{ name: CONTACT.name }],
  });
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the safeguarding contacts are readable without having been opened', async ({
    page,
    context,
    openAs,
  }) => {
    await coordinator.put('/api/safeguarding/contacts', { contacts: [CONTACT] });
    await openAs(organiser, '/');
    await waitForCachedText(page, CONTACT.name);
    await waitForServiceWorker(page);

    await context.setOffline(true);
    await page.goto('/safeguarding');

    await expect(page.getByRole('button', { name: CONTACT.phone })).toBeVisible();
  });
});
