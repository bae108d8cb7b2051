import { describe, expect, test } from 'vitest';
import { boxAround, unservedSpot, unusedSpot } from '../support/places.js';
import { stackForThisFile } from '../support/vitest.js';

const { pendingShop, region, signedInOwner } = stackForThisFile();

const BAKERY = { name: 'Morning Loaf', category: 'bakery', addressText: '와우산로 21길 5' };

describe('a new shop', () => {
  test('starts pending and empty', async () => {
    const owner = await signedInOwner();
    const fields = { ...BAKERY, ...unusedSpot() };

    const reply = await owner.post('/owner/shops', fields);

    expect(reply.status).toBe(201);
    expect(reply.body).toMatchObject({
      ...fields,
      status: 'pending',
      photoKeys: [],
      menu: [],
      session: null,
      lastSession: null,
      bookmarkCount: 0,
    });
  });

  test('shows its owner the business number that they gave', async () => {
    const shop = await pendingShop({ businessNumber: '1234567891' });

    expect(await shop.read()).toMatchObject({ businessNumber: '123-45-67891' });
  });

  test("can't approve or rate itself", async () => {
    const shop = await pendingShop({ status: 'approved', ratingAvg: 5 });

    await shop.change({ status: 'approved', ratingAvg: 5 });

    expect(await shop.read()).toMatchObject({ status: 'pending', ratingAvg: 0 });
  });

  test('is refused outside every region', async () => {
    const owner = await signedInOwner();

    const reply = await owner.post('/owner/shops', { ...BAKERY, ...unservedSpot() });

    expect(reply).toBeRefused(422, 'REGION_CLOSED');
  });

  test('is refused in a closed region', async () => {
    const spot = unservedSpot();
    await region({ name: 'Coming soon', enabled: false, ...boxAround(spot) });
    const owner = await signedInOwner();

    const reply = await owner.post('/owner/shops', { ...BAKERY, ...spot });

    expect(reply).toBeRefused(422, 'REGION_CLOSED');
  });
});

test("an owner's list holds their own shops only", async () => {
  const owner = await signedInOwner();
  await pendingShop({ owner, name: 'First' });
  await pendingShop({ owner, name: 'Second' });
  await pendingShop({ name: "Someone else's" });

  const reply = await owner.get('/owner/shops');

  expect(reply.body.map((shop) => shop.name)).toEqual(['First', 'Second']);
});
