import { MINUTE_MS, SECOND_MS } from '@hanip/rules';
import {
  button,
  fire,
  heading,
  launchAtScanner,
  leaveApp,
  leavePending,
  metresNorth,
  passTime,
  phone,
  press,
  records,
  returnToApp,
  scanCodeOf,
  screen,
  tapAlert,
  traffic,
  walkTo,
} from './support';

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;
const CAMERA_ALLOWED = { granted: true, canAskAgain: true };
const CAMERA_DENIED = { granted: false, canAskAgain: false };

let shop;

beforeEach(() => {
  shop = records.addOfferingShop();
});

describe('the camera', () => {
  test('is asked for when the scanner first opens', async () => {
    phone.cameraPermission = { granted: false, canAskAgain: true };
    phone.device.camera.requestPermission.mockResolvedValue(CAMERA_ALLOWED);

    await launchAtScanner(shop);

    expect(screen.getByTestId('scanner')).toBeOnTheScreen();
  });

  test('is asked for only once, though Android would let the app ask again', async () => {
    phone.cameraPermission = { granted: false, canAskAgain: true };
    await launchAtScanner(shop);

    await leaveApp();
    await returnToApp();

    expect(phone.device.camera.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('when denied, is explained', async () => {
    phone.cameraPermission = CAMERA_DENIED;

    await launchAtScanner(shop);

    expect(screen.getByText(/^Hanip needs the camera to scan/)).toBeOnTheScreen();
    expect(screen.queryByTestId('scanner')).toBeNull();
  });

  test("when denied, links to the phone's settings", async () => {
    phone.cameraPermission = CAMERA_DENIED;
    await launchAtScanner(shop);

    await press('Open settings');

    expect(phone.device.links.openSettings).toHaveBeenCalledTimes(1);
  });

  test("starts on return once it is allowed in the phone's settings", async () => {
    phone.cameraPermission = CAMERA_DENIED;
    await launchAtScanner(shop);
    await leaveApp();
    phone.cameraPermission = CAMERA_ALLOWED;

    await returnToApp();

    expect(screen.getByTestId('scanner')).toBeOnTheScreen();
  });

  test('says so when it fails to start', async () => {
    await launchAtScanner(shop);

    await fire(screen.getByTestId('scanner'), 'error');

    expect(heading("The camera didn't start")).toBeOnTheScreen();
  });

  test('has a torch', async () => {
    await launchAtScanner(shop);

    await press('Turn the torch on');

    expect(screen.getByTestId('scanner')).toHaveProp('torch', true);
  });

  test('is let go while another screen covers it', async () => {
    await launchAtScanner(shop);

    await tapAlert(records.addOfferingShop({ name: 'Oven Door' }));

    expect(screen.queryByTestId('scanner', { includeHiddenElements: true })).toBeNull();
  });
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
