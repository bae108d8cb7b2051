import { api } from '../../shared/api/client';
import { useRead, useWrite } from '../../shared/api/queries';
import { shopPath } from './shops';

export function useSlots(shopId) {
  return useRead(shopPath(shopId, '/schedule'), { select: (schedule) => schedule.slots });
}

// Takes a function from the week's slots to the new ones. A save replaces the whole week, so it
// starts from the server's copy, not the screen's, which may lack what another device added.
export function useChangeSlots(shopId) {
  const path = shopPath(shopId, '/schedule');

  return useWrite('toasts.quietHoursSaved', async (change) => {
    const { slots } = await api.get(path);
    return api.put(path, { slots: change(slots) });
  });
}
