import { usePages } from '@hanip/client';
import { api } from '../../shared/api/client';
import { useWrite } from '../../shared/api/queries';
import { POLL_MS } from '../../shared/config/queryClient';
import { shopPath } from './shops';

export function useReviews(shopId) {
  return usePages(api, shopPath(shopId, '/reviews'), { refetchInterval: POLL_MS });
}

export function useReply(shopId, reviewId) {
  return useWrite('toasts.replyPosted', (form) =>
    api.put(shopPath(shopId, `/reviews/${reviewId}/reply`), form),
  );
}

export function useDeleteReply(shopId, reviewId) {
  return useWrite('toasts.replyDeleted', () =>
    api.delete(shopPath(shopId, `/reviews/${reviewId}/reply`)),
  );
}

export function useReportReview(shopId, reviewId) {
  return useWrite('toasts.reviewReported', (form) =>
    api.post(shopPath(shopId, `/reviews/${reviewId}/report`), form),
  );
}
