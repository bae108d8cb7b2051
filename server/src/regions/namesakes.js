import { boundsOf } from './region-geometry.js';

// The widest sea within one Korean province is the 1.2 degrees between Pohang and Ulleungdo.
const WIDEST_SEA_DEGREES = 1.5;
// The nearest districts with one name, the 중구 of Seoul and of Incheon, are 0.3 degrees apart.
const BETWEEN_CITIES_DEGREES = 0.1;
const CITY_OR_PROVINCE =
  /^(\S+(특별시|광역시|특별자치시|특별자치도)|(경기|강원|(충청|전라|경상)[남북])도)(?= |$)/;

// Whether features with one name are different places, rather than the neighbourhoods and islands
// of one. Each is { properties, polygons }.
export function areDifferentPlaces(features) {
  const polygonsByCity = new Map();
  for (const { properties, polygons } of features) {
    const city = cityOrProvinceIn(properties);
    if (!city) continue;
    if (!polygonsByCity.has(city)) polygonsByCity.set(city, []);
    polygonsByCity.get(city).push(...polygons);
  }

  const shapes = features.map(({ polygons }) => polygons);
  return (
    hasGap(shapes, WIDEST_SEA_DEGREES) ||
    hasGap([...polygonsByCity.values()], BETWEEN_CITIES_DEGREES)
  );
}

// Files give it as a property of its own, or as the start of an address.
function cityOrProvinceIn(properties) {
  return Object.values(properties)
    .filter((value) => typeof value === 'string')
    .map((text) => text.normalize('NFC').match(CITY_OR_PROVINCE)?.[0])
    .find(Boolean);
}

// Whether an empty band of longitude or latitude, wider than `degrees`, runs between the shapes.
function hasGap(shapes, degrees) {
  const boxes = shapes.map((coordinates) => boundsOf({ type: 'MultiPolygon', coordinates }));

  function hasGapAlong(start, end) {
    let reached;
    for (const box of boxes.toSorted((one, other) => one[start] - other[start])) {
      reached ??= box[start];
      if (box[start] - reached > degrees) return true;
      reached = Math.max(reached, box[end]);
    }
    return false;
  }

  return hasGapAlong('west', 'east') || hasGapAlong('south', 'north');
}
