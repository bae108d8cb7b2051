import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  GANGNAM,
  button,
  customer,
  fill,
  launch,
  launchAtShop,
  launchSignedIn,
  openTab,
  ordinaryStorage,
  panTo,
  phone,
  press,
  quit,
  records,
  releaseReplies,
  rememberSignIn,
  restart,
  screen,
  signInAs,
  signedInUser,
  traffic,
} from './support';

describe('creating an account', () => {
  const NEWCOMER = { displayName: 'Waffle Fan', email: 'new@example.com', password: 'long enough' };

  async function giveDetails({ displayName, email, password }) {
    await launch();
    await press('Create an account');
    await fill('Display name', displayName);
    await fill('Email address', email);
    await fill('Password', password);
    await press('Send code');
  }

  async function signUp(details) {
    await giveDetails(details);
    await fill('6-digit code', records.codes.get(details.email).code);
    await press('Create account');
  }

  test('signs the newcomer in once the mailed code is entered', async () => {
    await signUp(NEWCOMER);

    expect(signedInUser()).toMatchObject(NEWCOMER);
  });

  test.each([
    ['a blank name', { displayName: ' ' }, 'This is required.'],
    ['a long name', { displayName: 'a'.repeat(61) }, 'Use 60 characters or fewer.'],
    ['a short password', { password: '1234567' }, 'Use at least 8 characters.'],
  ])('faults %s before a code is sent', async (_case, changes, message) => {
    await giveDetails({ ...NEWCOMER, ...changes });

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(traffic.requests).toEqual([]);
  });

  test('says so when the email already has one', async () => {
    await signUp({ ...NEWCOMER, email: customer.email });

    expect(screen.getByRole('alert')).toHaveTextContent(/^This email already has an account/);
  });

  test('gives the wait after a recent deletion', async () => {
    const refusal = { status: 409, code: 'RECENTLY_DELETED', remainingSeconds: 90 * 60 };
    traffic.fail('POST /auth/signup/verify', refusal);

    await signUp(NEWCOMER);

    expect(screen.getByRole('alert')).toHaveTextContent(/You can sign up again in 01:30/);
  });

  test("words a rule of the server's that it does not know", async () => {
    const refusal = { status: 400, code: 'INVALID', fields: { code: 'notYetInvented' } };
    traffic.fail('POST /auth/signup/verify', refusal);

    await signUp(NEWCOMER);

    expect(screen.getByRole('alert')).toHaveTextContent('Check this and try again.');
  });

  test('shows a refusal that is about a field of the step before', async () => {
    const refusal = { status: 400, code: 'INVALID', fields: { email: 'invalidEmail' } };
    traffic.fail('POST /auth/signup/verify', refusal);

    await signUp(NEWCOMER);

    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });
});

describe('resetting a password', () => {
  beforeEach(async () => {
    await launch();
    await fill('Email address', customer.email);
    await press('Forgot password?');
  });

  test('starts from the email already typed', () => {
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(customer.email);
  });

  test('saves the new password and signs in', async () => {
    await press('Send code');
    await fill('6-digit code', records.codes.get(customer.email).code);
    await fill('New password', 'a new password');

    await press('Save and sign in');

    expect(signedInUser()).toMatchObject({ id: customer.id, password: 'a new password' });
  });
});

describe('a sign-in', () => {
  test('outlives a restart', async () => {
    await launch();
    await signInAs(customer);
    await press('Continue');

    await restart();

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  test('keeps its token and password out of ordinary storage', async () => {
    await launch();
    await signInAs(customer);
    await press('Continue');

    await quit();

    const stored = await ordinaryStorage();
    expect(stored).toContain(customer.id);
    expect(stored).not.toContain(phone.token);
    expect(stored).not.toContain(customer.password);
  });

  test('does not outlive a reinstall, though iOS keeps the token', async () => {
    await rememberSignIn();
    await AsyncStorage.clear();

    await launch();

    expect(button('Sign in')).toBeOnTheScreen();
    expect(phone.token).toBeNull();
  });

  test('is ended on the server after a reinstall, so that its alerts stop', async () => {
    await rememberSignIn();
    await AsyncStorage.clear();

    await launch();

    expect(records.signIns.size).toBe(0);
  });

  test('is asked for again when the token cannot be read', async () => {
    phone.device.tokenStore.read.mockResolvedValue(null);

    await launchSignedIn();

    expect(button('Sign in')).toBeOnTheScreen();
  });

  test.each([
    ['the map', () => panTo(GANGNAM)],
    ['History', () => openTab('History')],
    ['Settings', () => press('Settings')],
  ])('ends on a 401 from %s', async (_place, makeCall) => {
    await launchSignedIn();
    records.endSignInsOf(customer);

    await makeCall();

    expect(button('Sign in')).toBeOnTheScreen();
    expect(screen.getByText("You've been signed out. Please sign in again.")).toBeOnTheScreen();
    expect(phone.token).toBeNull();
  });

  test('is not ended by a late 401 that was meant for the one before', async () => {
    await launchAtShop(records.addOfferingShop());
    records.endSignInsOf(customer);
    traffic.hold('POST /bookmarks');
    await press('Bookmark');
    await press('Back');
    await signInAs(customer);

    await releaseReplies();

    expect(signedInUser()).toBe(customer);
  });
});
