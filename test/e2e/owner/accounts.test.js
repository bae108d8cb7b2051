import { DAY_MS } from '@hanip/rules';
import { unusedEmail } from '../../../server/test/support/account-fixtures.js';
import { OwnerCenter } from './support/owner-center.js';
import { expect, test } from './support/test.js';

async function askForCode(center, link, email) {
  await center.open();
  await center.link(link).click();
  await expect(center.button('Send code')).toBeVisible();
  await center.fill({ 'Email address': email });
  await center.button('Send code').click();
}

test('a new owner signs up with a mailed code', async ({ center, stack }) => {
  const email = unusedEmail();
  await askForCode(center, 'Create an account', email);

  const code = await stack.inbox.nextCodeFor(email);
  await center.fill({ '6-digit code': code, 'Your name': 'Barista', Password: 'slow afternoons' });
  await center.page.getByLabel("I agree to the owners' terms").check();
  await center.button('Create account').click();

  await expect(center.heading('Register your shop')).toBeVisible();
  const login = await stack.logIn({ email, password: 'slow afternoons', role: 'owner' });
  expect(login.body.user).toMatchObject({ hasAgreed: true });
});

test("there is no signing up without the owners' terms", async ({ center, stack }) => {
  const email = unusedEmail();
  await askForCode(center, 'Create an account', email);
  const code = await stack.inbox.nextCodeFor(email);
  await center.fill({ '6-digit code': code, 'Your name': 'Barista', Password: 'slow afternoons' });

  await center.button('Create account').click();

  await expect(center.page.getByText('Tick this to create your account.')).toBeVisible();
});

test.describe('after a wrong code', () => {
  const REFUSAL = 'That code is wrong or has expired.';

  test.beforeEach(async ({ center, allowInConsole }) => {
    allowInConsole('status of 401');
    await askForCode(center, 'Forgot password?', unusedEmail());
    await center.fill({ '6-digit code': '123456', 'New password': 'slow afternoons' });
    await center.button('Save and sign in').click();
    await center.announced(REFUSAL).waitFor();
  });

  test('the focus goes to its field, which has the refusal', async ({ center }) => {
    await expect(center.field('6-digit code')).toBeFocused();
    await expect(center.field('6-digit code')).toHaveAccessibleDescription(REFUSAL);
  });

  test('a new code takes the refusal away', async ({ center }) => {
    await center.button('Send a new code').click();

    await expect(center.announced(REFUSAL)).toBeHidden();
  });

  test('a new code leaves the password typed', async ({ center }) => {
    await center.button('Send a new code').click();
    await center.announced('A new code is on its way.').waitFor();

    await expect(center.field('New password')).toHaveValue('slow afternoons');
  });
});

test('the code can still be entered after the tab reloads', async ({ center, page }) => {
  const email = unusedEmail();
  await askForCode(center, 'Create an account', email);
  await expect(center.field('6-digit code')).toBeVisible();

  await page.reload();

  await expect(center.announced(`Enter the code we sent to ${email}.`)).toBeVisible();
});

test('"Send a new code" mails another', async ({ center, stack }) => {
  const email = unusedEmail();
  await askForCode(center, 'Create an account', email);

  await center.button('Send a new code').click();

  await expect(center.announced('A new code is on its way.')).toBeVisible();
  expect(stack.inbox.mails.filter((mail) => mail.to === email)).toHaveLength(2);
});

test('a refused mailbox is faulted beside its field', async ({ center, stack, allowInConsole }) => {
  allowInConsole('status of 400');
  const email = unusedEmail();
  stack.inbox.refusals.set(email, '5.1.1 User unknown');

  await askForCode(center, 'Create an account', email);

  await expect(center.field('Email address')).toHaveAccessibleDescription(/Check the address/);
});

test('an email at a Hangul domain is kept as it was typed', async ({ center }) => {
  await askForCode(center, 'Create an account', 'owner@예시가게.kr');

  await expect(center.announced('Enter the code we sent to owner@예시가게.kr.')).toBeVisible();
});

