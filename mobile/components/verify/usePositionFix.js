import { AppError } from '@hanip/client';
import { MINUTE_MS, SECOND_MS, isAccurate } from '@hanip/rules';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import useDevice from '../../hooks/useDevice';
import { useLastAccuratePosition } from '../location/usePosition';

const FRESH_MS = 10 * SECOND_MS;
const RECENT_MS = 2 * MINUTE_MS;
const WAIT_FOR_ACCURATE_MS = 5 * SECOND_MS;
const WAIT_FOR_ANY_MS = 10 * SECOND_MS;

// Positions are timed by the phone's own clock, not the server's.
function isNewerThan(position, maxAgeMs) {
  return position !== null && Math.abs(Date.now() - position.takenAt) <= maxAgeMs;
}

// Gives the first fresh position that is good enough, or undefined if none comes in time.
function waitForPosition(location, { waitMs, isGoodEnough = () => true }) {
  let stopWatching;
  const found = new Promise((resolve) => {
    stopWatching = location.watchPosition((position) => {
      if (isNewerThan(position, FRESH_MS) && isGoodEnough(position)) resolve(position);
    });
  });
  return pTimeout(found, { milliseconds: waitMs, message: false }).finally(stopWatching);
}

async function findBestPosition(location, lastAccurate) {
  if (isNewerThan(lastAccurate.current, FRESH_MS)) return lastAccurate.current;

  const accurate = await waitForPosition(location, {
    waitMs: WAIT_FOR_ACCURATE_MS,
    isGoodEnough: isAccurate,
  });
  if (accurate) return accurate;

  // A basement has no good signal, so the position from the street above stands in.
  if (isNewerThan(lastAccurate.current, RECENT_MS)) return lastAccurate.current;

  // From a rough position, the server can still tell a weak signal from being far away.
  return waitForPosition(location, { waitMs: WAIT_FOR_ANY_MS });
}

// The position that proves a visit. It is sought as soon as it is enabled, so that it is usually
// ready by the time the code is scanned.
export default function usePositionFix({ enabled }) {
  const { location } = useDevice();
  const lastAccurate = useLastAccuratePosition();
  const queryClient = useQueryClient();

  async function takeFix() {
    const position = await findBestPosition(location, lastAccurate);
    if (!position) throw new AppError('NO_POSITION');
    if (position.mocked) throw new AppError('MOCKED_POSITION');
    return { lat: position.lat, lng: position.lng, accuracy: position.accuracy };
  }

  const options = { queryKey: ['positionFix'], queryFn: takeFix, networkMode: 'always', gcTime: 0 };
  const fix = useQuery({ ...options, enabled });
  const outcome = fix.isSuccess && isAccurate(fix.data) ? 'located' : 'unlocated';

  return {
    progress: fix.isPending ? 'locating' : outcome,
    take: () => queryClient.query(options),
  };
}
