import { useMutation, useQuery } from '@tanstack/react-query';
import useServices from '../hooks/useServices';
import { keys } from './keys';

// The phone's push token, or null while it refuses notifications. As a query, it is read again
// whenever the app returns from the phone's settings.
export function usePushToken(options) {
  const { device } = useServices();
  return useQuery({
    queryKey: keys.pushToken,
    queryFn: () => device.push.register(),
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
    ...options,
  });
}

export function useSavePushToken() {
  const { account, api, device } = useServices();
  return useMutation({
    async mutationFn(token) {
      // A retry may come after the user has been signed out.
      if (account.getToken()) await api.put('/push-token', { token, platform: device.platform });
    },
    retry: 3,
  });
}
