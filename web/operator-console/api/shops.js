import { api } from '../../shared/api/client';
import { useRead, useWrite } from '../../shared/api/queries';
import { useQueue } from './lists';

const CALLS = {
  approve: 'approve',
  lift: 'approve',
  sendBack: 'send-back',
  suspend: 'suspend',
  close: 'close',
};

export function useShops(filters) {
  return useQueue('/operator/shops', filters);
}

// Never refetched unasked: an edit that slipped onto the screen while the operator was looking at a
// map would be approved unseen.
export function useShop(id) {
  const options = { refetchOnWindowFocus: false, refetchOnReconnect: false, gcTime: 0 };
  return useRead(`/operator/shops/${encodeURIComponent(id)}`, options);
}

export function useDecideOnShop({ id, version }, decision) {
  return useWrite(`shops.${decision}.done`, (form) =>
    api.post(`/operator/shops/${id}/${CALLS[decision]}`, { ...form, version }),
  );
}

export function useRemovePhoto(shopId, key) {
  return useWrite('shops.removePhoto.done', (form) =>
    api.post(`/operator/shops/${shopId}/photos/${key}/remove`, form),
  );
}
