import { MAX_OFFER_MS } from './limits.js';

// An offer is over at its endsAt, whether or not its status has been flipped yet.
export function isOfferActive(offer, now = new Date()) {
  return offer?.status === 'active' && new Date(offer.endsAt) > now;
}

// Names what is wrong with an offer's end, or gives null.
export function findEndProblem({ startedAt, endsAt }, now = new Date()) {
  if (new Date(endsAt) <= now) return 'endInPast';
  if (new Date(endsAt) - new Date(startedAt) > MAX_OFFER_MS) return 'offerTooLong';
  return null;
}
