import { unusedEmail, unusedPhone } from '../../../server/test/support/account-fixtures.js';
import { expect, test } from './support/test.js';

test('check 1: a fresh account sees the empty messages of Bookmarks and History', async ({
  stack,
  phone,
}) => {
  await phone.open();
  await phone.signIn(await stack.signedInCustomer());
  await phone.press('Continue');

  await phone.openTab('Bookmarks');
  await expect(phone.text('Bookmark shops to hear when they start service.')).toBeVisible();

  await phone.openTab('History');
  await expect(phone.text('Your verified visits will appear here.')).toBeVisible();
});

test('a newcomer creates an account with the code from their mail', async ({ stack, phone }) => {
  const account = { email: unusedEmail(), password: 'a long enough password' };
  await phone.open();

  await phone.press('Create an account');
  await phone.fill('Display name', 'Night owl');
  await phone.fill('Email address', account.email);
  await phone.fill('Password', account.password);
  await phone.press('Send code');
  await phone.fill('6-digit code', await stack.inbox.nextCodeFor(account.email));
  await phone.press('Create account');

  await expect(phone.heading('Welcome to Hanip')).toBeVisible();
  expect((await stack.logIn(account)).body.user).toMatchObject({ displayName: 'Night owl' });
});

test('a phone number signs in with the code that was texted to it', async ({ stack, phone }) => {
  const number = unusedPhone();
  await phone.open();

  await phone.openTab('Phone');
  await phone.fill('Phone number', number.replace('+82', '0'));
  await phone.press('Send code');
  await phone.fill('6-digit code', await stack.inbox.nextCodeFor(number));
  await phone.press('Sign in');

  await expect(phone.heading('Welcome to Hanip')).toBeVisible();
});

test('a newcomer agrees, passes the permission step and reaches the map', async ({
  stack,
  phone,
  page,
}) => {
  const account = { email: unusedEmail(), password: 'a long enough password' };
  await stack.signUp(account);
  await phone.open();
  await phone.signIn(account);

  await page.getByRole('checkbox', { name: 'Agree to all' }).click();
  await phone.press('Agree and continue');
  await phone.press('Continue');

  await expect(phone.button('Settings')).toBeVisible();
  expect((await stack.logIn(account)).body.user).toMatchObject({ hasAgreed: true });
});

test('a forgotten password is reset with the code from the mail', async ({ stack, phone }) => {
  const { email } = await stack.signedInCustomer();
  const password = 'a password to remember';
  await phone.open();

  await phone.press('Forgot password?');
  await phone.fill('Email address', email);
  await phone.press('Send code');
  await phone.fill('6-digit code', await stack.inbox.nextCodeFor(email));
  await phone.fill('New password', password);
  await phone.press('Save and sign in');

  await expect(phone.heading('Before you start')).toBeVisible();
  expect((await stack.logIn({ email, password })).status).toBe(200);
});

test('on a small phone, the news of a new code leaves the form clear', async ({ phone, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.open();
  await phone.press('Forgot password?');
  await phone.fill('Email address', unusedEmail());
  await phone.press('Send code');

  await phone.press('Send a new code');

  const toast = phone.text('A new code is on its way.');
  await expect(toast).toBeInViewport({ ratio: 1 });
  const { y, height } = await toast.boundingBox();
  const firstField = await page.getByLabel('6-digit code').boundingBox();
  expect(y + height).toBeLessThan(firstField.y);
});

test('a sign-out made offline takes the phone off the alerts once it is connected again', async ({
  stack,
  phone,
  context,
  allowInConsole,
}) => {
  allowInConsole('ERR_INTERNET_DISCONNECTED');
  const customer = await stack.signedInCustomer();
  const pushTokens = () =>
    stack.database.query('SELECT token FROM push_tokens WHERE user_id = $1', [customer.id]);
  await phone.openAs(customer, { at: await stack.offeringShop() });
  await phone.press('Settings');
  await expect.poll(pushTokens).toHaveLength(1);
  await context.setOffline(true);
  await phone.press('Sign out');
  await expect(phone.button('Sign in')).toBeVisible();

  await context.setOffline(false);

  await expect.poll(pushTokens).toEqual([]);
});

test('a double tap on Delete account leaves its warning waiting', async ({
  stack,
  phone,
  page,
}) => {
  const customer = await stack.signedInCustomer();
  await phone.openAs(customer, { at: await stack.offeringShop() });
  await phone.press('Settings');

  await phone.button('Delete account').dblclick({ delay: 100 });

  await expect(page.getByRole('checkbox')).not.toBeChecked();
  await expect(phone.button('Delete')).toBeDisabled();
});

test('an account is deleted once the box is ticked', async ({ stack, phone, page }) => {
  const customer = await stack.signedInCustomer();
  await phone.openAs(customer, { at: await stack.offeringShop() });
  await phone.press('Settings');
  await phone.press('Delete account');

  await page.getByRole('checkbox').click();
  await phone.press('Delete');

  await expect(phone.text('Your account is deleted.')).toBeVisible();
  expect((await stack.logIn(customer)).status).toBe(401);
});
