import {
  customer,
  heading,
  launch,
  leaveApp,
  leavePending,
  phone,
  press,
  returnToApp,
  screen,
  signInAs,
} from './support';

describe('the permissions step', () => {
  beforeEach(async () => {
    phone.locationAccess = { status: 'undetermined', canAskAgain: true };
    await launch();
    await signInAs(customer);
  });

  test('explains before the phone asks anything', () => {
    expect(heading('Before you start')).toBeOnTheScreen();
    expect(phone.device.location.requestAccess).not.toHaveBeenCalled();
    expect(phone.device.push.requestPermission).not.toHaveBeenCalled();
  });

  test('lists the four permissions as optional', () => {
    for (const name of ['Your location', 'Camera', 'Photos', 'Notifications']) {
      expect(heading(name)).toBeOnTheScreen();
    }
    expect(screen.getByText(/^All four are optional/)).toBeOnTheScreen();
  });

  test('asks for notifications only once location has been answered', async () => {
    const answerLocation = leavePending(phone.device.location.requestAccess);

    await press('Continue');
    expect(phone.device.push.requestPermission).not.toHaveBeenCalled();

    await answerLocation({ status: 'precise', canAskAgain: true });
    expect(phone.device.push.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('leads to the map though both are refused', async () => {
    phone.locationAccess = { status: 'denied', canAskAgain: false };
    phone.pushToken = null;

    await press('Continue');

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  test('does not ask for notifications again straight after a refusal', async () => {
    phone.pushToken = null;

    await press('Continue');
    await leaveApp();
    await returnToApp();

    expect(phone.device.push.requestPermission).toHaveBeenCalledTimes(1);
  });
});
