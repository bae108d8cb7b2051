import { api } from '../../shared/api/client';
import { useRead, useWrite } from '../../shared/api/queries';
import { shopPath } from './shops';

export function useDaysOff(shopId) {
  return useRead(shopPath(shopId, '/days-off'), { select: ({ dates }) => dates });
}

// Takes { dates, knownDates }. The server changes only the days in which the two differ.
export function useSaveDaysOff(shopId) {
  return useWrite('toasts.daysOffSaved', (form) => api.put(shopPath(shopId, '/days-off'), form));
}
