import { distance } from '@turf/distance';

// Hongdae, in Seoul.
export const DEFAULT_CENTRE = { lat: 37.5563, lng: 126.9236 };

// The haversine distance.
export function metresBetween(from, to) {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: 'metres' });
}

export function boxCentre({ west, south, east, north }) {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function formatBbox({ west, south, east, north }) {
  return [west, south, east, north].join(',');
}
