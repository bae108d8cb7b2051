import { getControls, watchControls } from './controls';

// Offline when the controls say so, or when the browser itself is.
const isOnline = () => navigator.onLine && getControls().network === 'online';

export const network = {
  canReach: async () => isOnline(),

  subscribe(handler) {
    const report = () => handler(isOnline());
    const stopWatching = watchControls((controls) => controls.network, report);
    window.addEventListener('online', report);
    window.addEventListener('offline', report);

    return () => {
      stopWatching();
      window.removeEventListener('online', report);
      window.removeEventListener('offline', report);
    };
  },
};
