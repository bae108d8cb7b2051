// What becomes of a deleted owner's shops is in shops/closing.test.js.
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { stackForThisFile } from '../support/vitest.js';

const { database, guest, offeringShop, pendingShop, signedInCustomer, signedInOwner } =
  stackForThisFile();

test('no row identifies an owner after their deletion, at a shop closed earlier too', async () => {
  const [displayName, reply] = [randomUUID(), randomUUID()];
  const owner = await signedInOwner({ displayName });
  const photoKeys = [await owner.uploadedPhoto()];
  const details = { phone: '010-2345-6789', businessNumber: '123-45-67891' };
  const shop = await offeringShop({ owner, photoKeys, ...details });
  const earlier = await pendingShop({ owner, ...details });
  await owner.delete(earlier.path).expect(204);
  const review = await (await signedInCustomer()).visitAndReview(shop);
  await shop.replyTo(review, reply).expect(200);

  await owner.delete('/me').expect(204);

  for (const trace of [owner.id, owner.email, displayName, reply, ...Object.values(details)]) {
    expect(await database.tablesHolding(trace), trace).toEqual([]);
  }
});

test("a deleted owner's photos are no longer served", async () => {
  const owner = await signedInOwner();
  const key = await owner.uploadedPhoto();
  await offeringShop({ owner, photoKeys: [key] });

  await owner.delete('/me').expect(204);

  expect(await guest.get(`/media/${key}`)).toBeRefused(404, 'NOT_FOUND');
});
