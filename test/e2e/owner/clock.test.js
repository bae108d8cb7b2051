import { HOUR_MS, MINUTE_MS, timeAfter } from '@hanip/rules';
import { expect, test } from './support/test.js';

test.describe('in a browser that is an hour fast', () => {
  test.beforeEach(({ page }) => page.clock.setSystemTime(Date.now() + HOUR_MS));

  test('choosing 1 h starts an offer of one hour', async ({ center, stack }) => {
    const shop = await stack.approvedShop();
    await center.openShop(shop);

    await center.choose('1 h');
    await center.button('Start free service').click();

    await expect(center.card('On the map now')).toBeVisible();
    const { startedAt, endsAt } = (await shop.read()).session;
    expect(Math.round((new Date(endsAt) - new Date(startedAt)) / MINUTE_MS)).toBe(60);
  });

  test('an offer with half an hour left keeps its End now', async ({ center, stack }) => {
    const endsAt = timeAfter(new Date(), 30 * MINUTE_MS);

    await center.openShop(await stack.offeringShop({ offer: { endsAt } }));

    await expect(center.button('End now')).toBeVisible();
  });

  test('a reward with half an hour left can be handed over', async ({ center, stack }) => {
    const shop = await stack.offeringShop();
    const customer = await stack.signedInCustomer();
    await stack.age.visit(await customer.visit(shop), 90 * MINUTE_MS);

    await center.openShop(shop);

    await expect(center.button('Handed over')).toBeVisible();
  });
});
