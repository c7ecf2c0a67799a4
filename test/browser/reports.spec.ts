import { expect, expectAccessible, test } from '../support/browser';
import { downloadCsv, openPrintedDocument } from '../support/browser-exports';
import { listBrokenWords } from '../support/layout-checks';
import { addGuest, createDoneTask } from '../support/roster-fixtures';
import { createTask } from '../support/task-fixtures';

/** An A4 page inside the printout's margins, in CSS pixels. */
const A4_CONTENT_SIZE = { width: 673, height: 1002 };

test('the register downloads as CSV with a byte order mark and no formula', async ({ app, page, openAs }) => {
  const organiser = await app.createPerson({ role: 'organiser' });
  const task = await createTask(organiser, { capacity: 3 });
  for (const name of ['=1+1', 'İsmail', 'مريم']) await addGuest(organiser, task, { name });
  await openAs(organiser, `/organise/${task.id}/register`);

  const { fileName, text } = await downloadCsv(page);

  expect(fileName).toBe('register-2027-06-12.csv');
  expect(text.split('\r\n').map((line) => line.split(',')[0])).toEqual([
    '\ufeff"Name"',
    `"'=1+1"`,
    '"İsmail"',
    '"مريم"',
    '',
  ]);
});

test('the register prints right to left in Arabic, with markup as text', async ({ app, page, openAs }) => {
  const organiser = await app.createPerson({ role: 'organiser', locale: 'ar' });
  const task = await createTask(organiser, { title: '</title><i>Hall</i>' });
  await addGuest(organiser, task, { name: '<b>Sam</b>' });
  await openAs(organiser, `/organise/${task.id}/register`);

  const printout = await openPrintedDocument(page);

  await expect(printout.locator('html')).toHaveAttribute('dir', 'rtl');
  await expect(printout).toHaveTitle('</title><i>Hall</i>');
  await expect(printout.getByRole('cell').first()).toHaveText('<b>Sam</b>');
});

test.describe('after two tasks', () => {
  let coordinator, volunteer;

  test.beforeEach(async ({ app }) => {
    coordinator = await app.createPerson({ role: 'coordinator' });
    volunteer = await app.createPerson({ displayName: 'Ayşe' });
    await createDoneTask(app, coordinator, [volunteer], { day: '2027-06-12', minutes: 90 });
    await createDoneTask(app, coordinator, [volunteer], { day: '2027-07-10', category: 'stall' });
  });

  test('the report charts the chosen period', async ({ page, openAs }) => {
    await openAs(coordinator, '/coordinate/report');
    const monthChart = page.getByRole('group', { name: 'Hours by month' });
    await expect(monthChart).toHaveText('June 2027 1.5 July 2027 2', { useInnerText: true });

    await page.getByRole('radio', { name: 'Choose days' }).click();
    await page.getByLabel('Last day').fill('2027-06-30');

    await expect(monthChart).toHaveText('June 2027 1.5', { useInnerText: true });
    await expectAccessible(page);
  });

  test('the report downloads as CSV', async ({ page, openAs }) => {
    await openAs(coordinator, '/coordinate/report');

    expect((await downloadCsv(page)).text).toContain('"Category","Looking after a stall",1,2,0,1,0,0,0');
  });

  test('the report prints its totals on A4', async ({ page, openAs }) => {
    await openAs(coordinator, '/coordinate/report');

    const printout = await openPrintedDocument(page);

    await printout.setViewportSize(A4_CONTENT_SIZE);
    await expect(printout.getByRole('listitem')).toContainText(['1 People', '3.5 Hours', '2 Tasks unfilled']);
    expect(await listBrokenWords(printout.locator('th'))).toEqual([]);
  });

  test('a volunteer prints their hours without the task titles', async ({ page, openAs }) => {
    await openAs(volunteer, '/statement');
    await page.getByRole('checkbox', { name: 'List each task when printing' }).click();

    const printout = await openPrintedDocument(page);

    await expect(printout.getByRole('cell')).toHaveText(['Ayşe', '2 tasks', '3 hours 30 minutes']);
  });
});
