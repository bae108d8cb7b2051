// A viewport is the area in view, in react-native-maps' terms: a centre, and spans in degrees.

// About a kilometre from south to north.
const WALKING_SPAN = 0.009;

function clamp(degrees, limit) {
  return Math.max(-limit, Math.min(limit, degrees));
}

// The map widens any viewport to its own shape. This one has that shape already, so the shops that
// are fetched for it are the shops in view.
export function viewportAround({ lat, lng }, aspectRatio = 1) {
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: WALKING_SPAN,
    longitudeDelta: (WALKING_SPAN * aspectRatio) / Math.cos((lat * Math.PI) / 180),
  };
}

// Android reports a negative span for a viewport that crosses the date line.
export function withPositiveSpan(viewport) {
  if (viewport.longitudeDelta >= 0) return viewport;
  return { ...viewport, longitudeDelta: viewport.longitudeDelta + 360 };
}

export function centreOf({ latitude, longitude }) {
  return { lat: latitude, lng: clamp(longitude, 180) };
}

export function boxOf({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return {
    west: clamp(longitude - longitudeDelta / 2, 180),
    south: clamp(latitude - latitudeDelta / 2, 90),
    east: clamp(longitude + longitudeDelta / 2, 180),
    north: clamp(latitude + latitudeDelta / 2, 90),
  };
}

export function isInView({ lat, lng }, viewport) {
  const { west, south, east, north } = boxOf(viewport);
  return lng >= west && lng <= east && lat >= south && lat <= north;
}
