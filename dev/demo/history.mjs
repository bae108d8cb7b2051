import { randomInt } from 'node:crypto';
import { sampleSize, shuffle, uniqBy } from 'es-toolkit';
import { BOOKMARKED_SHOPS, PAST_VISITS } from './data/customer-history.mjs';
import { REVIEWS } from './data/reviews.mjs';
import { insertPastVisits } from './past-visits.mjs';
import { writeReview } from './reviews.mjs';

// The test owner's shops get enough to fill the charts, and a second page of reviews.
const BUSY = {
  days: 30,
  mostRegularsADay: 9,
  fewestReviews: 21,
  mostReviews: REVIEWS.length,
  followers: 14,
};
const QUIET = { days: 4, mostRegularsADay: 3, fewestReviews: 2, mostReviews: 6, followers: 0 };

export async function addShopHistory(demo, shop, neighbours) {
  if (shop.plan.isNew) return;
  const trade = shop.plan.belongsToTestOwner ? BUSY : QUIET;

  const visits = await addVisits(demo, shop, neighbours, trade);
  await addReviews(shop, visits, trade);
  await Promise.all(
    sampleSize(neighbours, trade.followers).map((follower) => bookmark(follower, shop)),
  );
}

async function addVisits(demo, shop, neighbours, { days, mostRegularsADay }) {
  const visits = [];
  for (let daysAgo = days; daysAgo >= 1; daysAgo -= 1) {
    // One more neighbour finds the shop each day, so every week has its new customers.
    const [newcomer, ...regulars] = neighbours.slice(daysAgo - 1);
    const customers = [newcomer, ...sampleSize(regulars, randomInt(1, mostRegularsADay + 1))];
    visits.push(...(await insertPastVisits(demo, shop, { daysAgo, customers })));
  }
  return visits;
}

function addReviews(shop, visits, { fewestReviews, mostReviews }) {
  const firstVisits = shuffle(uniqBy(visits, (visit) => visit.customer));
  const reviewedVisits = firstVisits.slice(0, randomInt(fewestReviews, mostReviews + 1));
  const reviews = shuffle(REVIEWS);
  return Promise.all(
    reviewedVisits.map((visit, index) => writeReview(shop, visit, reviews[index])),
  );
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
