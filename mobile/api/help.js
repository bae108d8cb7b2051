import { usePages } from '@hanip/client';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import useServices from '../hooks/useServices';
import { keys, refresh } from './keys';

export function useContact() {
  const { api } = useServices();
  return useQuery({
    queryKey: keys.contact,
    queryFn: ({ signal }) => api.get('/contact', { signal }),
  });
}

export function useProblems() {
  const { api } = useServices();
  return usePages(api, '/problems', { queryKey: keys.problems });
}

export function useReportProblem({ shopId, visitId }) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (form) => api.post('/problems', { ...form, shopId, visitId }),
    onSuccess: () => refresh(queryClient, [keys.problems]),
  });
}
