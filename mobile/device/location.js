import * as Location from 'expo-location';

// The default accuracy is about 100 m, which is exactly the limit for a visit.
const PRECISE = { accuracy: Location.Accuracy.High };
const WATCH_STEP_METRES = 10;

export const location = {
  getAccess: async () => accessOf(await Location.getForegroundPermissionsAsync()),
  requestAccess: async () => accessOf(await Location.requestForegroundPermissionsAsync()),

  // Indoors this may never settle, so callers set a time limit.
  getPosition: async () => positionOf(await Location.getCurrentPositionAsync(PRECISE)),

  watchPosition(handler) {
    const watching = Location.watchPositionAsync(
      { ...PRECISE, distanceInterval: WATCH_STEP_METRES, mayShowUserSettingsDialog: false },
      (fix) => handler(positionOf(fix)),
    ).catch((error) => console.warn('Could not follow the position.', error));

    return () => {
      watching.then((subscription) => subscription?.remove());
    };
  },
};

async function accessOf(permission) {
  return { status: await statusOf(permission), canAskAgain: permission.canAskAgain };
}

async function statusOf({ granted, status, ios, android }) {
  // First, since iOS reports "denied" for every app while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  if (!granted) return status;
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';
  return 'precise';
}

function positionOf({ coords, mocked = false }) {
  return { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy, mocked };
}
