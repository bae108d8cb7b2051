import {
  customer,
  fill,
  launch,
  launchAtSettings,
  openTab,
  press,
  records,
  screen,
  signInAs,
  signedInUser,
  traffic,
} from './support';

describe('creating an account', () => {
  const EMAIL = 'new@example.com';

  async function askForCode(email = EMAIL) {
    await launch();
    await press('Create an account');
    await fill('Display name', 'Waffle Fan');
    await fill('Email address', email);
    await fill('Password', 'long enough');
    await press('Send code');
  }

  async function enterCode(code = records.codes.get(EMAIL).code) {
    await fill('6-digit code', code);
    await press('Create account');
  }

  async function enterWrongCode() {
    records.codes.get(EMAIL).code = '111111';
    await enterCode('222222');
  }

  test('suggests signing in after a lost reply', async () => {
    await askForCode();
    traffic.drop('POST /auth/signup/verify');
    await enterCode();
    traffic.mend('POST /auth/signup/verify');

    await press('Create account');

    expect(screen.getByRole('alert')).toHaveTextContent(/may have gone through. Sign in/);
  });

  test('says to ask for a new code once its tries are used', async () => {
    await askForCode();
    const refusal = { status: 401, code: 'UNAUTHORIZED', fields: { code: 'spentCode' } };
    traffic.fail('POST /auth/signup/verify', refusal);

    await enterCode();

    expect(screen.getByRole('alert')).toHaveTextContent(/Ask for a new one/);
  });

  test('says to check an address that the mail server refuses', async () => {
    const refusal = { status: 400, code: 'INVALID', fields: { email: 'refusedEmail' } };
    traffic.fail('POST /auth/signup/start', refusal);

    await askForCode();

    expect(screen.getByRole('alert')).toHaveTextContent(/Check the address/);
  });

  test('says to check an address that is refused only when a new code is sent', async () => {
    await askForCode();
    const refusal = { status: 400, code: 'INVALID', fields: { email: 'refusedEmail' } };
    traffic.fail('POST /auth/signup/start', refusal);

    await press('Send a new code');

    expect(screen.getByText(/Check the address/)).toBeOnTheScreen();
  });

  test("drops a wrong code's error when a new code is sent", async () => {
    await askForCode();
    await enterWrongCode();

    await press('Send a new code');

    expect(screen.queryByText(/code is wrong/)).toBeNull();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('takes the new code after a wrong one', async () => {
    await askForCode();
    await enterWrongCode();
    await press('Send a new code');

    await enterCode();

    expect(signedInUser().email).toBe(EMAIL);
  });

  test("drops a taken email's error when the email is changed", async () => {
    await askForCode(customer.email);
    await enterCode(records.codes.get(customer.email).code);

    await press('Change email');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test.each([
  ['a wrong password', { status: 401, code: 'UNAUTHORIZED' }],
  ['a rate limit', { status: 429, code: 'RATE_LIMITED', retryAfterSeconds: 60 }],
])('the error of %s goes when the email is corrected', async (_case, refusal) => {
  await launch();
  traffic.fail('POST /auth/login', refusal);
  await signInAs(customer);
  expect(screen.getByRole('alert')).toBeOnTheScreen();

  await fill('Email address', 'other@example.com');

  expect(screen.queryByRole('alert')).toBeNull();
});

describe('asking for a text', () => {
  async function askForText() {
    await launch();
    await openTab('Phone');
    await fill('Phone number', '+82 1023456789');
    await press('Send code');
  }

  test('shows the number as it was read, on one line', async () => {
    await askForText();

    expect(screen.getByText(/we sent to 010\u20112345\u20116789/)).toBeOnTheScreen();
  });

  test("suggests email once the day's texts are used up", async () => {
    const refusal = { status: 429, code: 'RATE_LIMITED', reason: 'dailyTexts' };
    traffic.fail('POST /auth/phone/start', refusal);

    await askForText();

    expect(screen.getByRole('alert')).toHaveTextContent(/Use email/);
  });
});

describe('Settings', () => {
  test('shows a number as people write it', async () => {
    Object.assign(customer, { email: null, phone: '+821023456789' });

    await launchAtSettings();

    expect(screen.getByText('010-2345-6789')).toBeOnTheScreen();
  });

  test('shows a whole flag as the avatar', async () => {
    customer.displayName = '🇰🇷 Bagel Fan';

    await launchAtSettings();

    expect(screen.getByText('🇰🇷', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
