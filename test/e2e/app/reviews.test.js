import { jpeg } from '../../../server/test/support/photos.js';
import { expect, test } from './support/test.js';

test('check 8: with no visit there is no way to review, and the server refuses a direct call', async ({
  stack,
  phone,
}) => {
  const shop = await stack.offeringShop();
  const visitor = await stack.signedInCustomer();
  const othersVisit = await visitor.redeemedVisit(shop);
  const customer = await stack.signedInCustomer();
  await phone.openAs(customer, { at: shop });

  await phone.pinOf(shop).click();

  await expect(phone.text('No reviews yet')).toBeVisible();
  await expect(phone.button(/review/i)).toHaveCount(0);
  const { status, body } = await customer.submitReview(othersVisit);
  expect({ status, code: body.code }).toEqual({ status: 403, code: 'NO_VERIFIED_VISIT' });
});

test('check 9: a review with 4 stars and 3 photos, and no fourth, shows and moves the average', async ({
  stack,
  phone,
  page,
}) => {
  const shop = await stack.offeringShop();
  const regular = await stack.signedInCustomer();
  await regular.visitAndReview(shop, { stars: 5 });
  const customer = await stack.signedInCustomer();
  await customer.redeemedVisit(shop);
  const photo = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await jpeg() };
  await phone.openAs(customer, { at: shop });
  await phone.pinOf(shop).click();
  await expect(phone.part('rating-summary')).toContainText('5.0');

  await phone.press('Write review');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await phone.fill('Your review', 'Good beans, and a quiet seat by the window.');
  const gallery = page.waitForEvent('filechooser');
  await phone.press('Add a photo');
  await phone.press('Choose photos');
  await (await gallery).setFiles([photo, photo, photo]);
  await expect(phone.button(/^Remove photo/)).toHaveCount(3);
  await expect(phone.button('Add a photo')).toBeDisabled();
  await phone.press('Submit review');

  const newestReview = phone.part('review-card').first();
  await expect(newestReview).toContainText('Good beans, and a quiet seat by the window.');
  await expect(newestReview.getByRole('button', { name: 'Open photo' })).toHaveCount(3);
  await expect(phone.part('rating-summary')).toContainText('4.5');
});
