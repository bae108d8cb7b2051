import { bodyOf } from '../../../server/test/support/client.js';
import { expect, test } from './support/test.js';

async function reviewedShop(stack) {
  const [shop, author] = [await stack.offeringShop(), await stack.signedInCustomer()];
  const photoKeys = [await author.uploadedPhoto()];
  return { shop, author, review: await author.visitAndReview(shop, { photoKeys }) };
}

test("a problem's answer reaches the customer", async ({ desk, stack }) => {
  const customer = await stack.signedInCustomer();
  const { body } = await customer.reportProblem(await stack.offeringShop());
  await desk.openAs(await stack.signedInOperator(), `/problems/${body.id}`);

  await desk.button('Answer…').click();
  await desk.fill({ 'Our answer': 'We have told the shop.' });
  await desk.button('Answer and close').click();

  await expect(desk.announced('The report is answered and closed.')).toBeVisible();
  expect(await customer.pagesOf('/problems')).toMatchObject([
    [{ answer: 'We have told the shop.' }],
  ]);
});

test("a review shows its owner's report", async ({ desk, stack }) => {
  const { shop, review } = await reviewedShop(stack);
  const report = { reason: 'rights', note: 'Nobody said that.' };
  await bodyOf(shop.owner.post(`${shop.path}/reviews/${review.id}/report`, report));

  await desk.openAs(await stack.signedInOperator(), `/reviews/${review.id}`);

  await expect(desk.row('Violates my rights')).toContainText('Nobody said that.');
});

test('a review shows its photo', async ({ desk, stack, page }) => {
  const { review } = await reviewedShop(stack);

  await desk.openAs(await stack.signedInOperator(), `/reviews/${review.id}`);

  await expect(page.getByAltText('Photo 1')).toHaveJSProperty('naturalWidth', 64);
});

test('a hidden review says when it comes back', async ({ desk, stack }) => {
  const { review } = await reviewedShop(stack);
  await desk.openAs(await stack.signedInOperator(), `/reviews/${review.id}`);

  await desk.button('Hide for 30 days…').click();
  await desk.fill({ Reason: 'A claim of defamation' });
  await desk.confirm('Hide review');

  await expect(desk.announced(/Hidden until .+, when it comes back/)).toBeVisible();
});

test('a review of 990 line breaks is folded', async ({ desk, stack, page }) => {
  const author = await stack.signedInCustomer();
  const text = `a${'\n'.repeat(990)}b`;
  const review = await author.visitAndReview(await stack.offeringShop(), { text });

  await desk.openAs(await stack.signedInOperator(), `/reviews/${review.id}`);

  await expect(desk.button('Read all')).toBeVisible();
  const { height } = await page.getByRole('article').boundingBox();
  expect(height).toBeLessThan(1500);
});

test('a decision is refused if the review changed behind its dialog', async ({
  desk,
  stack,
  page,
  allowInConsole,
}) => {
  allowInConsole('status of 409');
  const { author, review } = await reviewedShop(stack);
  await desk.openAs(await stack.signedInOperator(), `/reviews/${review.id}`);
  await desk.button('Remove…').click();
  await desk.fill({ Reason: 'Spam' });

  await author.patch(`/reviews/${review.id}`, { text: 'A quiet room, after all.' });
  await desk.button('Remove review').click();

  await expect(page.getByRole('dialog')).toContainText('have changed since you read them');
});

test('a removed review reads as gone, not as a failed refresh', async ({
  desk,
  stack,
  page,
  allowInConsole,
}) => {
  allowInConsole('status of 404');
  const { review } = await reviewedShop(stack);
  await desk.openAs(await stack.signedInOperator(), `/reviews/${review.id}`);

  await desk.button('Remove…').click();
  await desk.fill({ Reason: 'Spam' });
  await desk.button('Remove review').click();

  await expect(page.getByText('This review has been removed')).toBeVisible();
  await expect(page.getByText("We couldn't refresh.")).toBeHidden();
});
