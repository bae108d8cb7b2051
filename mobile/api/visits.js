import { itemsOf, useNowAtDeadlines, usePages } from '@hanip/client';
import { SECOND_MS, visitStatus } from '@hanip/rules';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import useServices from '../hooks/useServices';
import { affectedBy, keys, refresh } from './keys';

export const REWARD_REFETCH_MS = 10 * SECOND_MS;

export function useHistory() {
  const { api } = useServices();
  return usePages(api, '/visits', { queryKey: keys.history });
}

// Counted from History's newest visits, so that each reward leaves the count as it expires.
export function useOpenRewardCount() {
  const visits = useHistory().data ?? [];
  const now = useNowAtDeadlines(visits.map((visit) => visit.expiresAt));
  return visits.filter((visit) => visitStatus(visit, now) === 'verified').length;
}

export function useVisitSummary() {
  const { api } = useServices();
  return useQuery({
    queryKey: keys.visitSummary,
    queryFn: ({ signal }) => api.get('/visits/summary', { signal }),
  });
}

export function useVisit(visitId, { refetchInterval } = {}) {
  const { api } = useServices();
  const history = useQueryClient().getQueryState(keys.history);
  return useQuery({
    queryKey: keys.visit(visitId),
    queryFn: ({ signal }) => api.get(`/visits/${visitId}`, { signal }),
    enabled: Boolean(visitId),
    refetchInterval,
    // A visit that History has shown opens at once, and offline too.
    initialData: () => history?.data && itemsOf(history.data).find(({ id }) => id === visitId),
    initialDataUpdatedAt: history?.dataUpdatedAt,
  });
}

// A visit that is checked again and again for as long as its reward is open.
export function useReward(visitId) {
  return useVisit(visitId, {
    refetchInterval: (query) => query.state.data?.status === 'verified' && REWARD_REFETCH_MS,
  });
}

function useVisitChange(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (visit) => queryClient.setQueryData(keys.visit(visit.id), visit),
    // After a failure too: the server may have made the change, and only its reply was lost.
    onSettled: () => refresh(queryClient, affectedBy.visits),
  });
}

export function useVerifyVisit() {
  const { api } = useServices();
  return useVisitChange((attempt) => api.post('/visits', attempt));
}

export function useRedeemVisit() {
  const { api } = useServices();
  return useVisitChange((visitId) => api.patch(`/visits/${visitId}/redeem`));
}
