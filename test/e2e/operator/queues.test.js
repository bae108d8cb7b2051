import { expect, test } from './support/test.js';

test('a report joins a list that is left open', async ({ desk, page, stack }) => {
  const [shop, customer] = [await stack.offeringShop(), await stack.signedInCustomer()];
  await desk.openAs(await stack.signedInOperator(), `/problems?shopId=${shop.id}`);
  await expect(page.getByText('No reports here')).toBeVisible();

  await customer.reportProblem(shop, { kind: 'closed' });

  await expect(desk.row('Shop was closed')).toBeVisible();
});
