import { expect, test } from './support/test.js';

test.use({ viewport: { width: 320, height: 568 } });

test('the code is in view under the longest names', async ({ stack, phone, page }) => {
  const name = '아주 긴 이름'.repeat(9).slice(0, 60);
  const shop = await stack.offeringShop({ name, menuItem: { name: name.replace('아', '너') } });
  const customer = await stack.signedInCustomer();
  await customer.visit(shop);
  await phone.openAs(customer, { at: shop });
  await phone.openTab('History');
  await phone.part('visit-card').getByText(shop.name).click();

  await phone.press('Show my reward');

  await expect(phone.part('staff-code')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/^Live /)).toBeInViewport({ ratio: 1 });
});
