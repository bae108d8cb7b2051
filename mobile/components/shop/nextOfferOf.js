import { serverNow } from '@hanip/client';

// The shop's next offer, or null. A phone that has been offline may hold one that is over.
export default function nextOfferOf({ next }) {
  return next && new Date(next.endsAt) > serverNow() ? next : null;
}
