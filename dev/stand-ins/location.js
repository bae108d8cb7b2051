import { DEFAULT_CENTRE } from '@hanip/rules';
import { getControls, setControl, shopWhereIStand, watchControls } from './controls';

const METRES_PER_DEGREE_OF_LATITUDE = 111_195;
// Near enough to verify, and far enough for the dot to show beside the pin.
const METRES_FROM_SHOP = { inside: 85, far: 500 };
const ACCURACY_METRES = { good: 10, weak: 250 };
const REPORT_EVERY_MS = 2000;

export const location = {
  getAccess: async () => access(),

  async requestAccess() {
    if (getControls().location === 'undetermined') setControl('location', 'precise');
    return access();
  },

  getLastKnownPosition: async () => null,

  // Like a phone, it reports again and again, and with no signal it simply never does.
  watchPosition(handler) {
    const report = (position) => position && handler({ ...position, takenAt: Date.now() });
    const stopWatching = watchControls(myPosition, report);
    const timer = setInterval(() => report(myPosition(getControls())), REPORT_EVERY_MS);
    return () => {
      stopWatching();
      clearInterval(timer);
    };
  },
};

export function myPosition(controls) {
  if (!mayLocate(controls) || controls.signal === 'none') return null;

  const { lat, lng } = shopWhereIStand(controls) ?? DEFAULT_CENTRE;
  return {
    lat: lat + METRES_FROM_SHOP[controls.distance] / METRES_PER_DEGREE_OF_LATITUDE,
    lng,
    accuracy: ACCURACY_METRES[controls.signal],
    mocked: false,
  };
}

function access() {
  const status = getControls().location;
  return { status, canAskAgain: status !== 'denied' };
}

function mayLocate(controls) {
  return ['precise', 'approximate'].includes(controls.location);
}
