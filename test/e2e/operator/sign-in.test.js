import { unusedEmail } from '../../../server/test/support/account-fixtures.js';
import { expect, test } from './support/test.js';

test('a new operator sets a password with a mailed code', async ({ desk, stack }) => {
  const login = { email: unusedEmail(), password: 'a long password' };
  await stack.operator('operators', 'add', login.email);

  await desk.open();
  await desk.link('Set a password').click();
  await expect(desk.heading('Set a password')).toBeVisible();
  await desk.fill({ 'Email address': login.email });
  await desk.button('Send code').click();
  const code = await stack.inbox.nextCodeFor(login.email);
  await desk.fill({ '6-digit code': code, 'New password': login.password });
  await desk.button('Save password').click();
  await expect(desk.announced('Your password is saved')).toBeVisible();
  expect((await stack.guest.post('/operator/auth/login/start', login)).ok).toBe(true);
});

test('an operator signs in with their password and a mailed code', async ({
  desk,
  page,
  stack,
}) => {
  const operator = await stack.signedInOperator();
  await desk.open();

  await desk.signIn(operator, stack.inbox);

  await expect(page.getByRole('banner')).toContainText(operator.email);
});

test('the screen clears after 30 idle minutes', async ({ desk, page, stack }) => {
  await page.clock.install();
  await desk.openAs(await stack.signedInOperator(), '/activity');
  await expect(desk.heading('Activity')).toBeVisible();
  await page.waitForLoadState('networkidle');

  await page.clock.fastForward('31:00');

  await expect(desk.announced('30 idle minutes')).toBeVisible();
});

test('a key press renews the sign-in', async ({ desk, page, stack }) => {
  await page.clock.install();
  await desk.openAs(await stack.signedInOperator(), '/activity');
  const renewal = page.waitForResponse('**/operator/sign-in/renew');

  await desk.heading('Activity').press('Tab');
  await page.clock.fastForward('00:10');

  expect((await renewal).status()).toBe(204);
});

test('signing out ends the token on the server', async ({ desk, stack }) => {
  const operator = await stack.signedInOperator();
  await desk.openAs(operator, '/activity');

  await desk.signOut();

  await expect(desk.heading('Sign in')).toBeVisible();
  await expect.poll(async () => (await operator.get('/operator/activity')).status).toBe(401);
});
