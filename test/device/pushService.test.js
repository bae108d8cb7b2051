import { pushService } from '@hanip/mobile/device/pushService';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import {
  getDevicePushTokenAsync,
  getPermissionsAsync,
  phone,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from './support/notifications';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-notifications', () => jest.requireActual('./support/notifications'));

const ALERT = {
  title: 'Morning Moon',
  body: 'Morning Moon is offering Americano now',
  data: { shopId: 'moon' },
};

beforeEach(() => {
  jest.resetAllMocks();
  phone.reset();
  getLocales.mockReturnValue([{ languageCode: 'en' }]);
  getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'phone-token' });
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('requestPermission', () => {
  beforeEach(() => {
    getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  });

  test("shows the phone's prompt", async () => {
    await pushService.requestPermission();

    expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['already allowed alerts', { granted: true, canAskAgain: true }],
    ['refused them for good', { granted: false, canAskAgain: false }],
  ])('does not ask a user who %s', async (_, permission) => {
    getPermissionsAsync.mockResolvedValue(permission);

    await pushService.requestPermission();

    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('has a channel by the time Android is asked for permission', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const steps = [];
    setNotificationChannelAsync.mockImplementation(async () => steps.push('channel'));
    requestPermissionsAsync.mockImplementation(async () => {
      steps.push('permission');
      return { granted: true };
    });

    await pushService.requestPermission();

    expect(steps).toEqual(['channel', 'permission']);
  });
});

describe('register', () => {
  test('gives the token once the user allows alerts', async () => {
    expect(await pushService.register()).toBe('phone-token');
  });

  test('gives null after a refusal, without asking again', async () => {
    getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

    expect(await pushService.register()).toBeNull();
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['ko', '북마크한 가게'],
    ['fr', 'Bookmarked shops'],
  ])('on an Android phone set to %s, calls the channel "%s"', async (languageCode, name) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    getLocales.mockReturnValue([{ languageCode }]);

    await pushService.register();

    expect(setNotificationChannelAsync).toHaveBeenCalledWith(
      'offers',
      expect.objectContaining({ name }),
    );
  });

  test('rejects in a build without push', async () => {
    getDevicePushTokenAsync.mockRejectedValue(new Error('No push in this build'));

    await expect(pushService.register()).rejects.toThrow('No push in this build');
  });

  test('rejects when no token comes in 10 seconds', async () => {
    jest.useFakeTimers();
    getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

    const outcome = pushService.register().catch((error) => error.name);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await outcome).toBe('TimeoutError');
  });
});

describe('alerts', () => {
  const handler = jest.fn();

  test('one that arrives in the foreground is passed on', () => {
    pushService.onReceive(handler);

    phone.receive(ALERT);

    expect(handler.mock.calls).toEqual([
      [{ shopId: 'moon', title: ALERT.title, body: ALERT.body }],
    ]);
  });

  test('a tap names the shop', () => {
    pushService.onOpen(handler);

    phone.tap(ALERT);

    expect(handler.mock.calls).toEqual([[{ shopId: 'moon' }]]);
  });

  test('the tap that started the app is delivered once', () => {
    phone.tap(ALERT);

    const stop = pushService.onOpen(handler);
    stop();
    pushService.onOpen(handler);

    expect(handler.mock.calls).toEqual([[{ shopId: 'moon' }]]);
  });

  test('a tap already handled does not come back to a later subscriber', () => {
    const stop = pushService.onOpen(jest.fn());
    phone.tap(ALERT);
    stop();

    pushService.onOpen(handler);

    expect(handler).not.toHaveBeenCalled();
  });

  describe.each([
    ['onReceive', phone.receive],
    ['onOpen', phone.tap],
  ])('%s', (method, send) => {
    test('ignores a notification that names no shop', () => {
      pushService[method](handler);

      send({ title: 'A test from the operator', data: null });

      expect(handler).not.toHaveBeenCalled();
    });

    test('hears nothing once stopped', () => {
      const stop = pushService[method](handler);

      stop();
      send(ALERT);

      expect(handler).not.toHaveBeenCalled();
    });
  });
});
