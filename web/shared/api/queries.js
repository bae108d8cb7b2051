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

// A mutation that refetches every query on the screen, which are few, and then shows a toast,
// unless `toastKey` is null. It stays pending until the refetch is done.
export function useWrite(toastKey, request) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  const { isPending, mutateAsync } = useMutation({
    mutationFn: request,
    onSuccess: () => queryClient.invalidateQueries(),
    // After a refusal the screen is often out of date, and after a lost reply the change may be saved.
    onError() {
      queryClient.invalidateQueries();
    },
  });

  // The toast isn't in `onSuccess`, which would take the key of whatever was chosen since.
  async function send(values) {
    const reply = await mutateAsync(values);
    if (toastKey) showToast(t(toastKey));
    return reply;
  }

  // Forms call `send` and show its error themselves. A button outside a form calls this.
  const sendOrToast = (values) => send(values).catch(showErrorToast);
  return { isPending, send, sendOrToast };
}

// Fetches everything on the screen again whenever the server sends the event.
export function useLiveUpdates(event) {
  const token = useStore((state) => state.token);
  const socket = useSocket({ url: '/', token, enabled: Boolean(token) });
  useRefetchOnEvent(socket, event, ALL_QUERIES);
}
