import { dateInSeoul, DAY_MS, timeAfter } from '@hanip/rules';
import { range, sampleSize } from 'es-toolkit';
import { signIn } from './accounts.mjs';
import { NEIGHBOURS } from './data/people.mjs';
import { SHOPS } from './data/shops.mjs';
import { insertPastVisits } from './past-visits.mjs';
import { findShop } from './shops.mjs';

const DRINKS = ['Draught lager', 'House red', 'Highball'];

// Gives the test owner's first shop a counter device, days off and a second item in its results.
export async function seedOwnerTools(demo) {
  const shop = await findShop(
    demo,
    SHOPS.find((plan) => plan.belongsToTestOwner),
  );
  if (shop) {
    await addCounter(shop);
    await addDaysOff(shop);
    await addMorningOffers(demo, shop);
  }
  await noteSales(demo);
  await markDrinks(demo);
}

async function addCounter({ id, owner }) {
  const path = `/owner/shops/${id}/counters`;
  if ((await owner.api.get(path)).some(({ paired }) => paired)) return;
  const { pairingCode } = await owner.api.post(path, { name: 'Counter tablet' });
  await owner.api.post('/auth/counter', { pairingCode });
}

// One every four weeks for a year, so that an old demo still has some ahead.
function addDaysOff({ id, owner }) {
  const dates = range(5, 365, 28).map((days) => dateInSeoul(timeAfter(new Date(), days * DAY_MS)));
  return owner.api.put(`/owner/shops/${id}/days-off`, { dates, knownDates: [] });
}

async function addMorningOffers(demo, shop) {
  const { byItem } = await shop.owner.api.get(`/owner/shops/${shop.id}/results?days=30`);
  const item = shop.menu[1];
  if (!item || byItem.some(({ name }) => name === item.name)) return;

  for (const daysAgo of [16, 9, 2]) {
    const people = sampleSize(NEIGHBOURS.slice(daysAgo), 5);
    const customers = await Promise.all(people.map((person) => signIn(demo, person)));
    await insertPastVisits(demo, shop, { daysAgo, customers, item, startHour: 6 });
  }
}

// Most of the neighbours' visits get a figure, and some of those a zero.
function noteSales({ database }) {
  return database.query(
    `UPDATE visits SET spent_krw = CASE WHEN random() < 0.25 THEN 0 ELSE 500 * floor(8 + random() * 28) END
     WHERE status = 'redeemed' AND spent_krw IS NULL AND random() < 0.8
       AND user_id IN (SELECT id FROM users WHERE email = ANY($1))`,
    [NEIGHBOURS.map(({ email }) => email)],
  );
}

function markDrinks({ database }) {
  return database.query(
    `UPDATE menu_items SET has_alcohol = true
     WHERE name = ANY($1) AND id NOT IN (SELECT menu_item_id FROM slots)`,
    [DRINKS],
  );
}
