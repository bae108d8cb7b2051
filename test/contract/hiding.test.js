import { describe, expect, test } from 'vitest';
import { aTime, expectRefusal, expectReply } from './matchers.js';
import { reviewedShop } from './reviewed-shop.js';
import { bothServers } from './servers.js';

const NOTICE = {
  stars: 0,
  text: 'This review is hidden for now, after a report.',
  photoKeys: [],
  photoUrls: [],
  thumbUrls: [],
};

describe.each(bothServers())('the $name server', (server) => {
  const { signedInCustomer, offeringShop, hideReview } = server;

  test('hides a review from the customer who reported it', async () => {
    const { shop, review } = await reviewedShop(server);
    const reader = await signedInCustomer();

    expectReply(await reader.post(`/reviews/${review.id}/report`, { reason: 'spam' }), 204);

    expect(await reader.reviewsOf(shop)).toEqual([]);
  });

  test('hides from its reporter a review that was deleted and posted again', async () => {
    const { shop, author, review } = await reviewedShop(server);
    const reader = await signedInCustomer();
    await reader.report(review);

    await author.delete(`/reviews/${review.id}`);
    await author.submitReview({ id: review.visitId }).expect(201);

    expect(await reader.reviewsOf(shop)).toEqual([]);
  });

  test("hides the author's other reviews too, if asked", async () => {
    const { author, review } = await reviewedShop(server);
    const otherShop = await offeringShop();
    await author.visitAndReview(otherShop);
    const reader = await signedInCustomer();

    await reader.post(`/reviews/${review.id}/report`, { reason: 'spam', hideAuthor: true });

    expect(await reader.reviewsOf(otherShop)).toEqual([]);
  });

  test('lists the authors whom a customer has hidden', async () => {
    const { author, review } = await reviewedShop(server);
    const reader = await signedInCustomer();

    await reader.report(review, { hideAuthor: true });

    expectReply(await reader.get('/hidden-authors'), 200, [
      { id: author.id, displayName: review.authorName },
    ]);
  });

  test("shows an unhidden author's other reviews again", async () => {
    const { author, review } = await reviewedShop(server);
    const otherShop = await offeringShop();
    await author.visitAndReview(otherShop);
    const reader = await signedInCustomer();
    await reader.report(review, { hideAuthor: true });

    expectReply(await reader.delete(`/hidden-authors/${author.id}`), 204);

    expect(await reader.reviewsOf(otherShop)).toHaveLength(1);
  });

  describe('once the operator has hidden a review', () => {
    test("gives the shop's readers a notice in its place", async () => {
      const { shop, author, review } = await reviewedShop(server);

      await hideReview(review);

      expect(await author.reviewsOf(shop)).toEqual([{ ...review, ...NOTICE, hiddenUntil: aTime }]);
    });

    test('gives its visit the same notice', async () => {
      const { author, review } = await reviewedShop(server);

      await hideReview(review);

      expect(await author.pagesOf('/visits')).toMatchObject([
        [{ review: NOTICE, reviewHiddenUntil: aTime }],
      ]);
    });

    test('refuses an edit', async () => {
      const { author, review } = await reviewedShop(server);
      await hideReview(review);

      const reply = await author.patch(`/reviews/${review.id}`, { stars: 1 });

      expectRefusal(reply, 409, 'REVIEW_HIDDEN', { hiddenUntil: aTime });
    });
  });
});
