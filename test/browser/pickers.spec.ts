import { getTranslator } from '@volunteer/core/messages/all-translators';
import { expect, expectAccessible, test } from '../support/browser';
import { listSmallTargets } from '../support/layout-checks';
import { atTime, createTask, readTask } from '../support/task-fixtures';

// The browser's own inputs would show 06/12/2027 and 10:00 AM in this locale.
test.use({ locale: 'en-US', viewport: { width: 320, height: 640 } });

const t = getTranslator('ar');
let organiser, task;

test.beforeEach(async ({ app, openAs }) => {
  organiser = await app.createPerson({ role: 'organiser', locale: 'ar' });
  task = await createTask(organiser);
  await openAs(organiser, `/organise/${task.id}/edit`);
});

function getField(page, name) {
  return page.getByRole('textbox', { name: t(`posting.form.${name}`), exact: true });
}

test('a typed day and time are explained if unreadable, and otherwise shown in the app’s format', async ({
  page,
}) => {
  await getField(page, 'startTime').fill('9.3');
  await getField(page, 'day').fill('١٣/٧');
  await expect(page.getByRole('alert')).toHaveText(t('errors.time_unreadable'));

  await getField(page, 'startTime').fill('٩٣٠');
  await getField(page, 'endTime').fill('2.15pm');
  await expect(getField(page, 'day')).toHaveValue('13 يوليو 2027');
  await expect(getField(page, 'startTime')).toHaveValue('09:30');
  await page.getByRole('button', { name: t('posting.form.saveChanges') }).click();

  await expect
    .poll(() => readTask(organiser, task))
    .toMatchObject({ startsAt: atTime('09:30', '2027-07-13'), endsAt: atTime('14:15', '2027-07-13') });
});

test('the calendar is accessible, and its arrow keys follow the text direction', async ({ page }) => {
  const calendarButton = page.getByRole('button', { name: t('common.calendar.open') });
  await calendarButton.press('Enter');
  await expect(page.getByRole('button', { name: 'السبت 12 يونيو' })).toBeFocused();
  await expectAccessible(page);
  expect(await listSmallTargets(page)).toEqual([]);

  for (const key of ['ArrowLeft', 'PageDown', 'Enter']) await page.keyboard.press(key);

  await expect(getField(page, 'day')).toHaveValue('13 يوليو 2027');
  await expect(calendarButton).toBeFocused();
});
