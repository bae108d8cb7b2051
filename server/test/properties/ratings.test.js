import { VISIT_COOLDOWN_MS } from '@hanip/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bodyOf } from '../support/client.js';
import { inParallel } from '../support/parallel.js';
import { stackForThisFile } from '../support/vitest.js';
import { checkAll } from './support/check.js';

const SHOP_COUNT = 2;
const AUTHOR_COUNT = 4;

const { age, offeringShop, operator, signedInCustomer } = stackForThisFile();

// A customer, with the reviews that should exist of theirs. Changes go to the oldest one.
class Author {
  reviews = [];

  constructor(customer) {
    this.customer = customer;
  }

  async write(stars, shop) {
    const { id, visitId } = await this.customer.visitAndReview(shop, { stars });
    await age.visit({ id: visitId }, VISIT_COOLDOWN_MS);
    this.reviews.push({ id, shop, stars });
  }

  async edit(stars) {
    const [review] = this.reviews;
    if (!review) return;
    await bodyOf(this.customer.patch(`/reviews/${review.id}`, { stars }));
    review.stars = stars;
  }

  async delete() {
    const review = this.reviews.shift();
    if (review) await bodyOf(this.customer.delete(`/reviews/${review.id}`));
  }

  async beRemoved() {
    const review = this.reviews.shift();
    if (!review) return;
    expect(await operator('reviews', 'remove', review.id)).toMatchObject({ exitCode: 0 });
  }

  async deleteAccount() {
    await bodyOf(this.customer.delete('/me'));
    this.customer = await signedInCustomer();
    this.reviews = [];
  }
}

// The operator's command takes seconds to start, so it is rare here, and certain in the example.
const anyAction = fc.oneof(
  { weight: 60, arbitrary: fc.constant('write') },
  { weight: 60, arbitrary: fc.constantFrom('edit', 'edit', 'delete', 'deleteAccount') },
  { weight: 1, arbitrary: fc.constant('beRemoved') },
);
const anyStep = fc.record({
  action: anyAction,
  stars: fc.integer({ min: 1, max: 5 }),
  shopIndex: fc.nat(SHOP_COUNT - 1),
});
// In a round, every author takes a step at the same moment.
const anyRound = fc.array(anyStep, { minLength: AUTHOR_COUNT, maxLength: AUTHOR_COUNT });
const anyRounds = fc.array(anyRound, { minLength: 1, maxLength: 10 });

const ONE_OF_EACH = [
  ['write', 'write', 'write', 'write'],
  ['write', 'edit', 'beRemoved', 'deleteAccount'],
].map((actions, round) =>
  actions.map((action, author) => ({ action, stars: 1 + round + author, shopIndex: 0 })),
);

function ratingOf(reviews) {
  const total = reviews.reduce((sum, review) => sum + review.stars, 0);
  const average = reviews.length > 0 ? total / reviews.length : 0;
  return { ratingCount: reviews.length, ratingAvg: expect.closeTo(average, 10) };
}

test("a shop's rating is exact after any sequence of review operations", async () => {
  await checkAll(anyRounds, { examples: [ONE_OF_EACH], runs: 10 }, async (rounds) => {
    const shops = await inParallel(SHOP_COUNT, () => offeringShop());
    const authors = await inParallel(
      AUTHOR_COUNT,
      async () => new Author(await signedInCustomer()),
    );

    for (const steps of rounds) {
      await Promise.all(
        steps.map(({ action, stars, shopIndex }, index) =>
          authors[index][action](stars, shops[shopIndex]),
        ),
      );

      const reviews = authors.flatMap((author) => author.reviews);
      for (const shop of shops) {
        const expected = ratingOf(reviews.filter((review) => review.shop === shop));
        expect(await shop.read()).toMatchObject(expected);
      }
    }
  });
});
