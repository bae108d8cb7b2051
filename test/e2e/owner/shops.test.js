import { decideOnShop, shopInClosedRegion } from './support/shops.js';
import { expect, test } from './support/test.js';

async function switchShop({ center, page }, name) {
  await center.button(/switch shop$/).click();
  await page.getByRole('menuitem', { name }).click();
}

test('an owner with two shops switches between them', async ({ center, page, stack }) => {
  const cafe = await stack.approvedShop();
  await stack.offeringShop({
    owner: cafe.owner,
    name: 'Butter Lane',
    menuItem: { name: 'Salt bread' },
  });
  await center.openShop(cafe);

  await switchShop({ center, page }, 'Butter Lane');

  await expect(center.card('On the map now')).toContainText('Salt bread');
});

test('the owner center opens on the shop that was used last', async ({ center, page, stack }) => {
  const cafe = await stack.approvedShop();
  await stack.offeringShop({ owner: cafe.owner, name: 'Butter Lane' });
  await center.openShop(cafe);
  await switchShop({ center, page }, 'Butter Lane');
  await expect(center.card('On the map now')).toBeVisible();

  await center.open();

  await expect(center.button('Butter Lane, switch shop')).toBeVisible();
});

test("a link to someone else's shop opens the owner's own", async ({
  center,
  stack,
  allowInConsole,
}) => {
  allowInConsole('status of 404');
  const own = await stack.offeringShop({ menuItem: { name: 'Salt bread' } });
  const other = await stack.offeringShop();

  await center.openAs(own.owner, `/shops/${other.id}`);

  await expect(center.card('On the map now')).toContainText('Salt bread');
});

test('renaming a shop keeps its approval', async ({ center, stack }) => {
  const shop = await stack.approvedShop({ lat: 37.556312345678, lng: 126.923612345678 });
  await center.openShop(shop, '/details');

  await center.fill({ 'Shop name': 'Evening Sun' });
  await center.button('Save').click();

  await expect(center.button('Evening Sun, switch shop')).toBeVisible();
  expect(await shop.read()).toMatchObject({ name: 'Evening Sun', status: 'approved' });
});

test.describe('moving an approved shop', () => {
  async function typeNewPosition({ center, stack }) {
    const shop = await stack.approvedShop();
    await center.openShop(shop, '/details');
    await center.fill({ Position: '37.5563, 126.9236' });
    return shop;
  }

  test('warns that it needs approval again', async ({ center, stack }) => {
    await typeNewPosition({ center, stack });

    await expect(center.announced('A new position needs approval again.')).toBeVisible();
  });

  test('makes it pending once confirmed', async ({ center, stack }) => {
    const shop = await typeNewPosition({ center, stack });

    await center.button('Save').click();
    await center.confirm('Move shop');

    await expect(center.announced('Waiting for approval')).toBeVisible();
    expect(await shop.read()).toMatchObject({ status: 'pending', lat: 37.5563, lng: 126.9236 });
  });

  test('changes nothing when cancelled', async ({ center, stack }) => {
    const shop = await typeNewPosition({ center, stack });

    await center.button('Save').click();
    await center.confirm('Cancel');

    await expect(center.button('Save')).toBeEnabled();
    expect(await shop.read()).toMatchObject({ status: 'approved', lat: shop.lat, lng: shop.lng });
  });
});

for (const [kind, makeShop, advice] of [
  ['a pending shop', (stack) => stack.pendingShop(), 'Get your menu and poster ready'],
  ['a shop whose region has closed', shopInClosedRegion, 'Offers can start again when it reopens'],
]) {
  test(`${kind} has advice in place of the offer form`, async ({ center, stack }) => {
    await center.openShop(await makeShop(stack));

    await expect(center.announced(advice)).toBeVisible();
    await expect(center.button('Start free service')).toBeHidden();
  });
}

test.describe('a shop that is sent back', () => {
  test.beforeEach(async ({ center, stack }) => {
    const shop = await stack.pendingShop();
    await center.openShop(shop);
    await decideOnShop(await stack.signedInOperator(), shop, 'send-back');
  });

  test("shows the operator's reason", async ({ center }) => {
    await expect(center.announced('Your shop needs a change')).toContainText('Wrong address');
  });

  test('waits for approval again once it is edited', async ({ center }) => {
    await center.link('Edit shop details').click();
    await center.fill({ Address: '8 Donggyo-ro' });
    await center.button('Save').click();

    await expect(center.announced('Waiting for approval')).toBeVisible();
  });
});

test('a suspension takes the place of the offer that was on', async ({ center, stack }) => {
  const shop = await stack.offeringShop();
  await center.openShop(shop);
  await expect(center.card('On the map now')).toBeVisible();

  await stack.operator('shops', 'suspend', shop.id);

  await expect(center.announced('Your shop is suspended')).toContainText('to have it reviewed');
  await expect(center.card('On the map now')).toBeHidden();
});

for (const [path, button] of [
  ['/details', 'Save'],
  ['/menu', 'Edit Americano'],
  ['/reviews', 'Reply'],
]) {
  test(`a suspension locks ${path}, and says why`, async ({ center, page, stack }) => {
    const shop = await stack.offeringShop();
    await (await stack.signedInCustomer()).visitAndReview(shop);
    const enabledButton = page.getByRole('button', { name: button, disabled: false });
    await center.openShop(shop, path);
    await expect(enabledButton).toBeVisible();

    await decideOnShop(await stack.signedInOperator(), shop, 'suspend');

    await expect(center.announced('Your shop is suspended')).toBeVisible();
    await expect(enabledButton).toBeHidden();
  });
}

test("a small phone's header shows a branch's name to its end", async ({ center, page, stack }) => {
  const name = '메가엠지씨커피 홍대입구역점';
  await page.setViewportSize({ width: 320, height: 640 });
  await center.openShop(await stack.approvedShop({ name }));

  const hiddenPixels = await page
    .getByRole('banner')
    .getByText(name)
    .evaluate((text) =>
      Math.max(text.scrollWidth - text.clientWidth, text.scrollHeight - text.clientHeight),
    );

  // A font's letters may overhang their line a little. A hidden letter or line takes 16 or more.
  expect(hiddenPixels).toBeLessThan(4);
});
