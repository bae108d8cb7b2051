import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import useDrafts from '../hooks/useDrafts';
import useServices from '../hooks/useServices';
import { keys, refresh } from './keys';

export function useLogin() {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: (credentials) => api.post('/auth/login', credentials),
    onSuccess: session.start,
  });
}

// A code's purpose is signup, reset or phone.
export function useSendCode(purpose) {
  const { api } = useServices();
  return useMutation({ mutationFn: (address) => api.post(`/auth/${purpose}/start`, address) });
}

export function useVerifyCode(purpose) {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: (answers) => api.post(`/auth/${purpose}/verify`, answers),
    onSuccess: session.start,
  });
}

export function useMe() {
  const { api } = useServices();
  return useQuery({ queryKey: keys.me, queryFn: ({ signal }) => api.get('/me', { signal }) });
}

export function useUpdateMe() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => api.patch('/me', changes),
    scope: { id: 'me' },
    onSuccess(user) {
      queryClient.setQueryData(keys.me, user);
      refresh(queryClient, [keys.me, keys.reviews]);
    },
  });
}

function useLeavePhone() {
  const { session } = useServices();
  const drafts = useDrafts();
  return () => Promise.all([drafts.discardAll(), session.end()]);
}

export function useSignOut() {
  const { api } = useServices();
  const leavePhone = useLeavePhone();
  // The phone forgets the account even when the server can't be told.
  return useMutation({ mutationFn: () => api.post('/auth/logout'), onSettled: leavePhone });
}

export function useDeleteAccount({ onDeleted }) {
  const { api } = useServices();
  const leavePhone = useLeavePhone();
  return useMutation({
    mutationFn: () => api.delete('/me'),
    onSuccess: () => leavePhone().then(onDeleted),
  });
}
