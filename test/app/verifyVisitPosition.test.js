import { MINUTE_MS, SECOND_MS } from '@hanip/rules';
import {
  button,
  getFix,
  heading,
  launchAtScanner,
  launchAtShop,
  leaveApp,
  metresNorth,
  passTime,
  phone,
  press,
  records,
  returnToApp,
  scanCodeOf,
  screen,
  traffic,
  walkTo,
} from './support';

const WAIT_FOR_ACCURATE_MS = 5 * SECOND_MS;
const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

let shop;

beforeEach(() => {
  shop = records.addOfferingShop();
});

describe('the position', () => {
  test('is sought as soon as the scanner opens', async () => {
    phone.position = null;

    await launchAtScanner(shop);
    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();

    await getFix();
    expect(screen.getByText('Location found')).toBeOnTheScreen();
  });

  test('is waited for when the scan comes first', async () => {
    phone.position = null;
    await launchAtScanner(shop);
    await scanCodeOf(shop);

    await getFix();

    expect(screen.getByText('Visit verified')).toBeOnTheScreen();
  });

  test('is taken afresh if the scanner was opened on the way to the shop', async () => {
    await walkTo(metresNorth(150));
    await launchAtScanner(shop);
    await passTime(MINUTE_MS);
    await walkTo(shop);

    await scanCodeOf(shop);

    expect(screen.getByText('Visit verified')).toBeOnTheScreen();
  });

  test('that never comes ends in a retry message', async () => {
    phone.position = null;
    await launchAtScanner(shop);
    await scanCodeOf(shop);

    await passTime(POSITION_TIMEOUT_MS);

    expect(heading("We couldn't find your location")).toBeOnTheScreen();
    expect(button('Try again')).toBeEnabled();
  });

  test.each([
    ['the wait was given up', () => passTime(POSITION_TIMEOUT_MS)],
    ['the scanner was closed', () => press('Close')],
  ])('sends nothing if it comes after %s', async (_case, giveUp) => {
    phone.position = null;
    await launchAtScanner(shop);
    await scanCodeOf(shop);
    await giveUp();

    await getFix();

    expect(traffic.to('POST /visits')).toEqual([]);
  });

  test.each([101, null])('with an accuracy of %s is a weak signal', async (accuracy) => {
    phone.position.accuracy = accuracy;
    await launchAtScanner(shop);

    await scanCodeOf(shop);
    await passTime(WAIT_FOR_ACCURATE_MS);

    expect(heading('Weak location signal')).toBeOnTheScreen();
    expect(screen.getByText(/Step toward the door/)).toBeOnTheScreen();
  });

  test('500 m away with an accuracy of 250 m is too far away', async () => {
    phone.position = { ...metresNorth(500), accuracy: 250 };
    await launchAtScanner(shop);

    await scanCodeOf(shop);
    await passTime(WAIT_FOR_ACCURATE_MS);

    expect(heading('Too far away')).toBeOnTheScreen();
  });

  test('is the first accurate one, though a rough one comes before it', async () => {
    phone.position.accuracy = 1400;
    await launchAtScanner(shop);
    await scanCodeOf(shop);

    await getFix({ accuracy: 35 });

    expect(traffic.to('POST /visits')).toMatchObject([{ body: { accuracy: 35 } }]);
  });

  test('is not an old one that the phone hands over first', async () => {
    phone.position.takenAt = Date.now() - 3 * MINUTE_MS;
    await launchAtScanner(shop);

    await scanCodeOf(shop);
    await passTime(POSITION_TIMEOUT_MS);

    expect(traffic.to('POST /visits')).toEqual([]);
  });

  test('is tried again after a weak signal, without another scan', async () => {
    phone.position.accuracy = 300;
    await launchAtScanner(shop);
    await scanCodeOf(shop);
    await passTime(WAIT_FOR_ACCURATE_MS);
    await getFix();

    await press('Try again');

    expect(screen.getByText('Visit verified')).toBeOnTheScreen();
  });

  test('is refused when it is faked', async () => {
    phone.position.mocked = true;
    await launchAtScanner(shop);

    await scanCodeOf(shop);

    expect(heading('Your location looks simulated')).toBeOnTheScreen();
    expect(traffic.to('POST /visits')).toEqual([]);
  });
});

describe('in a basement', () => {
  async function scanDownstairs() {
    await press('Verify Visit');
    await scanCodeOf(shop);
    await passTime(WAIT_FOR_ACCURATE_MS);
  }

  test.each([
    ['a weak signal', () => getFix({ accuracy: 800 })],
    ['no signal', () => (phone.position = null)],
  ])('with %s, the position from the street is sent', async (_case, goDownstairs) => {
    await launchAtShop(shop);
    await goDownstairs();
    await passTime(110 * SECOND_MS);

    await scanDownstairs();

    expect(screen.getByText('Visit verified')).toBeOnTheScreen();
  });

  test('the position from the street counts for only 2 minutes', async () => {
    await launchAtShop(shop);
    await getFix({ accuracy: 800 });
    await passTime(2 * MINUTE_MS);

    await scanDownstairs();

    expect(heading('Weak location signal')).toBeOnTheScreen();
  });

  test('the position that a maps app took on the way there is sent', async () => {
    await walkTo(metresNorth(300));
    await launchAtShop(shop);
    await leaveApp();
    const atTheDoor = { lat: shop.lat, lng: shop.lng, accuracy: 20, takenAt: Date.now() };
    phone.device.location.getLastKnownPosition.mockResolvedValue(atTheDoor);
    phone.position = null;
    await passTime(30 * SECOND_MS);
    await returnToApp();

    await scanDownstairs();

    expect(screen.getByText('Visit verified')).toBeOnTheScreen();
  });
});

describe('access to the position', () => {
  test("is found once it is turned on from Android's quick settings", async () => {
    phone.locationAccess = { status: 'servicesOff', canAskAgain: true };
    await launchAtScanner(shop);

    phone.locationAccess = { status: 'precise', canAskAgain: true };
    await passTime(2 * SECOND_MS);

    expect(screen.getByText('Location found')).toBeOnTheScreen();
  });

  test.each([
    ['it was never allowed', { status: 'undetermined', canAskAgain: true }],
    ["Android's prompt was dismissed", { status: 'denied', canAskAgain: false }],
    ['it is only approximate', { status: 'approximate', canAskAgain: true }],
  ])('is asked for here if %s', async (_case, access) => {
    phone.device.location.requestAccess.mockResolvedValue(phone.locationAccess);
    phone.locationAccess = access;

    await launchAtScanner(shop);

    expect(screen.getByText('Location found')).toBeOnTheScreen();
  });

  test.each([
    ['denied', 'Location access is off'],
    ['approximate', 'Precise location is off'],
    ['servicesOff', 'Location services are off'],
  ])('has its own message when access is %s', async (status, message) => {
    phone.locationAccess = { status, canAskAgain: false };

    await launchAtScanner(shop);

    expect(heading(message)).toBeOnTheScreen();
  });

  test.each([
    ['denied', 'openSettings'],
    ['approximate', 'openSettings'],
    ['servicesOff', 'openLocationSettings'],
  ])('when access is %s, is put right through %s', async (status, link) => {
    phone.locationAccess = { status, canAskAgain: false };
    await launchAtScanner(shop);

    await press('Open settings');

    expect(phone.device.links[link]).toHaveBeenCalledTimes(1);
  });
});
