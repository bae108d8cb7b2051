import { SECOND_MS } from '@hanip/rules';
import {
  button,
  customer,
  happen,
  launchSignedIn,
  leaveApp,
  live,
  panTo,
  passTime,
  pins,
  press,
  records,
  returnToApp,
} from './support';

const SEOUL = { lat: 37.5, lng: 127 };
const SEOUL_SPAN = { latitudeDelta: 0.5, longitudeDelta: 1 };
const SEOUL_BOX = { west: 126.5, south: 37.25, east: 127.5, north: 37.75 };

describe('the socket', () => {
  let shop;

  beforeEach(async () => {
    shop = records.addOfferingShop();
    await launchSignedIn();
  });

  test('watches the area in view', async () => {
    await panTo(SEOUL, SEOUL_SPAN);

    expect(await live.connections()).toEqual([{ watchedBox: SEOUL_BOX }]);
  });

  test('closes in the background', async () => {
    await leaveApp();

    expect(await live.connections()).toEqual([]);
  });

  test('watches the same area again on return', async () => {
    await panTo(SEOUL, SEOUL_SPAN);
    await leaveApp();

    await returnToApp();

    expect(await live.connections()).toEqual([{ watchedBox: SEOUL_BOX }]);
  });

  test('catches up on return', async () => {
    await leaveApp();
    records.endOffer(shop);

    await returnToApp();

    expect(pins()).toEqual([]);
  });

  test('comes back by itself after an outage, and catches up', async () => {
    await happen(() => live.goDown());
    records.endOffer(shop);
    await passTime(3 * SECOND_MS);

    live.comeUp();
    await passTime(10 * SECOND_MS);

    expect(pins()).toEqual([]);
  });

  test('closes on sign-out', async () => {
    await press('Settings');

    await press('Sign out');

    expect(await live.connections()).toEqual([]);
  });

  test('signs the user out when the server ends it with its token', async () => {
    records.endSignInsOf(customer);

    await happen(() => live.dismissAll());

    expect(button('Sign in')).toBeOnTheScreen();
  });
});
