import { api } from '../../shared/api/client';
import { useWrite } from '../../shared/api/queries';
import { shopPath } from './shops';

// With no item's id, it adds a new one.
export function useSaveMenuItem(shopId, itemId) {
  return useWrite('toasts.itemSaved', (form) =>
    itemId
      ? api.patch(shopPath(shopId, `/menu/${itemId}`), form)
      : api.post(shopPath(shopId, '/menu'), form),
  );
}

export function useRemoveMenuItem({ shopId, id }) {
  return useWrite('toasts.itemRemoved', () => api.delete(shopPath(shopId, `/menu/${id}`)));
}

export function useReorderMenu(shopId) {
  return useWrite('toasts.orderSaved', (form) => api.put(shopPath(shopId, '/menu/order'), form));
}
