import { caseOf, decideOn } from '../../../server/test/support/moderation.js';
import { expect, test } from './support/test.js';

async function openOneReview({ center, stack }) {
  const shop = await stack.offeringShop();
  const customer = await stack.signedInCustomer({ displayName: 'Latte fan' });
  const photoKeys = [await customer.uploadedPhoto()];
  const review = await customer.visitAndReview(shop, {
    stars: 4,
    text: 'Quiet at three, good beans.',
    photoKeys,
  });
  await center.openShop(shop, '/reviews');
  return { shop, customer, review };
}

async function postReply(center, opener, text) {
  await center.button(opener).click();
  await center.fill({ 'Your reply': text });
  await center.button('Post reply').click();
}

test('a review shows its stars, text, photo and free item', async ({ center, stack }) => {
  await openOneReview({ center, stack });

  const review = center.card('Latte fan');
  await expect(review.getByRole('img', { name: 'Rated 4 out of 5' })).toBeVisible();
  await expect(review).toContainText('Quiet at three, good beans.');
  await expect(review.getByRole('link', { name: 'Open photo 1' })).toBeVisible();
  await expect(review).toContainText('was offered Americano free');
});

test('a review says that its item was collected', async ({ center, stack, page }) => {
  const { customer, review } = await openOneReview({ center, stack });

  await customer.patch(`/visits/${review.visitId}/redeem`);
  await page.reload();

  await expect(center.card('Latte fan')).toContainText('got Americano free');
});

test('an edited review says so', async ({ center, stack, page }) => {
  const { customer, review } = await openOneReview({ center, stack });

  await customer.patch(`/reviews/${review.id}`, { stars: 5 });
  await page.reload();

  await expect(center.card('Latte fan')).toContainText('Edited');
});

test('a reply reaches customers', async ({ center, stack }) => {
  const { shop, customer } = await openOneReview({ center, stack });

  await postReply(center, 'Reply', 'Thank you!\nCome again.');

  await expect(center.announced('Reply posted.')).toBeVisible();
  expect(await customer.reviewsOf(shop)).toMatchObject([{ reply: 'Thank you!\nCome again.' }]);
});

test('an edited reply replaces the first', async ({ center, stack }) => {
  const { shop, customer } = await openOneReview({ center, stack });
  await postReply(center, 'Reply', 'Thnak you');

  await postReply(center, 'Edit reply', 'Thank you');

  await expect(center.button('Edit reply')).toBeVisible();
  expect(await customer.reviewsOf(shop)).toMatchObject([{ reply: 'Thank you' }]);
});

for (const [kind, text, message] of [
  ['a blank reply', '   ', 'This is required.'],
  ['a reply of 1,001 characters', 'a'.repeat(1001), 'Use 1,000 characters or fewer.'],
]) {
  test(`${kind} is refused`, async ({ center, stack }) => {
    await openOneReview({ center, stack });

    await postReply(center, 'Reply', text);

    await expect(center.announced(message)).toBeVisible();
  });
}

test('"Show more" loads the older reviews', async ({ center, page, stack }) => {
  const shop = await stack.offeringShop();
  for (const customer of await stack.signedInCustomers(21)) await customer.visitAndReview(shop);
  await center.openShop(shop, '/reviews');
  await expect(page.getByRole('article')).toHaveCount(20);

  await center.button('Show more').click();

  await expect(page.getByRole('article')).toHaveCount(21);
});

test('a shop with no reviews is told how to get one', async ({ center, page, stack }) => {
  await center.openShop(await stack.approvedShop(), '/reviews');

  await expect(page.getByText('Start an offer to bring the first in.')).toBeVisible();
});

test('a deleted reply leaves the review', async ({ center, stack }) => {
  const { shop, customer } = await openOneReview({ center, stack });
  await postReply(center, 'Reply', 'Written in anger');

  await center.button('Delete reply').click();
  await center.confirm('Delete reply');

  await expect(center.announced('Reply deleted.')).toBeVisible();
  expect(await customer.reviewsOf(shop)).toMatchObject([{ reply: null }]);
});

test("an author's avatar shows a whole flag", async ({ center, page, stack }) => {
  const shop = await stack.offeringShop();
  await (await stack.signedInCustomer({ displayName: '🇰🇷 Minji' })).visitAndReview(shop);

  await center.openShop(shop, '/reviews');

  await expect(page.getByText('🇰🇷', { exact: true })).toBeVisible();
});

test('a report reaches the operator', async ({ center, stack }) => {
  const { review } = await openOneReview({ center, stack });

  await center.button('Report this review').click();
  await center.choose('Violates my rights');
  await center.fill({ 'Tell us more (optional)': 'Nobody said that.' });
  await center.button('Report').click();

  await expect(center.card('Latte fan')).toContainText("Reported. We'll look into it");
  const { reports } = await caseOf(await stack.signedInOperator(), review);
  expect(reports).toMatchObject([{ reason: 'rights', note: 'Nobody said that.' }]);
});

test("a notice takes a hidden review's place", async ({ center, stack }) => {
  const { review } = await openOneReview({ center, stack });

  await decideOn(await stack.signedInOperator(), review, 'hide');

  await expect(center.card('Latte fan')).toContainText('is hidden until');
});

test.describe('a long review', () => {
  async function openLines({ center, stack }, { count, textSize }) {
    const [shop, customer] = [await stack.offeringShop(), await stack.signedInCustomer()];
    await customer.visitAndReview(shop, { text: Array(count).fill('Good beans').join('\n') });
    await center.openShop(shop);
    await center.setTextSize(textSize);
    await center.goTo('Reviews');
    return center.page.getByText('Good beans');
  }

  test.use({ viewport: { width: 360, height: 1200 } });

  for (const textSize of [12, 22]) {
    test(`of 9 lines unfolds in ${textSize} px text`, async ({ center, stack }) => {
      const text = await openLines({ center, stack }, { count: 9, textSize });

      await center.button('Read all').click();

      await expect(text).toBeInViewport({ ratio: 1 });
    });
  }

  test('stays in view when it is folded again', async ({ center, page, stack }) => {
    await openLines({ center, stack }, { count: 90, textSize: 16 });
    // Stands for the reviews below it, without which the page would scroll back by itself.
    await page.evaluate(() => document.body.style.setProperty('padding-bottom', '200vh'));
    await center.button('Read all').click();

    await center.button('Show less').click();

    await expect(center.button('Read all')).toBeInViewport();
  });

  test('of 8 lines has nothing to unfold, even in large text', async ({ center, stack }) => {
    const text = await openLines({ center, stack }, { count: 8, textSize: 22 });

    await expect(text).toBeInViewport({ ratio: 1 });
    await expect(center.button('Read all')).toBeHidden();
  });
});
