import { HOUR_MS } from '@hanip/rules';
import { findShop } from './shops.mjs';

const HALF_HOUR_MS = HOUR_MS / 2;

export async function renewOffers(demo, plans) {
  // One at a time, since the server on a slow computer turns away a burst of calls.
  for (const plan of plans.filter(({ offer }) => offer)) {
    const shop = await findShop(demo, plan);
    if (!needsOffer(shop)) continue;

    // A shop may have been suspended since, or its region closed. That is no reason not to start.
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
