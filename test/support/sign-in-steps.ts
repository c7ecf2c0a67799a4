import { getLatestCode } from './code-fixtures';

/** Starts on the first screen, and resolves once the code field is shown. */
export async function submitContact(page, contact) {
  await page.getByRole('textbox', { name: 'Mobile number or e-mail address' }).fill(contact);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').waitFor();
}

/** Starts on the first screen. The last digit submits the code. */
export async function signInThroughScreens(app, page, contact) {
  await submitContact(page, contact);
  await page.getByLabel('6-digit code').fill(getLatestCode(app));
}

/** Fills in only what profile setup requires, and submits it. */
export async function submitProfile(page, { name = 'Amina Yusuf', postcode = 'LS6 1JD' } = {}) {
  await page.getByLabel('Your name').fill(name);
  await page.getByLabel('Your postcode').fill(postcode);
  await page.getByRole('checkbox', { name: 'I agree' }).check();
  await page.getByRole('button', { name: /^Show me (tasks|the task)$/ }).click();
}
