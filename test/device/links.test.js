import { links } from '@hanip/mobile/device/links';
import { Linking, Platform } from 'react-native';

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'Morning Moon', 'maps://?daddr=37.5,126.9&dirflg=w'],
  ['android', 'Crumb & Co #2', 'geo:37.5,126.9?q=37.5,126.9(Crumb%20%26%20Co%20%232)'],
  ['android', 'Moon(Mapo)', 'geo:37.5,126.9?q=37.5,126.9(Moon%20Mapo)'],
  ['android', '달', 'geo:37.5,126.9?q=37.5,126.9(%EB%8B%AC)'],
])('on %s, hands directions to %s to the maps app', async (platform, name, address) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await links.openDirections({ name, lat: 37.5, lng: 126.9 });

  expect(Linking.openURL).toHaveBeenLastCalledWith(address);
});

test('rejects when the phone has no maps app', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No app can open this'));

  await expect(links.openDirections({ name: 'Moon', lat: 37.5, lng: 126.9 })).rejects.toThrow(
    'No app can open this',
  );
});

test("opens the app's page in the system's settings", async () => {
  await links.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("on Android, leads to the phone's own location switch", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await links.openLocationSettings();

  expect(Linking.sendIntent.mock.lastCall[0]).toBe('android.settings.LOCATION_SOURCE_SETTINGS');
});

test('on iOS, which has no link to that switch, leads to the settings', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await links.openLocationSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
