import { useNowAtDeadlines } from '@hanip/client';
import { isOfferActive } from '@hanip/rules';

// The shop's offer until the moment it ends, and otherwise null.
export default function useActiveOffer({ session }) {
  const now = useNowAtDeadlines([session?.endsAt]);
  return isOfferActive(session, now) ? session : null;
}
