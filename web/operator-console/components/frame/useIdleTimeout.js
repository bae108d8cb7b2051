import { useIsBefore } from '@hanip/client';
import { SECOND_MS } from '@hanip/rules';
import { useEffect } from 'react';
import { useStore } from '../../../shared/config/store';
import { useRenewSignIn } from '../../api/signIn';

const RENEW_EVERY_MS = 10 * SECOND_MS;
const SIGNS_OF_LIFE = ['click', 'keydown', 'touchmove', 'wheel'];

// Keeps the sign-in alive while someone is at the console. The server ends an idle one by itself,
// and the deadline here clears the screen then too, even with no connection.
export default function useIdleTimeout() {
  const isLive = useIsBefore(useStore((state) => state.idleDeadline));
  const { mutate: renew } = useRenewSignIn();

  useEffect(() => {
    let wasActive = false;
    const listening = new AbortController();
    const options = { capture: true, passive: true, signal: listening.signal };
    for (const type of SIGNS_OF_LIFE)
      window.addEventListener(type, () => (wasActive = true), options);

    const timer = setInterval(() => {
      if (wasActive) renew();
      wasActive = false;
    }, RENEW_EVERY_MS);

    return () => {
      listening.abort();
      clearInterval(timer);
    };
  }, [renew]);

  useEffect(() => {
    if (!isLive) useStore.setState({ token: null });
  }, [isLive]);
}
