import { useNowAtDeadlines } from '@hanip/client';
import { isReviewable, rewardExpiresAt, visitStatus } from '@hanip/rules';

// Turns to expired on time, without waiting to hear it from the server.
export default function useVisitStatus(visit) {
  const now = useNowAtDeadlines([rewardExpiresAt(visit)]);
  const status = visitStatus(visit, now);
  return {
    status,
    isOpen: status === 'verified',
    // A review written in time stays the author's to edit, except while it is hidden.
    canReview: visit.review ? !visit.reviewHiddenUntil : isReviewable(visit, now),
  };
}
