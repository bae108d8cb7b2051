import { usePages } from '@hanip/client';
import { api } from '../../shared/api/client';
import { useWrite } from '../../shared/api/queries';
import { shopPath } from './shops';

export function useReviews(shopId) {
  return usePages(api, shopPath(shopId, '/reviews'));
}

export function useReply(shopId, reviewId) {
  return useWrite('toasts.replyPosted', (form) =>
    api.put(shopPath(shopId, `/reviews/${reviewId}/reply`), form),
  );
}
