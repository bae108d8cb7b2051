import { randomUUID } from 'node:crypto';
import { formatQrPayload } from '@hanip/rules';
import {
  button,
  customer,
  fire,
  heading,
  launchSignedIn,
  metresNorth,
  press,
  records,
  scanCodeOf,
  screen,
  traffic,
  walkTo,
} from './support';

let shop;

function scan(text) {
  return fire(screen.getByTestId('scanner'), 'scan', text);
}

beforeEach(async () => {
  shop = records.addOfferingShop({ name: 'Butter Lane', offer: { serviceItemName: 'Salt bread' } });
  await launchSignedIn();
  await press('Scan');
});

test("any shop's code leads to that shop's reward", async () => {
  await scanCodeOf(shop);

  expect(heading('Salt bread')).toBeOnTheScreen();
  expect(records.visits).toMatchObject([{ shop: { id: shop.id } }]);
});

test.each([
  ['Too far away', () => walkTo(metresNorth(500))],
  ['Service ended', () => records.endOffer(shop)],
  ['You were here recently', () => records.addRedeemedVisit(customer, shop)],
])('"%s" names the shop', async (title, arrange) => {
  await arrange();

  await scanCodeOf(shop);

  expect(heading(title)).toBeOnTheScreen();
  expect(screen.getByText(/Butter Lane/)).toBeOnTheScreen();
});

test('a poster that the shop has replaced is the wrong code, and names the shop', async () => {
  await scan(formatQrPayload({ shopId: shop.id, secret: 'replaced' }));

  expect(screen.getByText(/^That isn't the current code for Butter Lane/)).toBeOnTheScreen();
});

test('a refusal leads to the shop, where it can be bookmarked', async () => {
  records.endOffer(shop);
  await scanCodeOf(shop);

  await press('See this shop');

  expect(button('Bookmark')).toBeOnTheScreen();
});

test("a code that isn't Hanip's says so, and is never sent", async () => {
  await scan('WIFI:T:WPA;S:Guests;P:password;;');

  expect(heading('Not a Hanip code')).toBeOnTheScreen();
  expect(traffic.to('POST /visits')).toEqual([]);
});

test("after a code that isn't Hanip's, the shop's can be scanned", async () => {
  await scan('https://example.com/menu');

  await press('Scan again');
  await scanCodeOf(shop);

  expect(screen.getByText('Visit verified')).toBeOnTheScreen();
});

test("the code of a shop that Hanip doesn't know says so", async () => {
  await scan(formatQrPayload({ shopId: randomUUID(), secret: 'secret' }));

  expect(heading("This shop isn't on Hanip")).toBeOnTheScreen();
});
