import { expect, expectAccessible, test } from '../support/browser';
import { getLatestCode, getWrongCode } from '../support/code-fixtures';
import { signInThroughScreens, submitContact, submitProfile } from '../support/sign-in-steps';
import { createTask } from '../support/task-fixtures';

test('1. New account', async ({ app, page }) => {
  await page.goto('/');
  await signInThroughScreens(app, page, 'Amina@Example.org');
  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();

  await submitProfile(page);
  await expect(page.getByText('No tasks fit right now')).toBeVisible();

  await createTask(await app.createPerson({ role: 'organiser' }));
  await page.reload();
  await expect(page.getByText('Clean the hall')).toBeVisible();
});

test('a bad postcode is reported beside its field, and nothing typed is lost', async ({ app, page }) => {
  await page.goto('/sign-in');
  await signInThroughScreens(app, page, 'amina@example.org');
  await submitProfile(page, { postcode: 'ZZ99 9ZZ' });

  await expect(page.getByRole('alert').filter({ hasText: 'Postcode not found' })).toBeInViewport();
  await expect(page.getByLabel('Your postcode')).toBeFocused();
  await expect(page.getByLabel('Your name')).toHaveValue('Amina Yusuf');
});

test('an Arabic reader signs in by phone with Arabic-Indic digits', async ({ app, page }) => {
  await page.goto('/sign-in');
  await page.getByRole('radio', { name: 'العربية' }).click();
  await page.getByLabel('رقم الجوال أو البريد الإلكتروني').fill('٠٧٧٠٠ ٩٠٠١٢٣');
  await page.getByRole('button', { name: 'إرسال الرمز' }).click();

  await expect(page.getByLabel('الرمز المكوّن من 6 أرقام')).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.type([...getLatestCode(app)].map((digit) => '٠١٢٣٤٥٦٧٨٩'[digit]).join(' '));

  await expect(page.getByRole('heading', { name: 'إعداد ملفك الشخصي' })).toBeVisible();
  expect(app.messages).toMatchObject([{ to: '+447700900123' }]);
});

test('a wrong code shows an inline error, and the right one can be typed straight after it', async ({
  app,
  page,
}) => {
  await page.goto('/sign-in');
  await submitContact(page, 'amina@example.org');
  await page.keyboard.type(getWrongCode(getLatestCode(app)));
  await expect(page.getByRole('alert')).toHaveText('That code is not right. Tries left: 4.');

  await page.keyboard.type(getLatestCode(app));
  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});

test('the code screen survives a restart, and offers a resend after 60 seconds', async ({ app, page }) => {
  await page.goto('/sign-in');
  await submitContact(page, 'amina@example.org');
  await page.reload();
  const resendButton = page.getByRole('button', { name: 'Send a new code' });
  await expect(resendButton).toBeDisabled();

  app.addClockMinutes(2);
  await page.clock.setFixedTime(Date.now() + 120_000);
  await resendButton.click();
  await expect(page.getByText('We have sent a new code')).toBeVisible();
  expect(app.messages).toHaveLength(2);
});

test('going back to check the contact keeps the code that was sent', async ({ app, page }) => {
  await page.goto('/sign-in');
  await submitContact(page, 'amina@example.org');
  await page.getByRole('button', { name: 'Back' }).click();
  await signInThroughScreens(app, page, 'amina@example.org');
  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
  expect(app.messages).toHaveLength(1);
});

test('an unreachable server gives "Can\'t send code, try again"', async ({ page }) => {
  await page.route('**/api/auth/code', (route) => route.abort());
  await page.goto('/sign-in');
  await page.getByRole('textbox').fill('amina@example.org');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText("Can't send code, try again");
});

test('without SMS the first screen asks for an e-mail address only', async ({ app, page }) => {
  const { codeSender } = app.services;
  const { channels } = codeSender;
  codeSender.channels = ['email'];
  try {
    await page.goto('/sign-in');
    await expect(page.getByRole('textbox')).toHaveAccessibleName('E-mail address');
  } finally {
    codeSender.channels = channels;
  }
});
