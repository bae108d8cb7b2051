import { api } from './client';
import { useWrite } from './queries';
import { shopPath } from './shops';

export function useStartOffer(shopId) {
  return useWrite('news.offerStarted', (offer) => api.post(shopPath(shopId, '/session'), offer));
}

export function useExtendOffer(shopId) {
  return useWrite('news.offerExtended', (endsAt) =>
    api.patch(shopPath(shopId, '/session'), { endsAt }),
  );
}

export function useEndOffer(shopId) {
  return useWrite('news.offerEnded', () => api.delete(shopPath(shopId, '/session')));
}
