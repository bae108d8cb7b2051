// Today's app opens on all that version 1.0 left on a phone.
import { tokenStore } from '@hanip/mobile/device/tokenStore';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { keychain } from '../device/support/secureStore';
import stored from '../fixtures/1.0/phone.json';
import {
  GANGNAM,
  agreeToAll,
  customer,
  heading,
  launch,
  openTab,
  phone,
  photosIn,
  pins,
  press,
  records,
  restart,
  savedReviews,
  screen,
  tapPin,
  traffic,
} from './support';

jest.mock('expo-secure-store', () => jest.requireActual('../device/support/secureStore'));

const { userId, visitId, reviewedVisitId, reviewPhotoKey } = stored.onServer;

beforeEach(async () => {
  jest.setSystemTime(new Date(stored.closedAt));
  await AsyncStorage.multiSet(Object.entries(stored.asyncStorage));
  phone.documents = new Map(Object.entries(stored.documents));
  keychain.clear();
  Object.entries(stored.secureStore).forEach(([key, value]) => keychain.set(key, value));
  phone.device.tokenStore = tokenStore;

  customer.id = userId;
  customer.hasAgreed = false;
  records.signIn(customer, stored.secureStore.sessionToken);
});

async function launchAndAgree() {
  await launch();
  await agreeToAll();
}

test('the agreements come first, before the server has answered', async () => {
  traffic.hold('GET /me');

  await launch();

  expect(heading('Welcome to Hanip')).toBeOnTheScreen();
});

test('the customer is still signed in', async () => {
  await launchAndAgree();

  await press('Settings');

  expect(screen.getByText('Bagel Fan')).toBeOnTheScreen();
});

test('a sign-out that the server had not heard of reaches it', async () => {
  const [endedToken] = JSON.parse(stored.secureStore.endedTokens);
  records.signIn(records.addUser(), endedToken);

  await launch();

  expect([...records.signIns.keys()]).toEqual([stored.secureStore.sessionToken]);
});

test('with location off, the map opens on the last area viewed', async () => {
  phone.locationAccess = { status: 'denied', canAskAgain: false };

  await launchAndAgree();

  const centre = { latitude: GANGNAM.lat, longitude: GANGNAM.lng };
  expect(screen.getByTestId('map')).toHaveProp('initialRegion', expect.objectContaining(centre));
});

test('offline, the last map is shown', async () => {
  phone.position = { ...phone.position, ...GANGNAM };
  traffic.fail('GET /shops');
  await launchAndAgree();
  phone.isOnline = false;

  await restart();

  expect(pins()).toEqual(['Butter Lane, Americano']);
});

describe('the draft of a new review', () => {
  const TEXT = '소금빵이 아직 따뜻했어요.';

  beforeEach(async () => {
    records.addRedeemedVisit(customer, records.addShop(), { id: visitId });
    await launchAndAgree();
    await openTab('History');
    await press('Review');
  });

  test('is in its form', () => {
    expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
    expect(screen.getByLabelText('Your review')).toHaveDisplayValue(TEXT);
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  test('can be submitted with its photos', async () => {
    await press('Submit review');

    expect(savedReviews()).toEqual([{ stars: 4, text: TEXT, pictures: ['bread', 'cup'] }]);
  });
});

test("the draft of an edit is in its form, with the review's photo and a new one", async () => {
  const shop = records.addOfferingShop(GANGNAM);
  const visit = records.addRedeemedVisit(customer, shop, { id: reviewedVisitId });
  records.addReview(visit, { photoKeys: [reviewPhotoKey] });
  phone.position = { ...phone.position, ...GANGNAM };
  await launchAndAgree();
  await tapPin(shop);

  await press('Edit review');

  const [newPhoto] = Object.keys(stored.documents);
  expect(screen.getByRole('radio', { name: '2 stars' })).toBeChecked();
  expect(screen.getByLabelText('Your review')).toHaveDisplayValue('My second thoughts.');
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  expect(photosIn(screen.root)).toContain(`file:///documents/${newPhoto}`);
});
