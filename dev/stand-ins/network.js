import { getControls, watchControls } from './controls';

// Offline when the controls say so, or when the browser itself is.
export const network = {
  subscribe(handler) {
    const report = () => handler(navigator.onLine && getControls().network === 'online');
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
