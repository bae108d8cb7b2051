import { Switch } from 'react-native';
import {
  answerQuestion,
  customer,
  fire,
  launchAtSettings,
  leaveApp,
  phone,
  returnToApp,
  screen,
  tap,
  traffic,
} from './support';

function toggle() {
  return screen.getByRole('switch', { name: 'Bookmark alerts' });
}

test.each([true, false])('turns alerts from %s to the opposite', async (wasOn) => {
  customer.notifyEnabled = wasOn;
  await launchAtSettings();

  await tap(screen.getByRole('switch', { name: 'Bookmark alerts', checked: wasOn }));

  expect(customer.notifyEnabled).toBe(!wasOn);
  expect(
    screen.getByRole('switch', { name: 'Bookmark alerts', checked: !wasOn }),
  ).toBeOnTheScreen();
});

test('rolls back when the change cannot be saved', async () => {
  traffic.fail('PATCH /me');
  await launchAtSettings();

  await tap(toggle());

  expect(toggle()).toBeChecked();
  expect(screen.getByText(/^Hanip is unavailable/)).toBeOnTheScreen();
});

describe('on a phone that refuses notifications', () => {
  beforeEach(async () => {
    phone.pushToken = null;
    await launchAtSettings();
  });

  test('shows off', () => {
    expect(toggle()).not.toBeChecked();
  });

  test("brings up the phone's prompt only when it is turned on", async () => {
    expect(phone.device.push.requestPermission).not.toHaveBeenCalled();

    await tap(toggle());

    expect(phone.device.push.requestPermission).toHaveBeenCalledTimes(1);
  });

  test("leads to the phone's settings", async () => {
    await tap(toggle());
    await answerQuestion('Open settings');

    expect(phone.device.links.openSettings).toHaveBeenCalledTimes(1);
  });

  test("shows on once they are allowed in the phone's settings", async () => {
    await tap(toggle());
    await answerQuestion('Open settings');
    await leaveApp();
    phone.pushToken = 'this-phone';

    await returnToApp();

    expect(toggle()).toBeChecked();
  });
});

test('says why it stays off in a build without push', async () => {
  phone.device.push.register.mockRejectedValue(new Error('No push in this build'));
  await launchAtSettings();

  await tap(toggle());

  expect(toggle()).not.toBeChecked();
  expect(screen.getByText("Alerts can't be set up on this phone right now.")).toBeOnTheScreen();
});

test("follows a drag of the system's switch", async () => {
  await launchAtSettings();

  await fire(screen.UNSAFE_getAllByType(Switch)[0], 'valueChange', false);

  expect(customer.notifyEnabled).toBe(false);
});

test('stays on when the token cannot be saved', async () => {
  traffic.fail('PUT /push-token');

  await launchAtSettings();

  expect(toggle()).toBeChecked();
});

test('stays on when the phone is slow to give its token', async () => {
  phone.device.push.register.mockRejectedValue({ name: 'TimeoutError' });

  await launchAtSettings();

  expect(toggle()).toBeChecked();
});
