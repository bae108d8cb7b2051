import { bodyOf } from '../../../server/test/support/client.js';
import { expect, test } from './support/test.js';

const MARKUP = '<img src=x onerror=alert(1)> $t(shops.title) {{name}}';

test.describe('markup stays text', () => {
  test('in a question about a shop', async ({ desk, stack }) => {
    const shop = await stack.approvedShop({ name: MARKUP });
    await desk.openAs(await stack.signedInOperator(), `/shops/${shop.id}`);

    await desk.button('Suspend…').click();

    await expect(desk.heading(`Suspend ${MARKUP}?`)).toBeVisible();
  });

  test('in Activity', async ({ desk, stack }) => {
    await stack.pendingShop({ name: MARKUP });
    await desk.openAs(await stack.signedInOperator(), '/activity');

    await desk.link(MARKUP).first().click();

    await expect(desk.announced(`Only about ${MARKUP}`)).toBeVisible();
  });

  test("in an account's name", async ({ desk, stack }) => {
    const { id } = await stack.signedInCustomer({ displayName: MARKUP });

    await desk.openAs(await stack.signedInOperator(), `/accounts/${id}`);

    await expect(desk.heading(MARKUP)).toBeVisible();
  });

  test('in a problem', async ({ desk, page, stack }) => {
    const [shop, customer] = [await stack.offeringShop(), await stack.signedInCustomer()];
    const { id } = await bodyOf(customer.reportProblem(shop, { text: MARKUP }));

    await desk.openAs(await stack.signedInOperator(), `/problems/${id}`);

    await expect(page.getByRole('article')).toContainText(MARKUP);
  });

  test('in a review', async ({ desk, page, stack }) => {
    const [shop, customer] = [await stack.offeringShop(), await stack.signedInCustomer()];
    const { id } = await customer.visitAndReview(shop, { text: MARKUP });

    await desk.openAs(await stack.signedInOperator(), `/reviews/${id}`);

    await expect(page.getByRole('article')).toContainText(MARKUP);
  });
});
