import { useQueryClient } from '@tanstack/react-query';
import { api } from './client';
import { useRead, useWrite } from './queries';
import { shopPath } from './shops';

export function useSlots(shopId) {
  return useRead(shopPath(shopId, '/schedule'), { select: (schedule) => schedule.slots });
}

// The reply is cached at once: a save sends the whole week, so one made from old slots loses some.
export function useSaveSlots(shopId) {
  const queryClient = useQueryClient();
  const path = shopPath(shopId, '/schedule');

  return useWrite('news.quietHoursSaved', async (slots) => {
    queryClient.setQueryData([path], await api.put(path, { slots }));
  });
}
