import { DAY_MS, HOUR_MS } from '@hanip/rules';
import { describe, expect, test } from 'vitest';
import { stackForThisFile } from '../support/vitest.js';

const { age, database, jobs, offeringShop, signedInCustomer } = stackForThisFile();

describe("a visit's coordinates", () => {
  async function shopVisited(millisecondsAgo) {
    const [shop, customer] = [await offeringShop(), await signedInCustomer()];
    await age.visit(await customer.visit(shop), millisecondsAgo);
    return shop;
  }

  function positionsAt({ id }) {
    return database.query('SELECT DISTINCT lat, lng FROM visits WHERE shop_id = $1', [id]);
  }

  test('stay for a day', async () => {
    const shop = await shopVisited(23 * HOUR_MS);

    await jobs.run('sweep-positions');

    expect(await positionsAt(shop)).toEqual([{ lat: shop.lat, lng: shop.lng }]);
  });

  test('are blanked after a day', async () => {
    const shop = await shopVisited(DAY_MS);

    await jobs.run('sweep-positions');

    expect(await positionsAt(shop)).toEqual([{ lat: null, lng: null }]);
  });

  test('are blanked in a backlog of several batches too', async () => {
    const shop = await shopVisited(0);
    await database.query(
      `INSERT INTO visits (shop_id, session_id, service_item_name, price_krw, code, visit_number,
         status, verified_at, lat, lng)
       SELECT shop_id, session_id, 'Item', 0, code, 1, 'expired', now() - interval '1 year', 37, 127
       FROM visits, generate_series(1, 2500) WHERE shop_id = $1`,
      [shop.id],
    );

    await jobs.run('sweep-positions');

    expect(await positionsAt(shop)).not.toContainEqual({ lat: 37, lng: 127 });
  });
});
