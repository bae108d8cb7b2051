import { SECOND_MS } from '@hanip/rules';
import {
  askForPhoneCode,
  button,
  customer,
  fill,
  fire,
  goOffline,
  launch,
  openTab,
  passTime,
  pins,
  press,
  records,
  screen,
  signInAs,
  signedInUser,
  traffic,
} from './support';

const RETRY = "We couldn't reach Hanip. Please try again.";

beforeEach(launch);

describe('by email', () => {
  test('leads through the permissions step to the map', async () => {
    records.addOfferingShop();

    await signInAs(customer);
    await press('Continue');

    expect(pins()).toEqual(['Corner Cafe, Americano']);
  });

  test('takes the address as a keyboard types it', async () => {
    await signInAs({ ...customer, email: ` ${customer.email.toUpperCase()} ` });

    expect(signedInUser()).toBe(customer);
  });

  test('shows a wrong password inline', async () => {
    await signInAs({ ...customer, password: 'not the password' });

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong email or password.');
  });

  test('keeps the email after a wrong password', async () => {
    await signInAs({ ...customer, password: 'not the password' });

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(customer.email);
  });

  test.each([
    [{ email: '' }, 'This is required.'],
    [{ email: 'nobody' }, 'Enter an email address like name@example.com.'],
    [{ password: '' }, 'This is required.'],
  ])('faults %o before anything is sent', async (changes, message) => {
    await signInAs({ ...customer, ...changes });

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(traffic.requests).toEqual([]);
  });

  test('hides the password until asked to show it', async () => {
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await press('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('times out after 10 s with a retry message, not an offline one', async () => {
    traffic.hold('POST /auth/login');
    await signInAs(customer);

    await passTime(9 * SECOND_MS);
    expect(button('Sign in')).toBeBusy();

    await passTime(SECOND_MS);
    expect(screen.getByRole('alert')).toHaveTextContent(RETRY);
  });

  test('works on a second try after a failure', async () => {
    traffic.fail('POST /auth/login');
    await signInAs(customer);
    traffic.mend('POST /auth/login');

    await press('Sign in');

    expect(signedInUser()).toBe(customer);
  });

  test('says so when offline', async () => {
    await goOffline();

    await signInAs(customer);

    expect(screen.getByRole('alert')).toHaveTextContent("You're offline.");
  });

  test.each([
    [
      'an outage',
      { status: 503, code: 'UNAVAILABLE' },
      'Hanip is unavailable for a moment. Please try again.',
    ],
    [
      'an unknown refusal',
      { status: 500, code: 'NOT_YET_INVENTED' },
      'Something went wrong. Please try again.',
    ],
    [
      'a rate limit',
      { status: 429, code: 'RATE_LIMITED', retryAfterSeconds: 841 },
      'Too many tries. Try again in 15 min.',
    ],
  ])('words %s', async (_case, refusal, message) => {
    traffic.fail('POST /auth/login', refusal);

    await signInAs(customer);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test.each([
    ['a wrong password', { status: 401, code: 'UNAUTHORIZED' }],
    ['a rate limit', { status: 429, code: 'RATE_LIMITED', retryAfterSeconds: 60 }],
  ])('drops the error of %s when the email is corrected', async (_case, refusal) => {
    traffic.fail('POST /auth/login', refusal);
    await signInAs(customer);
    expect(screen.getByRole('alert')).toBeOnTheScreen();

    await fill('Email address', 'other@example.com');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('sends once though the return key is pressed while it waits', async () => {
    traffic.hold('POST /auth/login');
    await signInAs(customer);

    await fire(screen.getByLabelText('Password'), 'submitEditing');

    expect(traffic.to('POST /auth/login')).toHaveLength(1);
  });

  test('keeps what was typed while the other method is looked at', async () => {
    await fill('Email address', customer.email);

    await openTab('Phone');
    await openTab('Email');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(customer.email);
  });
});

describe('by phone', () => {
  const NUMBER = '+821023456789';

  async function enterCode(code) {
    await fill('6-digit code', code);
    await press('Sign in');
  }

  test('signs in with the code that was texted', async () => {
    await askForPhoneCode();

    await enterCode(records.codes.get(NUMBER).code);

    expect(signedInUser().phone).toBe(NUMBER);
  });

  test('shows the number as it was read, on one line', async () => {
    await askForPhoneCode('+82 1023456789');

    expect(screen.getByText(/we sent to 010\u20112345\u20116789/)).toBeOnTheScreen();
  });

  test('faults a number that cannot be one', async () => {
    await askForPhoneCode('12345');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a mobile number like 010-1234-5678. Start a foreign one with + and its country code.',
    );
  });

  test("suggests email once the day's texts are used up", async () => {
    const refusal = { status: 429, code: 'RATE_LIMITED', reason: 'dailyTexts' };
    traffic.fail('POST /auth/phone/start', refusal);

    await askForPhoneCode();

    expect(screen.getByRole('alert')).toHaveTextContent(/Use email/);
  });

  test('shows a wrong code inline, not as a sign-out', async () => {
    await askForPhoneCode();
    records.codes.get(NUMBER).code = '111111';

    await enterCode('222222');

    expect(screen.getByRole('alert')).toHaveTextContent('That code is wrong or has expired.');
    expect(screen.queryByText(/signed out/)).toBeNull();
  });

  test('faults a short code', async () => {
    await askForPhoneCode();

    await enterCode('123');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter all 6 digits.');
  });

  test('sends a new code when asked', async () => {
    await askForPhoneCode();

    await press('Send a new code');

    expect(traffic.to('POST /auth/phone/start')).toHaveLength(2);
    expect(screen.getByText('A new code is on its way.')).toBeOnTheScreen();
  });

  test('goes back to correct the number', async () => {
    await askForPhoneCode();

    await press('Change number');

    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('010-2345-6789');
  });
});
