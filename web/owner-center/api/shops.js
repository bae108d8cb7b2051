import { api } from '../../shared/api/client';
import { useRead, useWrite } from '../../shared/api/queries';
import { POLL_MS } from '../../shared/config/queryClient';

const SHOPS_PATH = '/owner/shops';

// The id may come from the address bar, so it is kept from reaching out of the path.
export function shopPath(shopId, part = '') {
  return `${SHOPS_PATH}/${encodeURIComponent(shopId)}${part}`;
}

export function useShops() {
  return useRead(SHOPS_PATH);
}

export function useShop(shopId) {
  return useRead(shopPath(shopId), { refetchInterval: POLL_MS });
}

export function useRegisterShop() {
  return useWrite('toasts.shopRegistered', (form) => api.post(SHOPS_PATH, form));
}

export function useEditShop(shopId) {
  return useWrite('toasts.shopSaved', (form) => api.patch(shopPath(shopId), form));
}
