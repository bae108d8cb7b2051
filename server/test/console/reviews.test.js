import { beforeEach, describe, expect, test } from 'vitest';
import { bodyOf } from '../support/client.js';
import { caseOf, decideOn, sendDecision } from '../support/moderation.js';
import { stackForThisFile } from '../support/vitest.js';

const { offeringShop, signedInCustomers, signedInOperator } = stackForThisFile();

let shop, operator, author, reporter, review;

beforeEach(async () => {
  [shop, operator] = [await offeringShop(), await signedInOperator()];
  [author, reporter] = await signedInCustomers(2);
  review = await author.visitAndReview(shop, {
    text: "사장님이 불친절해요. Don't go! Watches.com",
  });
});

const reportAsOwner = (form) => shop.owner.post(`${shop.path}/reviews/${review.id}/report`, form);

async function listed(query) {
  const { items } = await bodyOf(operator.get('/operator/reviews', query));
  return items.map(({ id }) => id);
}

test('a review that two people reported waits once', async () => {
  const { count } = await bodyOf(operator.get('/operator/reviews/waiting'));

  await reporter.report(review);
  await reportAsOwner({ reason: 'false' });

  expect(await bodyOf(operator.get('/operator/reviews/waiting'))).toEqual({ count: count + 1 });
  expect((await listed()).filter((id) => id === review.id)).toHaveLength(1);
});

describe('the queue', () => {
  let first, last;

  beforeEach(async () => {
    const authors = await signedInCustomers(2);
    first = await authors[0].visitAndReview(shop);
    last = await authors[1].visitAndReview(shop);
    for (const reported of [first, review, last]) await reporter.report(reported);
  });

  test('is in the order of reporting, not of writing', async () => {
    expect((await listed()).slice(-3)).toEqual([first.id, review.id, last.id]);
  });

  test('goes on after a cursor', async () => {
    const { reports } = await caseOf(operator, first);

    const cursor = `${Date.parse(reports[0].reportedAt)}_${first.id}`;

    expect(await listed({ cursor })).toEqual([review.id, last.id]);
  });
});

describe("an owner's report", () => {
  beforeEach(async () => {
    await reportAsOwner({ reason: 'rights', note: 'It insults me.' }).expect(204);
  });

  test('reaches the operator with its words', async () => {
    const { reports } = await caseOf(operator, review);

    expect(reports).toMatchObject([
      { reporter: { role: 'owner' }, reason: 'rights', note: 'It insults me.', settled: false },
    ]);
  });

  test('leaves the review up', async () => {
    expect(await author.reviewsOf(shop)).toEqual([review]);
  });

  test('shows the owner that it is waiting', async () => {
    expect((await shop.read('/reviews')).items).toMatchObject([{ report: { settled: false } }]);
  });

  test('shows the owner that it was decided', async () => {
    await decideOn(operator, review, 'keep');

    expect((await shop.read('/reviews')).items).toMatchObject([{ report: { settled: true } }]);
  });
});

test("an owner isn't shown a customer's report", async () => {
  await reporter.report(review);

  expect((await shop.read('/reviews')).items).toMatchObject([{ report: null }]);
});

test.each(['keep', 'remove', 'remove-reply', 'hide'])('%s ends the wait', async (decision) => {
  await reporter.report(review);

  await decideOn(operator, review, decision);

  expect(await listed()).not.toContain(review.id);
});

describe('removing only the reply', () => {
  beforeEach(async () => {
    await shop.replyTo(review, 'We know where you live.');
    await reporter.report(review);
    await decideOn(operator, review, 'remove-reply');
  });

  test('leaves the review as it was', async () => {
    expect(await author.reviewsOf(shop)).toEqual([review]);
  });

  test('brings the review back to the operator if the owner replies again', async () => {
    await shop.replyTo(review, 'We know where you live.');

    expect(await listed()).toContain(review.id);
  });
});

test.each([
  ['an edit', () => author.patch(`/reviews/${review.id}`, { text: 'Sorry, it was fine.' })],
  ['a reply', () => shop.replyTo(review, 'Not true.')],
  ['another report', () => reportAsOwner({ reason: 'rights' })],
])("a decision is refused after %s that the operator hasn't seen", async (_, change) => {
  await reporter.report(review);
  const seen = await caseOf(operator, review);
  await change();

  expect(await sendDecision(operator, seen, 'remove')).toBeRefused(409, 'REVIEW_CHANGED');
  expect(await listed()).toContain(review.id);
});

describe('a search', () => {
  test.each(['사장 불친절', '불친절'.normalize('NFD'), "don't GO!", 'watches.com'])(
    'for %s finds a review that nobody reported',
    async (q) => {
      expect(await listed({ q })).toContain(review.id);
    },
  );

  test.each(['사장 맛있', "'", '\\', '!go & | (x:*'])('for %s finds nothing', async (q) => {
    expect(await listed({ q })).toEqual([]);
  });

  test('for an id finds that review', async () => {
    expect(await listed({ q: review.id })).toEqual([review.id]);
  });
});

test("a shop's list has just its own reviews, though nobody reported them", async () => {
  await author.visitAndReview(await offeringShop());

  expect(await listed({ shopId: shop.id })).toEqual([review.id]);
});
