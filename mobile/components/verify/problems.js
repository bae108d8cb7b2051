// How each problem is pictured, and what the user can do about it. Its words are in the locales.
const PROBLEMS = {
  WRONG_SHOP: { icon: 'qrcode-remove', remedy: 'scanAgain' },
  SESSION_ENDED: { icon: 'store-clock-outline', remedy: 'otherShops' },
  TOO_FAR: { icon: 'map-marker-distance', remedy: 'tryAgain' },
  WEAK_SIGNAL: { icon: 'crosshairs-question', remedy: 'tryAgain' },
  COOLDOWN: { icon: 'timer-sand', remedy: 'otherShops' },
  OFFLINE: { icon: 'wifi-off', remedy: 'scanAgain' },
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
  return code in PROBLEMS ? code : 'UNCONFIRMED';
}

export default function describeProblem(problem) {
  const kind = kindOf(problem);
  return { kind, ...PROBLEMS[kind] };
}
