import { randomInt } from 'node:crypto';
import { sampleSize, uniqBy } from 'es-toolkit';
import { BOOKMARKED_SHOPS, PAST_VISITS } from './data/customer-history.mjs';
import { REVIEWS } from './data/reviews.mjs';
import { insertPastVisits } from './past-visits.mjs';
import { writeReview } from './reviews.mjs';

// The test owner's shops get enough to fill the charts, and a second page of reviews.
const BUSY = { days: 30, mostVisitsADay: 10, fewestReviews: 21, mostReviews: 24 };
const QUIET = { days: 4, mostVisitsADay: 4, fewestReviews: 2, mostReviews: 6 };
const FOLLOWERS = 14;

export async function addShopHistory(demo, shop, neighbours) {
  if (shop.plan.isNew) return;
  const trade = shop.plan.isTestOwners ? BUSY : QUIET;

  const visits = [];
  for (let daysAgo = trade.days; daysAgo >= 1; daysAgo -= 1) {
    // One more neighbour finds the shop each day, so every week has its new customers.
    const [newcomer, ...regulars] = neighbours.slice(daysAgo - 1);
    const customers = [newcomer, ...sampleSize(regulars, randomInt(1, trade.mostVisitsADay))];
    visits.push(...(await insertPastVisits(demo, shop, { daysAgo, customers })));
  }

  const firstVisits = uniqBy(visits, (visit) => visit.customer);
  const count = Math.min(randomInt(trade.fewestReviews, trade.mostReviews + 1), firstVisits.length);
  const reviewedVisits = sampleSize(firstVisits, count);
  const reviews = sampleSize(REVIEWS, count);
  await Promise.all(
    reviews.map((review, index) => writeReview(shop, reviewedVisits[index], review)),
  );

  if (shop.plan.isTestOwners) {
    await Promise.all(
      sampleSize(neighbours, FOLLOWERS).map((follower) => bookmark(follower, shop)),
    );
  }
}

export async function addCustomerHistory(demo, customer, shops) {
  const shopNamed = (name) => shops.find((shop) => shop.name === name);

  for (const { shopName, daysAgo, status, review } of PAST_VISITS) {
    const shop = shopNamed(shopName);
    const [visit] = await insertPastVisits(demo, shop, { daysAgo, customers: [customer], status });
    if (review) await writeReview(shop, visit, review);
  }
  for (const name of BOOKMARKED_SHOPS) await bookmark(customer, shopNamed(name));
}

function bookmark(customer, shop) {
  return customer.api.post('/bookmarks', { shopId: shop.id });
}
