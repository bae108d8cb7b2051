import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';
import useServices from '../hooks/useServices';
import {
  deletionAsked,
  deletionRuledOut,
  selectMayBeDeleted,
  selectUserId,
} from '../redux/slices/session.slice';
import { logOut } from './client';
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

// The phone forgets the account at once, and useSendSignOuts tells the server.
export function useSignOut() {
  const { session } = useServices();
  return useMutation({ mutationFn: session.signOut });
}

// Runs at launch and whenever the user changes, and keeps trying until the server has heard.
export function useSendSignOuts() {
  const { apiUrl, endedTokens } = useServices();

  async function send(token) {
    await logOut(apiUrl, token);
    await endedTokens.remove(token);
  }

  useQuery({
    queryKey: keys.signOuts(useSelector(selectUserId)),
    queryFn: () => Promise.all(endedTokens.list().map(send)),
    retry: true,
  });
}

export function useDeleteAccount() {
  const { api, session, storePersistor } = useServices();
  const dispatch = useDispatch();

  return useMutation({
    mutationKey: keys.deletion,
    async mutationFn() {
      // Once the token is known to be good, a later 401 can be taken to mean "deleted".
      await api.get('/me');
      dispatch(deletionAsked());
      await storePersistor.flush();
      await api.delete('/me');
    },
    onSuccess: session.finishDeletion,
  });
}

// Finds out what became of a deletion that was never confirmed. A 401 finishes it.
export function useCheckDeletion() {
  const { api } = useServices();
  const dispatch = useDispatch();
  const mayBeDeleted = useSelector(selectMayBeDeleted);
  const isDeleting = useIsMutating({ mutationKey: keys.deletion }) > 0;

  useQuery({
    queryKey: keys.deletion,
    async queryFn({ signal }) {
      const user = await api.get('/me', { signal });
      dispatch(deletionRuledOut());
      return user;
    },
    enabled: mayBeDeleted && !isDeleting,
  });
}
