import { usePages } from '@hanip/client';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import useServices from '../hooks/useServices';
import { keys, refresh } from './keys';

export function useLocationUses() {
  const { api } = useServices();
  return usePages(api, '/location-uses', { queryKey: keys.locationUses });
}

export function useRecordLocationUse() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/location-uses'),
    // Only a busy server's refusal is sure to have recorded nothing.
    retry: (retriesSoFar, error) => error.code === 'UNAVAILABLE' && retriesSoFar < 3,
    onSuccess: () => refresh(queryClient, [keys.locationUses]),
  });
}
