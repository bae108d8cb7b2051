import { metresBetween } from './geo.js';
import { MAX_OFFER_MS, MAX_UPCOMING_SHOPS, UPCOMING_DAYS, UPCOMING_METRES } from './limits.js';
import { DAY_MS, timeAfter } from './time.js';

// An offer is over at its endsAt, even before the server's job stores its status as ended.
export function isOfferActive(offer, now = new Date()) {
  return offer?.status === 'active' && new Date(offer.endsAt) > now;
}

// The offer's last item is gone, and it would otherwise still be on.
export function isSoldOut(offer, now = new Date()) {
  return offer?.remaining === 0 && new Date(offer.endsAt) > now;
}

// Names what is wrong with an offer's end, or gives null.
export function findEndProblem({ startedAt, endsAt }, now = new Date()) {
  if (new Date(endsAt) <= now) return 'endInPast';
  if (new Date(endsAt) - new Date(startedAt) > MAX_OFFER_MS) return 'offerTooLong';
  return null;
}

// Those of the shops whose `next` offer is near and soon, soonest first and then nearest.
export function upcomingAround(point, shops, now = new Date()) {
  const horizon = timeAfter(now, UPCOMING_DAYS * DAY_MS);
  return shops
    .filter(({ next }) => next && next.startsAt <= horizon)
    .map((shop) => ({ shop, startsAt: shop.next.startsAt, metres: metresBetween(point, shop) }))
    .filter(({ metres }) => metres <= UPCOMING_METRES)
    .sort((one, other) => one.startsAt - other.startsAt || one.metres - other.metres)
    .slice(0, MAX_UPCOMING_SHOPS)
    .map(({ shop }) => shop);
}
