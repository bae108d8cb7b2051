import { AppError } from '@hanip/client';
import { SECOND_MS } from '@hanip/rules';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import useDevice from '../../hooks/useDevice';

const TIMEOUT_MS = 15 * SECOND_MS;
const FRESH_MS = 20 * SECOND_MS;
const queryKey = ['positionFix'];

async function takeFix(location) {
  // The phone may never answer.
  const fix = await pTimeout(location.getPosition(), { milliseconds: TIMEOUT_MS }).catch(
    (cause) => {
      throw new AppError('NO_POSITION', { cause });
    },
  );
  if (fix.mocked) throw new AppError('MOCKED_POSITION');
  return { lat: fix.lat, lng: fix.lng, accuracy: fix.accuracy };
}

// The precise position that proves a visit. It is sought as soon as it is enabled, so that it is
// usually ready by the time the code is scanned.
export default function usePositionFix({ enabled }) {
  const { location } = useDevice();
  const queryClient = useQueryClient();
  const options = {
    queryKey,
    queryFn: () => takeFix(location),
    networkMode: 'always',
    staleTime: FRESH_MS,
    gcTime: 0,
  };
  const { status } = useQuery({ ...options, enabled });

  return {
    status,
    get: () => queryClient.query(options),
    renew: () => queryClient.resetQueries({ queryKey }),
  };
}
