import { boxAround, eastOf, unservedSpot } from '../../../server/test/support/places.js';
import { expect, test } from './support/test.js';

const NO_SHOPS = 'No shops are offering service here right now.';

test('check 2: a pin that was panned away is back within a second of panning back', async ({
  stack,
  phone,
}) => {
  const shop = await stack.offeringShop();
  await phone.openAs(await stack.signedInCustomer(), { at: shop });
  await expect(phone.pinOf(shop)).toBeVisible();

  await phone.panEast();
  await expect(phone.text(NO_SHOPS)).toBeVisible();
  await expect(phone.pinOf(shop)).toHaveCount(0);

  await phone.expectWithinASecond(() => phone.panWest(), phone.pinOf(shop));
});

test('check 3: a pin goes when its offer ends while the map is open', async ({ stack, phone }) => {
  const shop = await stack.offeringShop();
  await phone.openAs(await stack.signedInCustomer(), { at: shop });
  await expect(phone.pinOf(shop)).toBeVisible();

  await shop.endOffer();

  await expect(phone.text(NO_SHOPS)).toBeVisible();
  await expect(phone.pinOf(shop)).toHaveCount(0);
});

test("check 12: over a closed region, the map says that service isn't available", async ({
  stack,
  phone,
}) => {
  const spot = unservedSpot();
  await stack.region({ name: 'Open village', ...boxAround(spot, 300) });
  await stack.region({ name: 'Closed town', enabled: false, ...boxAround(eastOf(spot, 1300)) });
  const shop = await stack.offeringShop(spot);
  const banner = phone.text("Service isn't available in this area yet.");
  await phone.openAs(await stack.signedInCustomer(), { at: shop });
  await expect(phone.pinOf(shop)).toBeVisible();
  await expect(banner).toBeHidden();

  await phone.panEast();

  await expect(banner).toBeVisible();
});

test('a pin appears on an untouched map when the owner starts an offer', async ({
  stack,
  phone,
}) => {
  const shop = await stack.approvedShop();
  const neighbour = await stack.offeringShop({ name: 'Next Door', ...eastOf(shop, 300) });
  await phone.openAs(await stack.signedInCustomer(), { at: shop });
  await expect(phone.pinOf(neighbour)).toBeVisible();

  await phone.expectWithinASecond(() => shop.startOffer(), phone.pinOf(shop));
});
