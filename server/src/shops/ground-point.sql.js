// In Korea a degree of longitude is this much of a degree of latitude.
export const LONGITUDE_SCALE = 0.79;

// A point on which <-> orders by distance on the ground. It must stay the same as the expression of
// the indexes service_sessions_on_map and shops_by_position.
export function groundPoint(lng, lat) {
  return `point(${lng} * ${LONGITUDE_SCALE}, ${lat})`;
}
