// A query's key is its address, so that no list of keys has to be kept in step with the calls.
import { useRefetchOnEvent, useSocket } from '@hanip/client';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../components/toasts';
import { useStore } from '../config/store';
import { api } from './client';

// Every key starts with the empty one.
const ALL_QUERIES = [[]];

export function useRead(path, { params, ...options } = {}) {
  return useQuery({
    queryKey: params ? [path, params] : [path],
    queryFn: ({ signal }) => api.get(path, { params, signal }),
    ...options,
  });
}

// A write stays pending until the screen shows its result, and is then announced.
// A screen reads only a few things, so all of them are fetched again.
export function useWrite(announcementKey, request) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  const { isPending, mutateAsync: send } = useMutation({
    mutationFn: request,
    async onSuccess() {
      await queryClient.invalidateQueries();
      showToast(t(announcementKey));
    },
    // A refusal often means that the screen is behind, and a lost reply may hide a success.
    onError() {
      queryClient.invalidateQueries();
    },
  });

  // A form shows its own refusal. A lone button has no place for one.
  const sendOrToast = (values) => send(values).catch(showErrorToast);
  return { isPending, send, sendOrToast };
}

// Fetches everything on the screen again whenever the server sends the event.
export function useLiveUpdates(event) {
  const token = useStore((state) => state.token);
  const socket = useSocket({ url: '/', token, enabled: Boolean(token) });
  useRefetchOnEvent(socket, event, ALL_QUERIES);
}
