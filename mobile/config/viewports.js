// A viewport is how the map view describes an area: its centre, and its span in degrees.
const WALKING_SPAN = 0.009;

function clamp(degrees, limit) {
  return Math.max(-limit, Math.min(limit, degrees));
}

export function viewportAround({ lat, lng }) {
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: WALKING_SPAN,
    longitudeDelta: WALKING_SPAN,
  };
}

export function boxOf({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  // Android gives a negative span for a viewport that crosses the date line.
  const width = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    west: clamp(longitude - width / 2, 180),
    south: clamp(latitude - latitudeDelta / 2, 90),
    east: clamp(longitude + width / 2, 180),
    north: clamp(latitude + latitudeDelta / 2, 90),
  };
}
