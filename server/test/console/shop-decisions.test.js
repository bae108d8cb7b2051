import { describe, expect, test } from 'vitest';
import { stackForThisFile } from '../support/vitest.js';
import { REASON, shopDecisions } from './deciding.js';

const stack = stackForThisFile();
const { approvedShop, guest, offeringShop, pendingShop, signedInCustomer } = stack;
const { decide, look } = shopDecisions(stack);

test.each(['send-back', 'suspend', 'close'])("%s ends the shop's offer", async (decision) => {
  const [shop, customer] = [await offeringShop(), await signedInCustomer()];

  await decide(shop, decision);

  expect(await customer.pinsAround(shop)).toEqual([]);
});

describe('approving', () => {
  test.each([
    ['name', (shop) => shop.change({ name: 'Something Else' })],
    ['menu', (shop) => shop.addMenuItem({ name: 'Something else' })],
  ])('is refused if the %s has changed since the operator looked', async (_, edit) => {
    const shop = await pendingShop();
    const send = await look(shop);
    await edit(shop);

    expect(await send('approve')).toBeRefused(409, 'SHOP_CHANGED');
    expect(await shop.read()).toMatchObject({ status: 'pending' });
  });

  test("doesn't undo a suspension that the operator hasn't seen", async () => {
    const shop = await pendingShop();
    const send = await look(shop);
    await decide(shop, 'suspend');

    expect(await send('approve')).toBeRefused(409, 'SHOP_CHANGED');
  });

  test('lifts a suspension, and its reason', async () => {
    const shop = await approvedShop();
    await decide(shop, 'suspend');

    await decide(shop, 'approve');

    expect(await shop.read()).toMatchObject({ status: 'approved', statusReason: null });
  });
});

describe('a shop that was sent back', () => {
  test('shows its owner the reason', async () => {
    const shop = await pendingShop();

    await decide(shop, 'send-back');

    expect(await shop.read()).toMatchObject({ status: 'sentBack', statusReason: REASON });
  });

  test.each([
    ['pending', 'an edit', (shop) => shop.change({ category: 'bakery' })],
    ['pending', 'a change to its menu', (shop) => shop.addMenuItem()],
    ['sentBack', 'a save that changes nothing', (shop) => shop.change({ name: shop.name })],
  ])('is %s after %s', async (status, _, edit) => {
    const shop = await pendingShop();
    await decide(shop, 'send-back');

    await edit(shop);

    expect(await shop.read()).toMatchObject({ status });
  });
});

describe('a shop that the operator closed', () => {
  test.each(['approve', 'send-back', 'suspend'])('refuses %s', async (decision) => {
    const shop = await approvedShop();
    await decide(shop, 'close');

    const send = await look(shop);

    expect(await send(decision)).toBeRefused(409, 'SHOP_CLOSED');
  });

  test('has no counters', async () => {
    const shop = await approvedShop();
    const counter = await shop.pairedCounter();

    await decide(shop, 'close');

    expect(await counter.get(shop.path)).toBeRefused(401, 'UNAUTHORIZED');
  });
});

describe('removing a photo', () => {
  async function shopWithTwoPhotos() {
    const shop = await approvedShop();
    const [first, second] = [await shop.owner.uploadedPhoto(), await shop.owner.uploadedPhoto()];
    await shop.change({ photoKeys: [first, second] });
    return { shop, first, second };
  }

  test('stops it being served', async () => {
    const { shop, first } = await shopWithTwoPhotos();

    await decide(shop, `photos/${first}/remove`);

    expect(await guest.get(`/media/${first}`)).toBeRefused(404, 'NOT_FOUND');
  });

  test("leaves the shop's others", async () => {
    const { shop, first, second } = await shopWithTwoPhotos();

    await decide(shop, `photos/${first}/remove`);

    expect(await shop.read()).toMatchObject({ photoKeys: [second] });
  });

  test('of a menu item takes it off the live offer too', async () => {
    const [owner, customer] = [await stack.signedInOwner(), await signedInCustomer()];
    const photoKey = await owner.uploadedPhoto();
    const shop = await offeringShop({ owner, menuItem: { photoKey } });

    await decide(shop, `photos/${photoKey}/remove`);

    expect(await shop.read()).toMatchObject({ menu: [{ photoKey: null }] });
    expect(await customer.pinsAround(shop)).toMatchObject([{ itemPhotoUrl: null }]);
  });

  test('works on a shop that its owner has closed', async () => {
    const { shop, first } = await shopWithTwoPhotos();
    await shop.owner.delete(shop.path).expect(204);

    await decide(shop, `photos/${first}/remove`);

    expect(await guest.get(`/media/${first}`)).toBeRefused(404, 'NOT_FOUND');
  });

  test("that isn't the shop's is refused", async () => {
    const key = await (await signedInCustomer()).uploadedPhoto();
    const send = await look(await approvedShop());

    expect(await send(`photos/${key}/remove`)).toBeRefused(404, 'NOT_FOUND');
    await guest.get(`/media/${key}`).expect(200);
  });
});
