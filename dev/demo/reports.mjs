import { signIn } from './accounts.mjs';
import { TEST_CUSTOMER } from './data/people.mjs';
import { SHOPS } from './data/shops.mjs';
import { insertPastVisits } from './past-visits.mjs';
import { writeReview } from './reviews.mjs';
import { findShop } from './shops.mjs';

const CRITIC = { role: 'customer', email: 'critic@example.com', displayName: 'Hard to please' };

// Something for the console's Problems and Reviews, and for the test customer's Help.
export async function seedReports(demo) {
  const [customer, critic] = await Promise.all([signIn(demo, TEST_CUSTOMER), signIn(demo, CRITIC)]);
  const shop = await findShop(
    demo,
    SHOPS.find(({ name }) => name === 'Mandu House'),
  );
  if (!shop) return;

  const missed = await findVisit(customer, shop);
  await customer.api.post('/problems', {
    shopId: shop.id,
    visitId: missed?.id,
    kind: 'notReceived',
    text: 'I showed my code, but the staff had not heard of Hanip.',
  });

  const visit = await reviewHarshly(demo, critic, shop);
  await critic.api.post('/problems', {
    shopId: shop.id,
    visitId: visit.id,
    kind: 'purchaseDemanded',
    text: 'They would only give it to me with a main dish.',
  });
  await shop.owner.api.post(`/owner/shops/${shop.id}/reviews/${visit.review.id}/report`, {
    reason: 'rights',
    note: 'We fold ours every morning, and have never failed an inspection.',
  });
}

// Gives the reviewed visit. What a seed that was cut short left behind is used again.
async function reviewHarshly(demo, critic, shop) {
  if (!(await findVisit(critic, shop))) {
    await insertPastVisits(demo, shop, { daysAgo: 1, customers: [critic] });
  }
  const { id, review } = await findVisit(critic, shop);
  if (!review) {
    await writeReview(
      shop,
      { id, customer: critic },
      {
        stars: 1,
        text: 'Frozen dumplings from a supermarket. I hear they failed a health inspection, too.',
        photos: 2,
        reply: 'None of this is true. Please do not come back.',
      },
    );
  }
  return findVisit(critic, shop);
}

async function findVisit(customer, shop) {
  const { items } = await customer.api.get('/visits');
  return items.find(({ shopId }) => shopId === shop.id);
}
