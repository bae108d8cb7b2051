import { bodyOf } from '../../../../server/test/support/client.js';
import { boxAround, unservedSpot } from '../../../../server/test/support/places.js';

export function setQuietHours(shop, ...changes) {
  const usual = { start: '15:00', end: '17:00', menuItemId: shop.menuItem.id };
  const slots = changes.map((change) => ({ ...usual, ...change }));
  return bodyOf(shop.owner.put(`${shop.path}/schedule`, { slots }));
}

export async function decideOnShop(operator, shop, decision) {
  const path = `/operator/shops/${shop.id}`;
  const { version } = await bodyOf(operator.get(path));
  await operator.post(`${path}/${decision}`, { version, reason: 'Wrong address' }).expect(204);
}

export async function withoutMenu(shop) {
  await bodyOf(shop.owner.delete(shop.menuItemPath));
  return shop;
}

export async function shopInClosedRegion(stack) {
  const spot = unservedSpot();
  const region = await stack.region({ name: `Isle ${spot.lat} ${spot.lng}`, ...boxAround(spot) });
  const shop = await stack.approvedShop(spot);
  await stack.database.query('UPDATE regions SET enabled = false WHERE id = $1', [region.id]);
  return shop;
}
