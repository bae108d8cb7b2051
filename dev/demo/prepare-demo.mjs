import { DEFAULT_CENTRE } from '@hanip/rules';
import { agreeToAll, saveAccount, signIn } from './accounts.mjs';
import { NEIGHBOURS, TEST_CUSTOMER, TEST_OPERATOR, TEST_OWNER } from './data/people.mjs';
import { CROWDED_BLOCK, FORMER_POSITIONS, NEARBY_SHOP, SHOPS } from './data/shops.mjs';
import { addDetails, seedNextOffer } from './details.mjs';
import { addCustomerHistory, addShopHistory } from './history.mjs';
import { renewOffers } from './offers.mjs';
import { seedOwnerTools } from './owner-tools.mjs';
import { openRegionAround } from './regions.mjs';
import { seedReports } from './reports.mjs';
import { backdateReviews } from './reviews.mjs';
import { seedOnce } from './seed-once.mjs';
import { approveShops, placeShop, registerShop } from './shops.mjs';
import { seedWaitingShops } from './waiting-shops.mjs';

// A demo gains a new part at its next start. The names are stored, so never change one.
const PARTS = [
  { name: 'neighbourhood', seed: seedNeighbourhood },
  { name: 'shop positions', seed: moveFromFormerPositions },
  { name: 'crowded block', seed: seedCrowdedBlock },
  { name: 'quiet hours and details', seed: seedDetails },
  { name: 'waiting shops', seed: seedWaitingShops },
  { name: 'owner tools', seed: seedOwnerTools },
  { name: 'reports', seed: seedReports },
  { name: 'next offer', seed: seedNextOffer },
];

// Throughout this folder, `demo` is { settings, database }.
export async function prepareDemo(demo, { shopAt, reset }) {
  await seedOnce(demo, { reset }, PARTS);

  // This restores a test login that was deleted or given another password.
  const [customer] = await Promise.all([signIn(demo, TEST_CUSTOMER), signIn(demo, TEST_OWNER)]);
  await agreeToAll(customer);
  await saveAccount(demo, TEST_OPERATOR);

  const nearbyShop = shopAt && (await placeShop(demo, NEARBY_SHOP, shopAt));
  await renewOffers(demo, [...SHOPS, ...CROWDED_BLOCK, NEARBY_SHOP]);
  return { nearbyShop };
}

async function seedNeighbourhood(demo) {
  const [customer, neighbours] = await Promise.all([
    signIn(demo, TEST_CUSTOMER),
    Promise.all(NEIGHBOURS.map((neighbour) => signIn(demo, neighbour))),
    openRegionAround(demo, 'Hongdae', DEFAULT_CENTRE),
  ]);

  // In order, because the preview starts at the oldest shop.
  const shops = [];
  for (const plan of SHOPS) shops.push(await registerShop(demo, plan));
  await approveShops(demo, shops);

  for (const shop of shops) await addShopHistory(demo, shop, neighbours);
  await addCustomerHistory(demo, customer, shops);
  await backdateReviews(demo, shops);
}

// In SQL, because a shop that its owner moves must be approved again. The map reads an
// offer's own copy of the position, so that moves too.
async function moveFromFormerPositions({ database }) {
  for (const [name, former] of Object.entries(FORMER_POSITIONS)) {
    const { lat, lng } = SHOPS.find((plan) => plan.name === name);
    await database.query(
      `WITH moved AS (
         UPDATE shops SET lat = $1, lng = $2 WHERE name = $3 AND lat = $4 AND lng = $5 RETURNING id
       )
       UPDATE service_sessions SET lat = $1, lng = $2
       WHERE status = 'active' AND shop_id IN (SELECT id FROM moved)`,
      [lat, lng, name, former.lat, former.lng],
    );
  }
}

async function seedCrowdedBlock(demo) {
  const shops = [];
  for (const plan of CROWDED_BLOCK) shops.push(await registerShop(demo, plan));
  await approveShops(demo, shops);

  const regulars = await Promise.all(NEIGHBOURS.slice(0, 10).map((person) => signIn(demo, person)));
  for (const shop of shops) await addShopHistory(demo, shop, regulars);
  await backdateReviews(demo, shops);
}

async function seedDetails(demo) {
  const plans = [...SHOPS, ...CROWDED_BLOCK];
  // Offers first, or quiet hours that are under way would start others in their place.
  await renewOffers(demo, plans);
  await addDetails(demo, plans);
}
