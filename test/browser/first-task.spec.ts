import { expect, test } from '../support/browser';
import { loadInventedPostcodes } from '../support/postcodes';
import { signInThroughScreens, submitProfile } from '../support/sign-in-steps';
import { atTime, createTask } from '../support/task-fixtures';

test('a new person signs in, finds a task, does it and earns 2 dates', async ({ app, page }) => {
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).click();
  const taskCard = page.getByRole('link', { name: 'Clean the hall' });
  await loadInventedPostcodes(app);
  await createTask(await app.createPerson({ role: 'organiser' }), { areaPostcode: 'LS1 3AD' });

  await test.step('sign in and set up a profile', async () => {
    await page.goto('/');
    await signInThroughScreens(app, page, 'amina@example.org');
    await submitProfile(page, { postcode: 'LS6 1JD' });
  });

  await test.step('find the task in the list and on the map', async () => {
    await expect(taskCard).toContainText('Little London & Woodhouse');
    await page.getByRole('radio', { name: 'Map' }).click();
    await pressButton('Little London & Woodhouse, LS1 3AD: 1 task');
    await taskCard.click();
  });

  await test.step('commit and see the address', async () => {
    await pressButton('I’ll do it');
    await expect(page.getByRole('button', { name: '1 Example Street' })).toBeVisible();
  });

  await test.step('start, and finish 90 minutes later', async () => {
    await app.advanceTo(atTime('10:00'));
    await page.goto('/');
    await pressButton('I’ve started');
    await expect(page.getByText('Started at 10:00')).toBeVisible();
    await app.advanceTo(atTime('11:30'));
    await page.reload();
    await pressButton('I’ve finished');
    await pressButton('Yes, I’ve finished');
  });

  await test.step('give feedback and see the dates', async () => {
    await page.getByRole('radio', { name: '5 out of 5' }).click();
    await pressButton('Send');
    await page.getByRole('link', { name: 'See my dates' }).click();
    await expect(page.getByRole('heading', { name: 'My dates' })).toBeVisible();
    await expect(taskCard).toContainText('2 dates');
  });
});
