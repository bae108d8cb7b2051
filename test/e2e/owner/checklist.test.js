import { decideOnShop, withoutMenu } from './support/shops.js';
import { expect, test } from './support/test.js';

test.describe('the checklist', () => {
  test('leads to the menu', async ({ center, stack }) => {
    await center.openShop(await withoutMenu(await stack.pendingShop()));

    await center.link('Add your menu').click();

    await expect(center.heading('Menu')).toBeVisible();
  });

  test('is a press away from the menu', async ({ center, stack }) => {
    await center.openShop(await stack.pendingShop(), '/menu');

    await center.link('Back to your checklist').click();

    await expect(center.card('Get ready for your first visitor')).toBeVisible();
  });

  test('counts the menu once it has an item to give away', async ({ center, page, stack }) => {
    const shop = await stack.pendingShop({ menuItem: { name: 'Beer', hasAlcohol: true } });
    await center.openShop(shop);
    await expect(page.getByText('1 of 5 done')).toBeVisible();

    await shop.addMenuItem({ name: 'Cookie' });

    await expect(page.getByText('Add your menu (done)')).toBeVisible();
  });

  test("follows the operator's approval without a reload", async ({ center, page, stack }) => {
    const shop = await stack.pendingShop();
    await center.openShop(shop);
    await expect(center.announced('Waiting for approval')).toBeVisible();

    await stack.operator('shops', 'approve', shop.id);

    await expect(page.getByText('Get approved (done)')).toBeVisible();
    await expect(center.button('Start free service')).toBeVisible();
  });

  test('leads a shop that was sent back to its details', async ({ center, stack }) => {
    const shop = await stack.pendingShop();
    await decideOnShop(await stack.signedInOperator(), shop, 'send-back');
    await center.openShop(shop);

    await center.link('Make the change that we asked for').click();

    await expect(center.heading('Shop details')).toBeVisible();
  });

  test('counts the poster once it is printed', async ({ center, page, stack }) => {
    await center.openShop(await stack.approvedShop());

    await center.link('Print your QR poster').click();
    await center.print();
    await center.link('Back to your checklist').click();

    await expect(page.getByText('Print your QR poster (done)')).toBeVisible();
  });

  test('asks for a new poster once the code is replaced', async ({ center, stack }) => {
    await center.openShop(await stack.approvedShop(), '/poster');
    await center.print();

    await center.button('Replace code').click();
    await center.confirm('Replace code');
    await center.link('Back to your checklist').click();

    await expect(center.link('Print your QR poster')).toBeVisible();
  });

  test('goes with the first offer', async ({ center, stack }) => {
    await center.openShop(await stack.approvedShop());
    const checklist = center.card('Get ready for your first visitor');
    await expect(checklist).toBeVisible();

    await center.button('Start free service').click();

    await expect(checklist).toBeHidden();
  });
});