test('correcting a mistyped email keeps the rest of the form', async ({ center }) => {
  await askForCode(center, 'Create an account', unusedEmail());
  await center.fill({ 'Your name': 'Barista' });

  await center.button('Change email').click();
  await center.fill({ 'Email address': unusedEmail() });
  await center.button('Send code').click();

  await expect(center.field('Your name')).toHaveValue('Barista');
});

test('an owner who forgot their password chooses a new one', async ({ center, stack }) => {
  const { email } = (await stack.approvedShop()).owner;
  await askForCode(center, 'Forgot password?', email);

  const password = 'slow afternoons';
  await center.fill({
    '6-digit code': await stack.inbox.nextCodeFor(email),
    'New password': password,
  });
  await center.button('Save and sign in').click();

  await expect(center.heading('Quiet right now?')).toBeVisible();
  const login = await stack.guest.post('/auth/login', { email, password, role: 'owner' });
  expect(login.status).toBe(200);
});

test("signing in opens the shop's day", async ({ center, stack }) => {
  const shop = await stack.offeringShop();
  await center.open();

  await center.signIn(shop.owner);

  await expect(center.card('On the map now')).toContainText('Americano');
});

test('a wrong password is announced', async ({ center, stack, allowInConsole }) => {
  allowInConsole('status of 401');
  const { email } = await stack.signedInOwner();
  await center.open();

  await center.signIn({ email, password: 'not this one' });

  await expect(center.announced('Wrong email or password.')).toBeVisible();
});

test('a banned owner is told whom to write to', async ({ allowInConsole, center, stack }) => {
  allowInConsole('status of 403');
  const [owner, operator] = [await stack.signedInOwner(), await stack.signedInOperator()];
  await operator.post(`/operator/accounts/${owner.id}/ban`, { reason: 'Abuse' }).expect(204);
  const { body: company } = await operator.get('/operator/company');
  await center.open();

  await center.signIn(owner);

  await expect(center.announced('This account is banned')).toContainText(company.contactEmail);
});

test.describe('when a sign-in has expired', () => {
  test.beforeEach(({ allowInConsole }) => allowInConsole('status of 401'));

  async function openMenuTooLate({ center, stack }) {
    const shop = await stack.approvedShop();
    await stack.age.signInsOf(shop.owner, 91 * DAY_MS);
    await center.openShop(shop, '/menu');
    return shop.owner;
  }

  test('the form says so', async ({ center, stack }) => {
    await openMenuTooLate({ center, stack });

    await expect(center.announced("You've been signed out.")).toBeVisible();
  });

  test('signing in leads back to the same page', async ({ center, stack }) => {
    const owner = await openMenuTooLate({ center, stack });

    await center.signIn(owner);

    await expect(center.heading('Menu')).toBeVisible();
  });
});

test('signing out ends the token on the server', async ({ center, stack }) => {
  const shop = await stack.approvedShop();
  await center.openShop(shop);

  await center.signOut();

  await expect.poll(async () => (await shop.owner.get('/me')).status).toBe(401);
});

test('signing out in one tab signs the others out', async ({ center, context, stack }) => {
  await center.openShop(await stack.approvedShop());
  const otherTab = new OwnerCenter(await context.newPage(), center.origin);
  await otherTab.cutSocket();
  await otherTab.stopPolling();
  await otherTab.open();
  await expect(otherTab.heading('Quiet right now?')).toBeVisible();

  await center.signOut();

  await expect(otherTab.heading('Sign in')).toBeVisible();
});

test('the next owner to sign in sees nothing of the last', async ({ center, page, stack }) => {
  await center.openShop(await stack.approvedShop({ name: 'Morning Moon' }));
  await expect(page.getByText('Morning Moon')).toBeVisible();
  await center.signOut();
  // With the list unanswered, only the cache could put a shop on the screen.
  await page.route('**/owner/shops', () => {});

  await center.signIn(await stack.signedInOwner());

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByText('Morning Moon')).toBeHidden();
});
