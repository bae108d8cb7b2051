import * as Location from 'expo-location';
import { Platform } from 'react-native';

const WATCH_OPTIONS = {
  // The default accuracy is about 100 m, which is exactly the limit for a visit.
  accuracy: Location.Accuracy.High,
  // A position grows more accurate while the phone lies still, so every one is wanted.
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

export const location = {
  getAccess: async () => accessOf(await Location.getForegroundPermissionsAsync()),
  requestAccess: async () => accessOf(await Location.requestForegroundPermissionsAsync()),

  // The last position that the phone took for any app, or null.
  async getLastKnownPosition() {
    const fix = await Location.getLastKnownPositionAsync().catch((error) =>
      console.warn('Could not read the last position.', error),
    );
    return fix ? positionOf(fix) : null;
  },

  // Indoors the handler may never be called, so callers set a time limit.
  watchPosition(handler) {
    const watching = Location.watchPositionAsync(WATCH_OPTIONS, (fix) => {
      // iOS may start with an old position. Android's are all new, but may be timed by the
      // satellites, whose clock can differ from the phone's.
      const timestamp = Platform.OS === 'android' ? Date.now() : fix.timestamp;
      handler(positionOf({ ...fix, timestamp }));
    }).catch((error) => console.warn('Could not follow the position.', error));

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

function positionOf({ coords, timestamp, mocked = false }) {
  const { latitude: lat, longitude: lng, accuracy } = coords;
  return { lat, lng, accuracy, mocked, takenAt: timestamp };
}
