import { MINUTE_MS, SECOND_MS } from '@hanip/rules';
import {
  button,
  heading,
  launchAtScanner,
  leavePending,
  metresNorth,
  passTime,
  phone,
  press,
  records,
  scanCodeOf,
  screen,
  traffic,
  walkTo,
} from './support';

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

let shop;

beforeEach(() => {
  shop = records.addOfferingShop();
});

describe('the position', () => {
  test('is sought as soon as the scanner opens', async () => {
    const findPosition = leavePending(phone.device.location.getPosition);

    await launchAtScanner(shop);
    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();

    await findPosition(phone.position);
    expect(screen.getByText('Location found')).toBeOnTheScreen();
  });

  test('is waited for when the scan comes first', async () => {
    const findPosition = leavePending(phone.device.location.getPosition);
    await launchAtScanner(shop);
    await scanCodeOf(shop);

    await findPosition(phone.position);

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
    leavePending(phone.device.location.getPosition);
    await launchAtScanner(shop);
    await scanCodeOf(shop);

    await passTime(POSITION_TIMEOUT_MS);

    expect(heading("We couldn't find your location")).toBeOnTheScreen();
    expect(button('Try again')).toBeEnabled();
  });

  test('that the phone refuses ends in the same message', async () => {
    phone.device.location.getPosition.mockRejectedValue(new Error('Location is unavailable'));
    await launchAtScanner(shop);

    await scanCodeOf(shop);

    expect(heading("We couldn't find your location")).toBeOnTheScreen();
  });

  test.each([
    ['the wait was given up', () => passTime(POSITION_TIMEOUT_MS)],
    ['the scanner was closed', () => press('Close')],
  ])('sends nothing if it comes after %s', async (_case, giveUp) => {
    const findPosition = leavePending(phone.device.location.getPosition);
    await launchAtScanner(shop);
    await scanCodeOf(shop);
    await giveUp();

    await findPosition(phone.position);

    expect(traffic.to('POST /visits')).toEqual([]);
  });

  test.each([101, null])('with an accuracy of %s is a weak signal', async (accuracy) => {
    phone.position.accuracy = accuracy;
    await launchAtScanner(shop);

    await scanCodeOf(shop);

    expect(heading('Weak location signal')).toBeOnTheScreen();
    expect(screen.getByText(/^Step toward the door/)).toBeOnTheScreen();
  });

  test('is tried again after a weak signal, without another scan', async () => {
    phone.device.location.getPosition.mockResolvedValueOnce({ ...phone.position, accuracy: 300 });
    await launchAtScanner(shop);
    await scanCodeOf(shop);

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

  test("is found once it is turned on from Android's quick settings", async () => {
    phone.locationAccess = { status: 'servicesOff', canAskAgain: true };
    await launchAtScanner(shop);

    phone.locationAccess = { status: 'precise', canAskAgain: true };
    await passTime(2 * SECOND_MS);

    expect(screen.getByText('Location found')).toBeOnTheScreen();
  });

  test('is asked for here if it was never allowed', async () => {
    phone.device.location.requestAccess.mockResolvedValue(phone.locationAccess);
    phone.locationAccess = { status: 'undetermined', canAskAgain: true };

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
