import { HOUR_MS, SECOND_MS } from '@hanip/rules';
import {
  ago,
  button,
  customer,
  fire,
  fromNow,
  goOffline,
  heading,
  launchAtShop,
  launchSignedIn,
  metresNorth,
  passTime,
  phone,
  photosIn,
  press,
  pullToRefresh,
  queryButton,
  records,
  rows,
  screen,
  server,
  tapPin,
  traffic,
  walkTo,
} from './support';

function menuOf(length) {
  return Array.from({ length }, (_, index) => ({
    id: `item-${index}`,
    name: `Dish ${index + 1}`,
    priceKrw: 12_000 + index * 500,
  }));
}

test('names the shop, its category, address and distance', async () => {
  await launchAtShop(records.addOfferingShop(metresNorth(250)));

  expect(heading('Corner Cafe')).toBeOnTheScreen();
  expect(screen.getByText('Café · 250 m')).toBeOnTheScreen();
  expect(screen.getByText('12 Wausan-ro, Mapo-gu')).toBeOnTheScreen();
});

test('gives a long distance in kilometres', async () => {
  await launchAtShop(records.addOfferingShop());

  await walkTo(metresNorth(2340));

  expect(screen.getByText('Café · 2.3 km')).toBeOnTheScreen();
});

test('leaves the distance out without a position', async () => {
  phone.position = null;

  await launchAtShop(records.addOfferingShop());

  expect(screen.getByText('Café')).toBeOnTheScreen();
});

test("shows the shop's photos in a carousel", async () => {
  await launchAtShop(records.addOfferingShop({ photoKeys: ['front', 'counter'] }));

  expect(photosIn(screen.getByTestId('shop-page'))).toEqual([
    `${server.url}/media/front`,
    `${server.url}/media/counter`,
  ]);
  expect(screen.getByText('1 / 2')).toBeOnTheScreen();
});

test('counts the photos as they are swiped through', async () => {
  await launchAtShop(records.addOfferingShop({ photoKeys: ['front', 'counter'] }));

  await fire(screen.getByLabelText('Photo 1 of 2'), 'progressChange', 0.8);

  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
});

test('lists the menu with prices in won', async () => {
  await launchAtShop(records.addOfferingShop({ menu: menuOf(2) }));

  expect(screen.getByText('Dish 2')).toBeOnTheScreen();
  expect(screen.getByText('₩12,500')).toBeOnTheScreen();
});

test('keeps the end of a long menu one press away', async () => {
  await launchAtShop(records.addOfferingShop({ menu: menuOf(9) }));
  expect(screen.queryByText('Dish 9')).toBeNull();

  await press('See all 9 items');

  expect(screen.getByText('Dish 9')).toBeOnTheScreen();
});

test("leads the offer with the item's photo", async () => {
  const menu = [{ id: 'bread', name: 'Salt bread', priceKrw: 3200, photoKey: 'loaf' }];

  await launchAtShop(records.addOfferingShop({ menu, photoKeys: ['front'] }));

  expect(photosIn(screen.getByTestId('offer-card'))).toEqual([`${server.url}/media/loaf/thumb`]);
});

test.each([
  [3, ['Free now', '3 left', 'Americano', '₩4,500', 'Free', 'No purchase needed', 'Until 3:30 PM']],
  [6, ['Free now', 'Americano', '₩4,500', 'Free', 'No purchase needed', 'Until 3:30 PM · 6 left']],
])('shows the free item and its end time, with %i left', async (quantity, texts) => {
  await launchAtShop(records.addOfferingShop({ offer: { quantity } }));

  expect(rows('offer-card')).toEqual([texts]);
});

test('has a disabled button in place of Verify Visit when there is no offer', async () => {
  const shop = records.addOfferingShop();
  await launchSignedIn();
  records.endOffer(shop);

  await tapPin(shop);

  expect(button('Not offering service now')).toBeDisabled();
  expect(queryButton('Verify Visit')).toBeNull();
});

test('stops offering by itself when the time is up', async () => {
  await launchAtShop(records.addOfferingShop({ offer: { endsAt: fromNow(5 * SECOND_MS) } }));

  await passTime(5 * SECOND_MS);

  expect(button('Not offering service now')).toBeDisabled();
  expect(screen.queryByText('Free now')).toBeNull();
});

test('tells a recent visitor when they may verify again', async () => {
  const shop = records.addOfferingShop();
  records.addRedeemedVisit(customer, shop, { verifiedAt: ago(2 * HOUR_MS) });

  await launchAtShop(shop);

  expect(screen.getByText('You can verify here again at 6:30 PM.')).toBeOnTheScreen();
});

test('reopens a reward that has not been collected', async () => {
  const shop = records.addOfferingShop();
  records.addVisit(customer, shop, { code: '4821' });
  await launchAtShop(shop);

  await press('Show my reward');

  expect(screen.getByLabelText('Staff code 4 8 2 1')).toBeOnTheScreen();
});

test('opens from the last map while offline, with the offer and directions', async () => {
  const shop = records.addOfferingShop();
  await launchSignedIn();
  await goOffline();

  await tapPin(shop);

  expect(screen.getByText('Until 3:30 PM')).toBeOnTheScreen();
  expect(button('Get directions')).toBeEnabled();
});

test('says so when the shop is gone', async () => {
  traffic.fail('GET /shops/:id', { status: 404, code: 'NOT_FOUND' });

  await launchAtShop(records.addOfferingShop());

  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
});

test('refreshes on a pull', async () => {
  const shop = records.addOfferingShop();
  await launchAtShop(shop);
  records.startOffer(shop, { serviceItemName: 'Salt bread' });

  await pullToRefresh();

  expect(screen.getByText('Salt bread')).toBeOnTheScreen();
});
