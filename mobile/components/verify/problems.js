// How each kind of problem is pictured, and what the user can do about it. Its words are in the
// locales.
export const PROBLEMS = {
  NOT_HANIP_CODE: { icon: 'qrcode-remove', remedy: 'scanAgain' },
  NOT_FOUND: { icon: 'store-off-outline', remedy: 'scanAgain' },
  WRONG_SHOP: { icon: 'qrcode-remove', remedy: 'scanAgain' },
  SESSION_ENDED: { icon: 'store-clock-outline', remedy: 'otherShops' },
  SOLD_OUT: { icon: 'gift-off-outline', remedy: 'otherShops' },
  TOO_FAR: { icon: 'map-marker-distance', remedy: 'tryAgain' },
  WEAK_SIGNAL: { icon: 'crosshairs-question', remedy: 'tryAgain' },
  COOLDOWN: { icon: 'timer-sand', remedy: 'otherShops' },
  COOLDOWN_OVER: { icon: 'timer-sand-complete', remedy: 'scanAgain' },
  // The scanner comes back by itself with the connection.
  OFFLINE: { icon: 'wifi-off' },
  NO_POSITION: { icon: 'map-marker-question-outline', remedy: 'tryAgain' },
  MOCKED_POSITION: { icon: 'map-marker-alert-outline', remedy: 'tryAgain' },
  CAMERA_DENIED: { icon: 'camera-off-outline', remedy: 'openSettings' },
  CAMERA_FAILED: { icon: 'camera-off-outline', remedy: 'scanAgain' },
  LOCATION_DENIED: { icon: 'map-marker-off-outline', remedy: 'openSettings' },
  LOCATION_SERVICES_OFF: { icon: 'map-marker-off-outline', remedy: 'openLocationSettings' },
  LOCATION_APPROXIMATE: { icon: 'map-marker-radius-outline', remedy: 'openSettings' },
  UNCONFIRMED: { icon: 'cloud-alert-outline', remedy: 'tryAgain' },
};

function kindOf({ code, details }) {
  if (details?.weakSignal) return 'WEAK_SIGNAL';
  if (details?.soldOut) return 'SOLD_OUT';
  return code in PROBLEMS ? code : 'UNCONFIRMED';
}

// A refusal's details are `shopName`, `openVisitId` and, for a cooldown, `remainingSeconds`.
export function problemFromError(error) {
  return { ...error.details, kind: kindOf(error), error };
}
