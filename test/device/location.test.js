import { location } from '@hanip/mobile/device/location';
import { waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const FIX = { coords: { latitude: 37.5, longitude: 126.9, accuracy: 12 } };
const POSITION = { lat: 37.5, lng: 126.9, accuracy: 12, mocked: false };

beforeEach(() => {
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getCurrentPositionAsync.mockResolvedValue(FIX);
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

describe('a position', () => {
  test('has the fields that a visit is sent with', async () => {
    expect(await location.getPosition()).toEqual(POSITION);
  });

  test('is asked for at high accuracy', async () => {
    await location.getPosition();

    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: Location.Accuracy.High,
    });
  });

  test('keeps an unknown accuracy unknown', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { ...FIX.coords, accuracy: null },
    });

    expect(await location.getPosition()).toMatchObject({ accuracy: null });
  });

  test('says when it was faked', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({ ...FIX, mocked: true });

    expect(await location.getPosition()).toMatchObject({ mocked: true });
  });
});

describe('a watch', () => {
  test('passes on each position', () => {
    const handler = jest.fn();
    Location.watchPositionAsync.mockImplementation(async (_, report) => report(FIX));

    location.watchPosition(handler);

    expect(handler).toHaveBeenCalledWith(POSITION);
  });

  test('ends even if it is stopped before it has started', async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });

    const stop = location.watchPosition(jest.fn());
    stop();

    await waitFor(() => expect(remove).toHaveBeenCalled());
  });

  test('that the phone refuses ends in a warning, not a crash', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const refusal = new Error('Not authorised');
    Location.watchPositionAsync.mockRejectedValue(refusal);

    const stop = location.watchPosition(jest.fn());
    stop();

    await waitFor(() => expect(warn).toHaveBeenCalledWith(expect.any(String), refusal));
  });
});
