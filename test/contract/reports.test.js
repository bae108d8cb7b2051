import { MAX_PROBLEMS_PER_DAY } from '@hanip/rules';
import { beforeEach, describe, expect, test } from 'vitest';
import { aTime, anId, expectRefusal, expectReply } from './matchers.js';
import { bothServers } from './servers.js';

describe.each(bothServers())('the $name server', (server) => {
  const { signedInCustomer, offeringShop, hideReview } = server;
  let shop;
  let customer;

  beforeEach(async () => {
    shop = await offeringShop();
    customer = await signedInCustomer();
  });

  test('gives an address to write to before the company is filled in', async () => {
    const email = expect.stringContaining('@');

    expectReply(await customer.get('/contact'), 200, { email, phone: null });
  });

  test('takes a report of a problem', async () => {
    const visit = await customer.visit(shop);
    const form = { visitId: visit.id, kind: 'notReceived', text: 'They had run out.' };

    expectReply(await customer.reportProblem(shop, form), 201, {
      ...form,
      id: anId,
      shopId: shop.id,
      shopName: shop.name,
      answer: null,
      createdAt: aTime,
      answeredAt: null,
    });
  });

  test("lists only the caller's reports, and a repeated one once", async () => {
    await (await signedInCustomer()).reportProblem(shop);
    const { body: problem } = await customer.reportProblem(shop);
    await customer.reportProblem(shop, { text: ' ' }).expect(201);

    expectReply(await customer.get('/problems'), 200, { items: [problem], nextCursor: null });
  });

  test('refuses a visit to another shop', async () => {
    const visit = await customer.visit(await offeringShop());

    expectRefusal(await customer.reportProblem(shop, { visitId: visit.id }), 404, 'NOT_FOUND');
  });

  test("refuses a report past the day's limit", async () => {
    for (let n = 0; n < MAX_PROBLEMS_PER_DAY; n += 1) {
      await customer.reportProblem(shop, { text: `Report ${n}` }).expect(201);
    }

    expectRefusal(await customer.reportProblem(shop), 429, 'RATE_LIMITED', {
      retryAfterSeconds: expect.any(Number),
      reason: 'dailyProblems',
    });
  });

  test("gives a notice in a hidden review's place, in a review's shape", async () => {
    const photoKeys = [await customer.uploadedPhoto()];
    const review = await customer.visitAndReview(shop, { photoKeys });

    await hideReview(review);

    const text = 'This review is hidden for now, after a report.';
    const content = { stars: 0, text, photoKeys: [], photoUrls: [], thumbUrls: [] };
    expect(await customer.reviewsOf(shop)).toEqual([{ ...review, ...content, hiddenUntil: aTime }]);
    expect(await customer.pagesOf('/visits')).toMatchObject([
      [{ review: content, reviewHiddenUntil: aTime }],
    ]);
  });

  test('refuses an edit of a hidden review', async () => {
    const review = await customer.visitAndReview(shop);
    await hideReview(review);

    const reply = await customer.patch(`/reviews/${review.id}`, { stars: 1 });

    expectRefusal(reply, 409, 'REVIEW_HIDDEN', { hiddenUntil: aTime });
  });
});
