import { api } from '../../shared/api/client';
import { useWrite } from '../../shared/api/queries';
import { shopPath } from './shops';

export function useStartOffer(shopId) {
  return useWrite('toasts.offerStarted', (offer) => api.post(shopPath(shopId, '/session'), offer));
}

export function useExtendOffer(shopId) {
  return useWrite('toasts.offerExtended', (endsAt) =>
    api.patch(shopPath(shopId, '/session'), { endsAt }),
  );
}

export function useChangeOffer(shopId) {
  return useWrite('toasts.offerChanged', (changes) =>
    api.patch(shopPath(shopId, '/session'), changes),
  );
}

export function useEndOffer(shopId) {
  return useWrite('toasts.offerEnded', () => api.delete(shopPath(shopId, '/session')));
}
