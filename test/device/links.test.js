import { links } from '@hanip/mobile/device/links';
import { Linking, Platform, Share } from 'react-native';

jest.mock('expo-application', () => ({ applicationId: 'kr.hanip' }));

// The link that the library's native side is keeping.
let mockKeptLink = null;
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => mockKeptLink,
  clearInitialURL: () => (mockKeptLink = null),
}));

const PLACE = { name: 'Moon', lat: 37.5, lng: 126.9 };

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test.each([
  ['apple', 'Morning Moon', 'maps://?daddr=37.5,126.9&dirflg=w'],
  ['android', 'Crumb & Co #2', 'geo:37.5,126.9?q=37.5,126.9(Crumb%20%26%20Co%20%232)'],
  ['android', 'Moon(Mapo)', 'geo:37.5,126.9?q=37.5,126.9(Moon%20Mapo)'],
  ['android', '달', 'geo:37.5,126.9?q=37.5,126.9(%EB%8B%AC)'],
  ['naver', '달&', 'nmap://route/walk?dlat=37.5&dlng=126.9&dname=%EB%8B%AC%26&appname=kr.hanip'],
  ['kakao', 'Morning Moon', 'kakaomap://route?ep=37.5,126.9&by=foot'],
])('asks the %s maps app for directions to %s', async (app, name, address) => {
  await links.openDirections({ ...PLACE, name }, app);

  expect(Linking.openURL).toHaveBeenLastCalledWith(address);
});

test.each([
  ['ios', [], ['apple']],
  ['ios', ['nmap', 'kakaomap'], ['naver', 'kakao', 'apple']],
  ['android', ['kakaomap'], ['kakao', 'android']],
])('on %s, where the schemes %j open, finds the maps apps %j', async (platform, schemes, apps) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Linking.canOpenURL.mockImplementation(async (url) => schemes.includes(url.split(':')[0]));

  expect(await links.findMapApps(PLACE)).toEqual(apps);
});

test("finds Apple Maps alone when iOS won't say what is installed", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Linking.canOpenURL.mockRejectedValue(new Error('Add nmap to LSApplicationQueriesSchemes'));

  expect(await links.findMapApps(PLACE)).toEqual(['apple']);
});

test('rejects when the phone has no maps app', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No app can open this'));

  await expect(links.openDirections(PLACE, 'android')).rejects.toThrow('No app can open this');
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

test.each([
  ['02-000-0100', 'tel:020000100'],
  ['+1 202 555 0142', 'tel:+12025550142'],
])('calls %s as %s', async (phone, url) => {
  await links.call(phone);

  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});

test("hands a message to the phone's share sheet", async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await links.share('Moon on Hanip');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Moon on Hanip' });
});

test('gives the link that started the app to the first subscriber only', () => {
  const handler = jest.fn();
  mockKeptLink = 'hanip://s/1';

  links.onOpen(handler);
  links.onOpen(handler);

  expect(handler.mock.calls).toEqual([['hanip://s/1']]);
});

test('gives a link that is opened while the app runs', () => {
  const handler = jest.fn();
  links.onOpen(handler);
  const [, listener] = Linking.addEventListener.mock.lastCall;

  listener({ url: 'hanip://s/2' });

  expect(handler.mock.calls).toEqual([['hanip://s/2']]);
});
