import { HOUR_MS } from '@hanip/rules';
import { findShop } from './shops.mjs';

const HALF_HOUR_MS = HOUR_MS / 2;

export async function renewOffers(demo, plans) {
  const offeringPlans = plans.filter((plan) => plan.offer);
  const shops = await Promise.all(offeringPlans.map((plan) => findShop(demo, plan)));

  // A shop may have been suspended since, or its region closed. That is no reason not to start.
  for (const shop of shops.filter(needsOffer)) {
    await startOffer(shop).catch((error) => {
      console.warn(`${shop.name} has no offer. ${error.message}`);
    });
  }
}

function needsOffer(shop) {
  if (!shop || shop.menu.length === 0) return false;
  return !shop.session || new Date(shop.session.endsAt) - Date.now() < HALF_HOUR_MS;
}

async function startOffer({ id, menu, session, plan, owner }) {
  if (session) await owner.api.delete(`/owner/shops/${id}/session`);

  const nextHalfHour = Math.ceil(Date.now() / HALF_HOUR_MS) * HALF_HOUR_MS;
  await owner.api.post(`/owner/shops/${id}/session`, {
    menuItemId: menu[0].id,
    endsAt: new Date(nextHalfHour + plan.offer.hours * HOUR_MS),
    quantity: plan.offer.quantity,
  });
}
