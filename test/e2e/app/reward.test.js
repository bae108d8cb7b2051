import { expect, test } from './support/test.js';

test.use({ viewport: { width: 375, height: 667 } });

async function openShopWithReward({ stack, phone }, shop) {
  const customer = await stack.signedInCustomer();
  const visit = await customer.visit(shop);
  await phone.openAs(customer, { at: shop });
  await phone.openTab('History');
  await phone.part('visit-card').getByText(shop.name).click();
  return { customer, visit };
}

test('a double tap on "Show my reward" shows the code', async ({ stack, phone, page }) => {
  const shop = await stack.offeringShop();
  const { customer, visit } = await openShopWithReward({ stack, phone }, shop);
  const { x, y, width, height } = await phone.button('Show my reward').boundingBox();
  const finger = [x + width / 2, y + height / 2];
  const tap = () => page.mouse.click(...finger);
  // With the app's clock paused, the taps are 200 ms apart on the slowest computer too.
  await phone.pauseClock();

  await tap();
  await expect(phone.button('Mark received')).toBeVisible();
  await page.clock.runFor(200);
  const underFinger = await page.evaluate(
    (at) => document.elementFromPoint(...at).textContent,
    finger,
  );
  await tap();
  await page.clock.resume();

  expect(underFinger).toContain('Mark received');
  await expect(phone.button('Mark received')).toBeEnabled();
  await expect(phone.part('staff-code')).toBeVisible();
  expect((await customer.get(`/visits/${visit.id}`)).body.status).toBe('verified');
});

test('the code is in view under the longest names', async ({ stack, phone, page }) => {
  const name = '아주 긴 이름'.repeat(9).slice(0, 60);
  const shop = await stack.offeringShop({ name, menuItem: { name: name.replace('아', '너') } });
  await openShopWithReward({ stack, phone }, shop);
  await page.setViewportSize({ width: 320, height: 568 });

  await phone.press('Show my reward');

  await expect(phone.part('staff-code')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/^Live /)).toBeInViewport({ ratio: 1 });
});
