import { MAX_OFFER_MS } from './limits.js';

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
