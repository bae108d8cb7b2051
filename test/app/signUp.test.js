import {
  customer,
  enterSignUpCode,
  giveSignUpDetails,
  goOffline,
  launch,
  press,
  records,
  screen,
  signUpAs,
  signedInUser,
  traffic,
} from './support';

const NEWCOMER = { displayName: 'Waffle Fan', email: 'new@example.com', password: 'long enough' };
const REFUSED_EMAIL = { status: 400, code: 'INVALID', fields: { email: 'refusedEmail' } };

function enterMailedCode() {
  return enterSignUpCode(records.codes.get(NEWCOMER.email).code);
}

beforeEach(launch);

test('signs the newcomer in once the mailed code is entered', async () => {
  await signUpAs(NEWCOMER);

  expect(signedInUser()).toMatchObject(NEWCOMER);
});

test.each([
  ['a blank name', { displayName: ' ' }, 'This is required.'],
  ['a long name', { displayName: 'a'.repeat(61) }, 'Use 60 characters or fewer.'],
  ['a short password', { password: '1234567' }, 'Use at least 8 characters.'],
])('faults %s before a code is sent', async (_case, changes, message) => {
  await giveSignUpDetails({ ...NEWCOMER, ...changes });

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(traffic.requests).toEqual([]);
});

test('says to check an address that the mail server refuses', async () => {
  traffic.fail('POST /auth/signup/start', REFUSED_EMAIL);

  await giveSignUpDetails(NEWCOMER);

  expect(screen.getByRole('alert')).toHaveTextContent(/Check the address/);
});

test.each([
  [
    'a recent deletion',
    { status: 409, code: 'RECENTLY_DELETED', remainingSeconds: 90 * 60 },
    /You can sign up again in 01:30/,
  ],
  [
    'a code whose tries are used',
    { status: 401, code: 'UNAUTHORIZED', fields: { code: 'spentCode' } },
    /Ask for a new one/,
  ],
  [
    'a rule that the app does not know',
    { status: 400, code: 'INVALID', fields: { code: 'notYetInvented' } },
    'Check this and try again.',
  ],
  [
    'a field of the step before',
    { status: 400, code: 'INVALID', fields: { email: 'invalidEmail' } },
    "Something here wasn't accepted. Check it and try again.",
  ],
])('words a refusal about %s', async (_case, refusal, message) => {
  traffic.fail('POST /auth/signup/verify', refusal);

  await signUpAs(NEWCOMER);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('suggests signing in after a lost reply', async () => {
  traffic.drop('POST /auth/signup/verify');
  await signUpAs(NEWCOMER);
  traffic.mend('POST /auth/signup/verify');

  await press('Create account');

  expect(screen.getByRole('alert')).toHaveTextContent(/may have gone through. Sign in/);
});

describe('an email that already has an account', () => {
  beforeEach(() => signUpAs({ ...NEWCOMER, email: customer.email }));

  test('is refused once the code is entered', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/^This email already has an account/);
  });

  test('loses its error when it is changed', async () => {
    await press('Change email');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a new code', () => {
  function enterWrongCode() {
    records.codes.get(NEWCOMER.email).code = '111111';
    return enterSignUpCode('222222');
  }

  beforeEach(() => giveSignUpDetails(NEWCOMER));

  test('clears away a wrong one, with its error', async () => {
    await enterWrongCode();

    await press('Send a new code');

    expect(screen.queryByText(/code is wrong/)).toBeNull();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('is taken after a wrong one', async () => {
    await enterWrongCode();
    await press('Send a new code');

    await enterMailedCode();

    expect(signedInUser().email).toBe(NEWCOMER.email);
  });

  test('that the mail server refuses says to check the address', async () => {
    traffic.fail('POST /auth/signup/start', REFUSED_EMAIL);

    await press('Send a new code');

    expect(screen.getByRole('alert')).toHaveTextContent(/Check the address/);
  });

  test('that is asked for offline shows the error in the form', async () => {
    await goOffline();

    await press('Send a new code');

    expect(screen.getByRole('alert')).toHaveTextContent("You're offline.");
  });
});
