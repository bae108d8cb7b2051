import { randomUUID } from 'node:crypto';
import { formatQrPayload } from '@hanip/rules';
import {
  button,
  customer,
  heading,
  launchSignedIn,
  metresNorth,
  press,
  records,
  scan,
  scanCodeOf,
  screen,
  traffic,
  walkTo,
} from './support';

let shop;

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

test('the refusal of a poster that was replaced names the shop', async () => {
  await scan(formatQrPayload({ shopId: shop.id, secret: 'replaced' }));

  expect(screen.getByText(/^That isn't the current code for Butter Lane/)).toBeOnTheScreen();
});

test('a refusal leads to the shop, where it can be bookmarked', async () => {
  records.endOffer(shop);
  await scanCodeOf(shop);

  await press('See this shop');

  expect(button('Bookmark')).toBeOnTheScreen();
});

describe("a code that isn't Hanip's", () => {
  beforeEach(() => scan('WIFI:T:WPA;S:Guests;P:password;;'));

  test('is called that', () => {
    expect(heading('Not a Hanip code')).toBeOnTheScreen();
  });

  test('is never sent', () => {
    expect(traffic.to('POST /visits')).toEqual([]);
  });
});

test("after another site's code, the shop's can be scanned", async () => {
  await scan('https://example.com/menu');

  await press('Scan again');
  await scanCodeOf(shop);

  expect(screen.getByText('Visit verified')).toBeOnTheScreen();
});

test("the code of a shop that Hanip doesn't know says so", async () => {
  await scan(formatQrPayload({ shopId: randomUUID(), secret: 'secret' }));

  expect(heading("This shop isn't on Hanip")).toBeOnTheScreen();
});
