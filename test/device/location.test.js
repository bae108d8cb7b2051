import { setImmediate as nextTurn } from 'node:timers/promises';
import { location } from '@hanip/mobile/device/location';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const FIX = { coords: { latitude: 37.5, longitude: 126.9, accuracy: 12 }, timestamp: 1000 };
const POSITION = { lat: 37.5, lng: 126.9, accuracy: 12, mocked: false };

beforeEach(() => {
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

afterEach(() => jest.restoreAllMocks());

describe('access', () => {
  test.each([
    ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['denied', DENIED],
    ['approximate', { ...GRANTED, ios: { accuracy: 'reduced' } }],
    ['approximate', { ...GRANTED, android: { accuracy: 'coarse' } }],
    ['precise', { ...GRANTED, ios: { accuracy: 'full' } }],
    ['precise', { ...GRANTED, android: { accuracy: 'fine' } }],
  ])('is %s for %j', async (status, permission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await location.getAccess()).toEqual({ status, canAskAgain: permission.canAskAgain });
  });

  test.each([GRANTED, DENIED])(
    'names services that are off, though $status',
    async (permission) => {
      Location.hasServicesEnabledAsync.mockResolvedValue(false);
      Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

      expect(await location.getAccess()).toMatchObject({ status: 'servicesOff' });
    },
  );

  test('follows the answer to a request', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue(DENIED);

    expect(await location.requestAccess()).toEqual({ status: 'denied', canAskAgain: false });
  });
});

describe('the last known position', () => {
  test('says when it was taken', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(FIX);

    expect(await location.getLastKnownPosition()).toEqual({ ...POSITION, takenAt: FIX.timestamp });
  });

  test('is null when the phone has none', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);

    expect(await location.getLastKnownPosition()).toBeNull();
  });

  test('is null when the phone refuses', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    Location.getLastKnownPositionAsync.mockRejectedValue(new Error('Not authorised'));

    expect(await location.getLastKnownPosition()).toBeNull();
  });
});

describe('a watch', () => {
  function positionFrom(fix) {
    const handler = jest.fn();
    Location.watchPositionAsync.mockImplementation(async (_, report) => report(fix));
    location.watchPosition(handler);
    return handler.mock.lastCall[0];
  }

  test('gives the fields that a visit is sent with', () => {
    expect(positionFrom(FIX)).toMatchObject(POSITION);
  });

  test('asks for every position, at high accuracy', () => {
    positionFrom(FIX);

    const [options] = Location.watchPositionAsync.mock.lastCall;
    expect(options).toMatchObject({ accuracy: Location.Accuracy.High, distanceInterval: 0 });
  });

  test('keeps an unknown accuracy unknown', () => {
    const fix = { ...FIX, coords: { ...FIX.coords, accuracy: null } };

    expect(positionFrom(fix)).toMatchObject({ accuracy: null });
  });

  test('says when a position was faked', () => {
    expect(positionFrom({ ...FIX, mocked: true })).toMatchObject({ mocked: true });
  });

  test.each([
    ['ios', 'its own time', FIX.timestamp],
    ['android', "the phone's clock", 9000],
  ])('on %s, dates a position by %s', (platform, _source, takenAt) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(Date, 'now').mockReturnValue(9000);

    expect(positionFrom(FIX)).toMatchObject({ takenAt });
  });

  test('ends even if it is stopped before it has started', async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });

    const stop = location.watchPosition(jest.fn());
    stop();
    await nextTurn();

    expect(remove).toHaveBeenCalled();
  });

  test('that the phone refuses ends in a warning, not a crash', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const refusal = new Error('Not authorised');
    Location.watchPositionAsync.mockRejectedValue(refusal);

    const stop = location.watchPosition(jest.fn());
    stop();
    await nextTurn();

    expect(warn).toHaveBeenCalledWith(expect.any(String), refusal);
  });
});
