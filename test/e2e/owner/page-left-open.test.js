// The page is the owner's computer. Calls to the API stand for their phone, or for a customer's.
import { HOUR_MS } from '@hanip/rules';
import { expect, test } from './support/test.js';

async function save(center, toast) {
  await center.button('Save').click();
  await expect(center.announced(toast)).toBeVisible();
}

async function addPhoto(shop) {
  const key = await shop.owner.uploadedPhoto();
  await shop.change({ knownPhotoKeys: [], photoKeys: [key] });
  return key;
}

async function typeReply({ center, stack }) {
  const shop = await stack.offeringShop();
  const customer = await stack.signedInCustomer({ displayName: 'Latte fan' });
  const review = await customer.visitAndReview(shop);
  await center.openShop(shop, '/reviews');
  await center.button('Reply').click();
  await center.field('Your reply').pressSequentially('Sorry about the wait');
  return { customer, review };
}

test.describe('a page that has heard nothing', () => {
  test.beforeEach(({ center }) => Promise.all([center.cutSocket(), center.stopPolling()]));

  test("saves only the shop's changed field", async ({ center, stack }) => {
    const shop = await stack.approvedShop();
    await center.openShop(shop, '/details');
    await center.fill({ 'Shop name': 'Evening Sun' });
    await shop.change({ addressText: '8 Donggyo-ro' });
    const photoKeys = [await addPhoto(shop)];

    await save(center, 'Shop details saved.');

    expect(await shop.read()).toMatchObject({
      name: 'Evening Sun',
      addressText: '8 Donggyo-ro',
      photoKeys,
    });
  });

  test("saves only an item's changed field", async ({ center, stack }) => {
    const shop = await stack.approvedShop();
    await center.openShop(shop, '/menu');
    await center.button('Edit Americano').click();
    await center.fill({ Price: '5000' });
    const photoKey = await shop.owner.uploadedPhoto();
    await shop.owner.patch(shop.menuItemPath, { name: 'Long black', photoKey });

    await save(center, 'Item saved.');

    expect((await shop.read()).menu).toMatchObject([
      { name: 'Long black', priceKrw: 5000, photoKey },
    ]);
  });

  test('removes a photo and spares one added since', async ({ center, stack }) => {
    const shop = await stack.approvedShop();
    await addPhoto(shop);
    await center.openShop(shop, '/details');
    await center.button('Remove photo 1').click();
    const added = await addPhoto(shop);

    await save(center, 'Shop details saved.');

    expect((await shop.read()).photoKeys).toEqual([added]);
  });
});

test('an open form follows the server in its untouched fields', async ({ center, stack }) => {
  const shop = await stack.approvedShop();
  await center.openShop(shop, '/details');
  await center.fill({ 'Shop name': 'Evening Sun' });

  await shop.change({ name: 'Noon Star', addressText: '8 Donggyo-ro' });
  await addPhoto(shop);

  await expect(center.field('Address')).toHaveValue('8 Donggyo-ro');
  await expect(center.button('Remove photo 1')).toBeVisible();
  await expect(center.field('Shop name')).toHaveValue('Evening Sun');
});

test("version 1.0's draft of photos spares one added since", async ({ center, stack }) => {
  const shop = await stack.approvedShop();
  const drafted = await shop.owner.uploadedPhoto();
  const added = await addPhoto(shop);
  const drafts = { [`shop/${shop.id}`]: { changes: { photoKeys: [drafted] } } };
  await center.openAs(shop.owner, `/shops/${shop.id}/details`, drafts);

  await save(center, 'Shop details saved.');

  expect((await shop.read()).photoKeys).toEqual([added, drafted]);
});

for (const [edit, edited] of [
  ['new order', ([first, second]) => [second, first]],
  ['removal of one', ([, second]) => [second]],
  ['removal of all', () => []],
]) {
  test(`version 1.0's draft of photos keeps its ${edit}`, async ({ center, stack }) => {
    const shop = await stack.approvedShop();
    const photoKeys = edited([await addPhoto(shop), await addPhoto(shop)]);
    const drafts = { [`shop/${shop.id}`]: { changes: { photoKeys } } };
    await center.openAs(shop.owner, `/shops/${shop.id}/details`, drafts);

    await save(center, 'Shop details saved.');

    expect((await shop.read()).photoKeys).toEqual(photoKeys);
  });
}

test('a draft that names only the photos that it knew removes them', async ({ center, stack }) => {
  const shop = await stack.approvedShop();
  const [known, added] = [await addPhoto(shop), await addPhoto(shop)];
  const drafts = { [`shop/${shop.id}`]: { changes: { knownPhotoKeys: [known] } } };
  await center.openAs(shop.owner, `/shops/${shop.id}/details`, drafts);

  await save(center, 'Shop details saved.');

  expect((await shop.read()).photoKeys).toEqual([added]);
});

test('the form of an item that was removed says so', async ({ center, stack }) => {
  const shop = await stack.approvedShop();
  await center.openShop(shop, '/menu');
  await center.button('Edit Americano').click();

  await shop.owner.delete(shop.menuItemPath);

  await expect(center.announced('This item was removed on another device.')).toBeVisible();
});

test('a new review appears, and is announced', async ({ center, page, stack }) => {
  const shop = await stack.offeringShop();
  const customer = await stack.signedInCustomer({ displayName: 'Latte fan' });
  await center.openShop(shop, '/reviews');
  await expect(page.getByText('No reviews yet')).toBeVisible();

  await customer.visitAndReview(shop);

  await expect(center.announced('A new review has arrived.')).toBeVisible();
  await expect(center.card('Latte fan')).toBeVisible();
});

test('a review deleted during a reply says so, and shows what was typed', async ({
  center,
  page,
  stack,
}) => {
  const { customer, review } = await typeReply({ center, stack });

  await customer.delete(`/reviews/${review.id}`);

  await expect(center.announced('The review by Latte fan was deleted')).toBeVisible();
  await expect(page.getByText('Sorry about the wait')).toBeVisible();
});

test('a review deleted while the owner is away from its reply says so', async ({
  center,
  stack,
}) => {
  const { customer, review } = await typeReply({ center, stack });
  await center.goTo('Today');

  await customer.delete(`/reviews/${review.id}`);
  await center.goTo('Reviews');

  await expect(center.announced('The review by Latte fan was deleted')).toBeVisible();
});

test('a reply goes on when a new review pushes its own off the page', async ({
  center,
  page,
  stack,
}) => {
  const shop = await stack.offeringShop();
  const [latecomer, ...customers] = await stack.signedInCustomers(21);
  for (const customer of customers) await customer.visitAndReview(shop);
  await center.openShop(shop, '/reviews');
  await center.button('Reply').nth(19).click();
  await center.fill({ 'Your reply': 'Thank you for' });

  await latecomer.visitAndReview(shop);

  await expect(page.getByRole('article')).toHaveCount(21);
  await expect(center.field('Your reply')).toBeFocused();
});

test('a sale that is being typed stays when an offer starts', async ({ center, stack }) => {
  const [shop, customer] = [await stack.offeringShop(), await stack.signedInCustomer()];
  await stack.age.visit(await customer.redeemedVisit(shop), 3 * HOUR_MS);
  await shop.endOffer();
  await center.openShop(shop);
  await center.button(/Add sale/).click();
  await center.field(/Also spent/).fill('5000');

  await shop.startOffer();

  await expect(center.card('On the map now')).toBeVisible();
  await expect(center.field(/Also spent/)).toHaveValue('5000');
});
