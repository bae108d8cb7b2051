import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

const GRID_LINES = 32;

export function boundsOf(polygon) {
  const [west, south, east, north] = bbox(polygon);
  return { west, south, east, north };
}

export function firstContaining(regions, { lat, lng }) {
  return regions.find(({ west, south, east, north, polygon }) => {
    const isInBounds = west <= lng && lng <= east && south <= lat && lat <= north;
    return isInBounds && booleanPointInPolygon([lng, lat], polygon);
  });
}

// Whether two MultiPolygons share any area. It looks for a point inside both, on a grid over each
// pair of their parts, so a common border doesn't count, and an outline may cross itself.
export function shareArea(one, other) {
  const otherParts = partsOf(other);
  return partsOf(one).some((part) => otherParts.some((otherPart) => partsOverlap(part, otherPart)));
}

function partsOf(multiPolygon) {
  return multiPolygon.coordinates.map((coordinates) => {
    const polygon = { type: 'Polygon', coordinates };
    return { polygon, ...boundsOf(polygon) };
  });
}

function partsOverlap(one, other) {
  const lngs = gridBetween(Math.max(one.west, other.west), Math.min(one.east, other.east));
  const lats = gridBetween(Math.max(one.south, other.south), Math.min(one.north, other.north));
  const isInBoth = (point) =>
    [one, other].every(({ polygon }) =>
      booleanPointInPolygon(point, polygon, { ignoreBoundary: true }),
    );
  return lngs.some((lng) => lats.some((lat) => isInBoth([lng, lat])));
}

function gridBetween(low, high) {
  if (low >= high) return [];
  const step = (high - low) / GRID_LINES;
  return Array.from({ length: GRID_LINES }, (_, index) => low + (index + 0.5) * step);
}
