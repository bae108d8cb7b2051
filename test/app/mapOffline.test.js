import {
  GANGNAM,
  goOffline,
  goOnline,
  launchSignedIn,
  metresNorth,
  panTo,
  phone,
  pins,
  records,
  restart,
  screen,
  traffic,
} from './support';

const EMPTY = 'No shops are offering service here right now.';
const STALE = "You're offline. This may be out of date.";

describe('without the server', () => {
  test('the last map stays, under a stale banner', async () => {
    records.addOfferingShop();
    await launchSignedIn();

    await goOffline();

    expect(pins()).toEqual(['Corner Cafe, Americano']);
    expect(screen.getByText(STALE)).toBeOnTheScreen();
  });

  test('the last map stays wherever the map is moved', async () => {
    records.addOfferingShop();
    await launchSignedIn();
    await goOffline();

    await panTo(GANGNAM);

    expect(pins()).toEqual(['Corner Cafe, Americano']);
  });

  test('the last map outlives a restart', async () => {
    records.addOfferingShop();
    await launchSignedIn();
    await goOffline();

    await restart();

    expect(pins()).toEqual(['Corner Cafe, Americano']);
    expect(screen.getByText(STALE)).toBeOnTheScreen();
  });

  test('a map that never loaded says offline, not empty', async () => {
    phone.isOnline = false;

    await launchSignedIn();

    expect(screen.getByText("You're offline.")).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY)).toBeNull();
  });

  test('the map catches up once the connection is back', async () => {
    await launchSignedIn();
    await goOffline();
    records.addOfferingShop();

    await goOnline();

    expect(pins()).toEqual(['Corner Cafe, Americano']);
    expect(screen.queryByText(STALE)).toBeNull();
  });

  test('a failed refresh keeps the pins, and says so', async () => {
    records.addOfferingShop();
    await launchSignedIn();
    traffic.fail('GET /shops');

    await panTo(metresNorth(20));

    expect(pins()).toEqual(['Corner Cafe, Americano']);
    expect(screen.getByText("We couldn't refresh. This may be out of date.")).toBeOnTheScreen();
  });
});
