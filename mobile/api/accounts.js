import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import useServices from '../hooks/useServices';
import { keys, refresh } from './keys';

export function useLogin() {
  const { api, account } = useServices();
  return useMutation({
    mutationFn: (credentials) => api.post('/auth/login', credentials),
    onSuccess: account.signIn,
  });
}

// A code's purpose is signup, reset or phone.
export function useSendCode(purpose) {
  const { api } = useServices();
  return useMutation({ mutationFn: (address) => api.post(`/auth/${purpose}/start`, address) });
}

export function useVerifyCode(purpose) {
  const { api, account } = useServices();
  return useMutation({
    mutationFn: (answers) => api.post(`/auth/${purpose}/verify`, answers),
    onSuccess: account.signIn,
  });
}

export function useMe(options) {
  const { api } = useServices();
  return useQuery({
    queryKey: keys.me,
    queryFn: ({ signal }) => api.get('/me', { signal }),
    ...options,
  });
}

export function useUpdateMe() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => api.patch('/me', changes),
    scope: { id: 'me' },
    onSuccess: (user) => queryClient.setQueryData(keys.me, user),
    // After a failure too: the server may have made the change, and only its reply was lost.
    onSettled: () => refresh(queryClient, [keys.me, keys.reviews]),
  });
}

export function useAgree({ onAgreed }) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (choices) => api.post('/me/agreements', choices),
    async onSuccess(user, choices) {
      // A read that is still on its way would bring the agreements back.
      await queryClient.cancelQueries({ queryKey: keys.me });
      queryClient.setQueryData(keys.me, user);
      refresh(queryClient, [keys.me]);
      onAgreed(choices);
    },
  });
}

export function useDeleteAccount() {
  const { account } = useServices();
  return useMutation({ mutationFn: account.deleteAccount });
}
