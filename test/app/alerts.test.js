import { MINUTE_MS } from '@hanip/rules';
import {
  GANGNAM,
  customer,
  goOnline,
  heading,
  launch,
  launchAtSettings,
  launchAtShop,
  launchAtTab,
  launchSignedIn,
  leaveApp,
  leavePending,
  passTime,
  phone,
  press,
  receiveAlert,
  records,
  restart,
  returnToApp,
  screen,
  signInAs,
  tap,
  tapAlert,
  traffic,
} from './support';

let shop;

function registeredPushToken() {
  return records.signIns.get(phone.token).pushToken;
}

beforeEach(() => {
  shop = records.addOfferingShop({ name: 'Oven Door', ...GANGNAM });
  customer.bookmarks.add(shop);
});

describe("the phone's push token", () => {
  test.each(['ios', 'android'])(
    'is registered for %s after the first sign-in',
    async (platform) => {
      phone.device.platform = platform;
      await launch();

      await signInAs(customer);
      await press('Continue');

      expect(registeredPushToken()).toEqual({ token: 'this-phone', platform });
    },
  );

  test('is registered again at each launch', async () => {
    await launchSignedIn();
    phone.pushToken = 'a-new-token';

    await restart();

    expect(registeredPushToken()).toMatchObject({ token: 'a-new-token' });
  });

  test('is registered for the next account too', async () => {
    await launchAtSettings();
    await press('Sign out');

    await signInAs(records.addUser());

    expect(registeredPushToken()).toMatchObject({ token: 'this-phone' });
  });

  test("is registered on return from allowing notifications in the phone's settings", async () => {
    phone.pushToken = null;
    await launchSignedIn();
    await leaveApp();
    phone.pushToken = 'this-phone';

    await returnToApp();

    expect(registeredPushToken()).toMatchObject({ token: 'this-phone' });
  });

  test('is sent again by itself, if the server was down for a moment', async () => {
    traffic.fail('PUT /push-token');
    await launchSignedIn();
    traffic.mend('PUT /push-token');

    await passTime(MINUTE_MS);

    expect(registeredPushToken()).toMatchObject({ token: 'this-phone' });
  });

  test('is not sent again after a sign-out', async () => {
    traffic.fail('PUT /push-token');
    await launchAtSettings();
    await press('Sign out');
    traffic.forget();

    await passTime(MINUTE_MS);

    expect(traffic.to('PUT /push-token')).toEqual([]);
  });

  test('is registered on the next return, if the server was down', async () => {
    traffic.fail('PUT /push-token');
    await launchSignedIn();
    await leaveApp();
    traffic.mend('PUT /push-token');

    await returnToApp();

    expect(registeredPushToken()).toMatchObject({ token: 'this-phone' });
  });

  test('is registered once connected, after a launch offline', async () => {
    phone.isOnline = false;
    await launchSignedIn();

    await goOnline();

    expect(registeredPushToken()).toMatchObject({ token: 'this-phone' });
  });
});

describe('an alert', () => {
  test('check 10: that comes while the app is open names the shop and its item', async () => {
    await launchSignedIn();

    await receiveAlert(shop);

    expect(screen.getByText('Oven Door is offering Americano now')).toBeOnTheScreen();
  });

  test('that comes while the app is open keeps its advertising label', async () => {
    await launchSignedIn();

    await receiveAlert(shop);

    expect(screen.getByText(/^\(광고\) Hanip/)).toBeOnTheScreen();
  });

  test.each([
    ['View', () => press('View')],
    ['its words', () => tap(screen.getByText('Oven Door is offering Americano now'))],
  ])('check 10: opens Shop Detail from a tap on %s', async (_part, tapIt) => {
    await launchSignedIn();
    await receiveAlert(shop);

    await tapIt();

    expect(heading('Oven Door')).toBeOnTheScreen();
  });

  test('brings the screen under it up to date', async () => {
    records.endOffer(shop);
    await launchAtTab('Bookmarks');
    records.startOffer(shop);

    await receiveAlert(shop);

    expect(screen.getByText('offering now')).toBeOnTheScreen();
  });

  test('check 10: tapped while the app is in the background opens Shop Detail', async () => {
    await launchSignedIn();
    await leaveApp();

    await tapAlert(shop);
    await returnToApp();

    expect(heading('Oven Door')).toBeOnTheScreen();
  });

  test("tapped over another shop's screen opens its own", async () => {
    await launchAtShop(records.addOfferingShop());

    await tapAlert(shop);

    expect(heading('Oven Door')).toBeOnTheScreen();
  });
});

describe('a tap that started the app', () => {
  beforeEach(() => {
    phone.launchingAlert = { shopId: shop.id };
  });

  test('opens the shop once, though the sign-in is restored late', async () => {
    const readToken = leavePending(phone.device.tokenStore.read);
    await launchSignedIn();

    await readToken(phone.token);
    expect(heading('Oven Door')).toBeOnTheScreen();

    await press('Back');
    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  test('opens the shop after a signed-out user has signed in', async () => {
    await launch();

    await signInAs(customer);
    await press('Continue');

    expect(heading('Oven Door')).toBeOnTheScreen();
  });
});
