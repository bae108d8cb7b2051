import { beforeAll, describe, expect, test } from 'vitest';
import { inSeoul, MONDAY, MONDAY_BRUNCH, MONDAY_MORNING } from '../offers/week.js';
import { bodyOf } from '../support/client.js';
import { eastOf, northOf, unusedSpot } from '../support/places.js';
import { clockAt } from '../support/server.js';
import { stackForThisFile } from '../support/vitest.js';

const { approvedShop, database, pendingShop, setStatus, shopWithQuietHours, signedInCustomer } =
  stackForThisFile(clockAt(inSeoul(MONDAY, '07:30')));

let customer;

beforeAll(async () => {
  customer = await signedInCustomer();
});

const idsOf = (shops) => shops.map(({ id }) => id);
const pagesAround = ({ lat, lng }, q) => customer.pagesOf('/shops/search', { lat, lng, q });
const search = async (point, q) => (await pagesAround(point, q)).flat();
const upcomingAround = ({ lat, lng }) => bodyOf(customer.get('/shops/upcoming', { lat, lng }));

// Fills the shop's building with others that have its name and its quiet hours.
function copy(shop, count) {
  return database.query(
    `WITH copies AS (
       INSERT INTO shops (owner_id, region_id, name, category, address_text, lat, lng, status)
       SELECT owner_id, region_id, name, category, address_text, lat, lng, status
       FROM shops, generate_series(1, $2) WHERE id = $1 RETURNING id
     )
     INSERT INTO slots (shop_id, menu_item_id, weekday, start_time, end_time, due_at)
     SELECT copies.id, menu_item_id, weekday, start_time, end_time, due_at
     FROM copies, slots WHERE shop_id = $1`,
    [shop.id, count],
  );
}

describe('search', () => {
  async function shopGivingNow(name) {
    const shop = await approvedShop({ menuItem: { name } });
    await shop.startOffer({ endsAt: inSeoul(MONDAY, '09:00') });
    return shop;
  }

  async function shopGivingLater(name, changes) {
    const shop = await approvedShop(changes);
    const { id: menuItemId } = await shop.addMenuItem({ name });
    await shop.requestSchedule([MONDAY_MORNING, { ...MONDAY_BRUNCH, menuItemId }]).expect(200);
    return shop;
  }

  test('with nothing typed lists shops nearest first', async () => {
    const here = unusedSpot();
    const far = await approvedShop(northOf(here, 330));
    const near = await approvedShop(eastOf(here, 300));

    expect(idsOf(await search(here, ' ')).slice(0, 2)).toEqual(idsOf([near, far]));
  });

  test.each([undefined, 'Unlisted'])('for %s leaves out shops that are not approved', async (q) => {
    const pending = await pendingShop({ name: 'Unlisted' });
    const suspended = await approvedShop({ name: 'Unlisted' });
    await setStatus(suspended, 'suspended');

    const names = (await search(pending, q)).map(({ name }) => name);

    expect(names).not.toContain('Unlisted');
  });

  test('finds the item that is given now', async () => {
    const shop = await shopGivingNow('Canelé');

    expect(idsOf(await search(shop, 'canele'))).toEqual([shop.id]);
  });

  test("doesn't find an item whose offer has ended", async () => {
    const shop = await shopGivingNow('Madeleine');

    await shop.endOffer();

    expect(await search(shop, 'madeleine')).toEqual([]);
  });

  test('finds the item that is given next', async () => {
    const shop = await shopWithQuietHours([MONDAY_MORNING], { menuItem: { name: '소금빵' } });

    expect(await search(shop, '소금ㅃ')).toMatchObject([
      { id: shop.id, next: { serviceItemName: '소금빵' } },
    ]);
  });

  test('looks past any number of shops that give the item only later', async () => {
    const later = await shopGivingLater('Waffle');
    await copy(later, 40);
    const next = await shopWithQuietHours([MONDAY_MORNING], { menuItem: { name: 'Waffle' } });

    expect(idsOf(await search(later, 'waffle'))).toEqual([next.id]);
  });

  test('pages through shops that share a position, giving each once', async () => {
    const shop = await approvedShop({ name: 'Food Hall' });
    await copy(shop, 44);

    const pages = await pagesAround(northOf(shop, 70), 'food hall');

    expect(pages.map((page) => page.length)).toEqual([20, 20, 5]);
    expect(new Set(idsOf(pages.flat())).size).toBe(45);
  });

  test("marks the caller's own bookmarks", async () => {
    const mine = await approvedShop({ name: 'Twin' });
    const theirs = await approvedShop({ name: 'Twin' });
    await customer.bookmark(mine);
    await (await signedInCustomer()).bookmark(theirs);

    expect(await search(mine, 'twin')).toMatchObject([{ bookmarked: true }, { bookmarked: false }]);
  });
});

describe('upcoming', () => {
  test('is soonest first, and then nearest', async () => {
    const later = await shopWithQuietHours([MONDAY_BRUNCH]);
    const far = await shopWithQuietHours([MONDAY_MORNING], northOf(later, 900));
    const near = await shopWithQuietHours([MONDAY_MORNING], northOf(later, 200));

    expect(idsOf(await upcomingAround(later))).toEqual(idsOf([near, far, later]));
  });

  test.each([
    ['north', northOf],
    ['east', eastOf],
  ])('reaches 3 km to the %s', async (_direction, away) => {
    const here = unusedSpot();
    const inReach = await shopWithQuietHours([MONDAY_MORNING], away(here, 2990));
    await shopWithQuietHours([MONDAY_MORNING], away(here, 3010));

    expect(idsOf(await upcomingAround(here))).toEqual([inReach.id]);
  });

  test('leaves out a shop whose next offer is over 7 days away', async () => {
    const shop = await shopWithQuietHours([MONDAY_MORNING]);

    await shop.owner.put(`${shop.path}/days-off`, { dates: [MONDAY] }).expect(200);

    expect(await upcomingAround(shop)).toEqual([]);
  });

  test('stops at 50', async () => {
    const shop = await shopWithQuietHours([MONDAY_MORNING]);
    await copy(shop, 70);

    expect(await upcomingAround(shop)).toHaveLength(50);
  });

  test('looks past any number of shops that have the day off', async () => {
    const resting = await shopWithQuietHours([MONDAY_MORNING], { name: 'Resting' });
    await copy(resting, 70);
    await database.query(`UPDATE shops SET days_off = $1 WHERE name = 'Resting'`, [[MONDAY]]);
    const open = await shopWithQuietHours([MONDAY_BRUNCH], northOf(resting, 500));

    expect(idsOf(await upcomingAround(resting))).toEqual([open.id]);
  });
});
