import { SECOND_MS } from '@hanip/rules';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import useDevice from '../hooks/useDevice';
import { useErrorToast } from './Toasts';
import useLinks from './useLinks';

// A query, so that it is read again whenever the app returns from the phone's settings.
function usePermission(name, { read, request, refetchInterval }) {
  const queryClient = useQueryClient();
  const showError = useErrorToast();
  const queryKey = ['permission', name];

  const { data } = useQuery({
    queryKey,
    queryFn: () => read(),
    networkMode: 'always',
    refetchInterval,
  });
  const asking = useMutation({
    mutationFn: () => request(),
    onSuccess: (answer) => queryClient.setQueryData(queryKey, answer),
    onError: showError,
  });

  return {
    ...data,
    isKnown: data !== undefined,
    wasAsked: !asking.isIdle,
    isAsking: asking.isPending,
    ask: asking.mutate,
  };
}

export function useCameraPermission() {
  const { camera } = useDevice();
  return usePermission('camera', { read: camera.getPermission, request: camera.requestPermission });
}

export function useLocationPermission() {
  const { location } = useDevice();
  const links = useLinks();
  const permission = usePermission('location', {
    read: location.getAccess,
    request: location.requestAccess,
    // Android's quick settings turn location on without the app leaving the foreground.
    refetchInterval: (query) => query.state.data?.status === 'servicesOff' && 2 * SECOND_MS,
  });
  const { status, canAskAgain } = permission;

  return {
    ...permission,
    granted: status === 'precise' || status === 'approximate',
    canAsk: status === 'undetermined' || (status === 'denied' && canAskAgain),
    openSettings: status === 'servicesOff' ? links.openLocationSettings : links.openSettings,
  };
}
