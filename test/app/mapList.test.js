import { MAX_MAP_SHOPS, MINUTE_MS } from '@hanip/rules';
import { FlatList } from 'react-native';
import {
  HONGDAE,
  fromNow,
  heading,
  launchSignedIn,
  metresNorth,
  openTab,
  panTo,
  passTime,
  phone,
  photosIn,
  pins,
  press,
  records,
  rows,
  screen,
  traffic,
  walkTo,
} from './support';

const EMPTY = 'No shops are offering service here right now.';

describe('the list', () => {
  test('mirrors the pins, nearest the user first', async () => {
    records.addOfferingShop({ name: 'Central', ...HONGDAE });
    records.addOfferingShop({ name: 'Northern', ...metresNorth(300) });
    await launchSignedIn();

    await walkTo(metresNorth(400));

    expect(rows('shop-row')).toEqual([
      ['Northern', 'New', 'Americano · free', '₩4,500', '100 m · 1 min · until 3:30 PM'],
      ['Central', 'New', 'Americano · free', '₩4,500', '400 m · 6 min · until 3:30 PM'],
    ]);
  });

  test('has no distances without a position', async () => {
    records.addOfferingShop();
    phone.position = null;

    await launchSignedIn();

    expect(rows('shop-row')).toEqual([
      ['Corner Cafe', 'New', 'Americano · free', '₩4,500', 'until 3:30 PM'],
    ]);
  });

  test('starts from the centre of the map without a position', async () => {
    records.addOfferingShop({ name: 'Central', ...HONGDAE });
    records.addOfferingShop({ name: 'Northern', ...metresNorth(300) });
    phone.position = null;
    await launchSignedIn();

    await panTo(metresNorth(250));

    expect(rows('shop-row').map(([name]) => name)).toEqual(['Northern', 'Central']);
  });

  test("shows the free item's photo rather than the shop's", async () => {
    const shop = records.addOfferingShop({ photoKeys: ['front'] });
    shop.menu[0].photoKey = 'americano';

    await launchSignedIn();

    expect(photosIn(screen.getByTestId('shop-row'))).toEqual([
      expect.stringContaining('americano'),
    ]);
  });

  test('has a badge for the last five items', async () => {
    records.addOfferingShop({ offer: { quantity: 5 } });

    await launchSignedIn();

    expect(rows('shop-row')[0].slice(-2)).toEqual(['5 left', '10 m · 1 min · until 3:30 PM']);
  });

  test('gains a badge as an offer enters its last 30 minutes', async () => {
    records.addOfferingShop({ offer: { endsAt: fromNow(30.1 * MINUTE_MS) } });
    await launchSignedIn();
    expect(screen.queryByText(/^Ends in/)).toBeNull();

    await passTime(0.2 * MINUTE_MS);

    expect(screen.getByText('Ends in 30 min')).toBeOnTheScreen();
  });

  test('scrolls to its top at a second tap on the Map tab', async () => {
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
    await launchSignedIn();

    await openTab('Map');
    await passTime(100);

    expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: true });
  });

  test("shows a shop's rating", async () => {
    records.addReview(records.addVisit(records.addUser(), records.addOfferingShop()), { stars: 4 });

    await launchSignedIn();

    expect(screen.getByLabelText('Rated 4 out of 5')).toBeOnTheScreen();
  });

  test('opens Shop Detail from a row', async () => {
    records.addOfferingShop();
    await launchSignedIn();

    await press('Americano · free');

    expect(heading('Corner Cafe')).toBeOnTheScreen();
  });

  test('says to zoom in when there are more shops than it can show', async () => {
    for (let count = 0; count <= MAX_MAP_SHOPS; count += 1) records.addOfferingShop();

    await launchSignedIn();

    expect(pins()).toHaveLength(MAX_MAP_SHOPS);
    expect(screen.getByText('Showing the nearest 200. Zoom in to see the rest.')).toBeOnTheScreen();
  });

  test('says so when no shop in view is offering', async () => {
    records.addShop();

    await launchSignedIn();

    expect(screen.getByText(EMPTY)).toBeOnTheScreen();
  });

  test('does not call an area empty while it is loading', async () => {
    traffic.hold('GET /shops');

    await launchSignedIn();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY)).toBeNull();
  });
});
