import {
  fire,
  heading,
  launchAtScanner,
  leaveApp,
  phone,
  press,
  records,
  returnToApp,
  screen,
  tapAlert,
} from './support';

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

  test("is asked for at the next opening, after Android's prompt was dismissed", async () => {
    phone.cameraPermission = CAMERA_DENIED;
    await launchAtScanner(shop);
    await press('Close');
    phone.device.camera.requestPermission.mockImplementation(
      async () => (phone.cameraPermission = CAMERA_ALLOWED),
    );

    await press('Verify Visit');

    expect(screen.getByTestId('scanner')).toBeOnTheScreen();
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
