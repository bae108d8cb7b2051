import { formatBbox } from '@hanip/rules';

const EARTH_RADIUS_METRES = 6_371_008.8;
const METRES_PER_DEGREE = (EARTH_RADIUS_METRES * Math.PI) / 180;

// The one region that every stack starts with. It is open, and takes in Seoul.
export const MAINLAND = { name: 'Mainland', west: 126.5, south: 34.5, east: 129.5, north: 38 };
// In no region.
export const JEJU = { lat: 33.4996, lng: 126.5312 };

const SPOTS_PER_SIDE = 27;
let spotsTaken = 0;

// A place on the mainland 9 km or more from the last 700, so that a test has the map to itself.
export function unusedSpot() {
  const column = spotsTaken % SPOTS_PER_SIDE;
  const row = Math.floor(spotsTaken / SPOTS_PER_SIDE) % SPOTS_PER_SIDE;
  spotsTaken += 1;
  return { lat: (346_123 + row * 1000) / 10_000, lng: (1_266_123 + column * 1000) / 10_000 };
}

// The same, but south of the mainland and in no region.
export function unservedSpot() {
  const { lat, lng } = unusedSpot();
  return { lat: lat - 4, lng };
}

export function northOf({ lat, lng }, metres) {
  return { lat: lat + metres / METRES_PER_DEGREE, lng };
}

export function eastOf({ lat, lng }, metres) {
  return { lat, lng: lng + metres / (METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180)) };
}

export function boxAround(centre, metres = 1000) {
  return {
    west: eastOf(centre, -metres).lng,
    south: northOf(centre, -metres).lat,
    east: eastOf(centre, metres).lng,
    north: northOf(centre, metres).lat,
  };
}

export function bboxAround(centre, metres) {
  return formatBbox(boxAround(centre, metres));
}

export function ringOf({ west, south, east, north }) {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}
