import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  GANGNAM,
  button,
  customer,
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
