import { expect, test } from './support/test.js';

const MARKUP = '<img src=x onerror=alert(1)> is what they said';

async function reviewedShop(stack) {
  const [shop, author] = [await stack.offeringShop(), await stack.signedInCustomer()];
  const photoKeys = [await author.uploadedPhoto()];
  return { shop, author, review: await author.visitAndReview(shop, { text: MARKUP, photoKeys }) };
}

test('a problem is read as text, and its answer reaches the customer', async ({
  desk,
  stack,
  page,
}) => {
  const customer = await stack.signedInCustomer();
  const { body } = await customer.reportProblem(await stack.offeringShop(), { text: MARKUP });
  await desk.openAs(await stack.signedInOperator(), `/problems/${body.id}`);
  await expect(page.getByRole('article')).toContainText(MARKUP);

  await desk.button('Answer…').click();
  await desk.fill({ 'Our answer': 'We have told the shop.' });
  await desk.button('Answer and close').click();

  await expect(page.getByText('The report is answered and closed.')).toBeVisible();
  expect(await customer.pagesOf('/problems')).toMatchObject([
    [{ answer: 'We have told the shop.' }],
  ]);
});

test("an owner's report ends as a notice in the review's place", async ({
  center,
  desk,
  stack,
  page,
}) => {
  const { shop, review } = await reviewedShop(stack);
  await center.openShop(shop, '/reviews');
  await center.button('Report this review').click();
  await page.getByText('Violates my rights').click();
  await center.fill({ 'Tell us more (optional)': 'Nobody said that.' });
  await center.button('Report').click();
  await expect(page.getByText("Reported. We'll look into it")).toBeVisible();

  await desk.openAs(await stack.signedInOperator(), `/reviews/${review.id}`);
  await expect(page.getByRole('article')).toContainText('Nobody said that.');
  await expect(page.getByRole('article')).toContainText(MARKUP);
  await expect(page.getByAltText('Photo 1')).not.toHaveJSProperty('naturalWidth', 0);
  await desk.button('Hide for 30 days…').click();
  await desk.fill({ Reason: 'A claim of defamation' });
  await desk.button('Hide review').click();
  await expect(desk.button('Show again…')).toBeVisible();

  await center.openShop(shop, '/reviews');
  await expect(page.getByRole('article')).toContainText('is hidden until');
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
  await desk.fill({ Reason: 'Markup' });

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
  await desk.fill({ Reason: 'Markup' });
  await desk.button('Remove review').click();

  await expect(page.getByText('This review has been removed')).toBeVisible();
  await expect(page.getByText("We couldn't refresh.")).toBeHidden();
});
