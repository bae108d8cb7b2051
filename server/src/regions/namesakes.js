import { boundsOf } from './region-geometry.js';

// The widest sea within one Korean province is the 1.2 degrees between Pohang and Ulleungdo.
const WIDEST_SEA_DEGREES = 1.5;
// The nearest districts with one name, the 중구 of Seoul and of Incheon, are 0.3 degrees apart.
const BETWEEN_CITIES_DEGREES = 0.1;
// About a kilometre. Seoul's two 신정동 are 0.05 degrees apart.
const BETWEEN_NEIGHBOURHOODS_DEGREES = 0.01;

const CITY_OR_PROVINCE =
  /^(\S+(특별시|광역시|특별자치시|특별자치도)|(경기|강원|(충청|전라|경상)[남북])도)(?= |$)/;
// A neighbourhood, township or village, such as 신사동 or Sinsa-dong. 강남구 신사동 is one place.
const NEIGHBOURHOOD = /(^\S+[동가읍면리]|-(dong|ga|eup|myeon|ri))$/i;
const AREA_CODE_KEY = /(^code|cd)$/i;
const AREA_CODE = /^\d{5,10}$/;

// Whether the features with this name are different places, rather than the neighbourhoods and
// islands of one. Each is { properties, polygons }.
export function areDifferentPlaces(name, features) {
  const eachAlone = features.map((feature) => [feature]);
  const cities = groupsOf(features.filter(cityOrProvinceOf), cityOrProvinceOf);
  // Only their common code shows that islands are one township.
  const neighbourhoods = groupsOf(features, (feature) => codesOf(feature).neighbourhood ?? feature);

  return (
    hasGap(eachAlone, WIDEST_SEA_DEGREES) ||
    hasGap(cities, BETWEEN_CITIES_DEGREES) ||
    (NEIGHBOURHOOD.test(name) && hasGap(neighbourhoods, BETWEEN_NEIGHBOURHOODS_DEGREES))
  );
}

function groupsOf(features, keyOf) {
  const groups = new Map();
  for (const feature of features) {
    const key = keyOf(feature);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(feature);
  }
  return [...groups.values()];
}

// Files give it as a property of its own, as the start of an address, or only in a code.
function cityOrProvinceOf(feature) {
  const name = Object.values(feature.properties)
    .filter((value) => typeof value === 'string')
    .map((text) => text.normalize('NFC').match(CITY_OR_PROVINCE)?.[0])
    .find(Boolean);
  return name ?? codesOf(feature).cityOrProvince;
}

// An area's official code, such as EMD_CD, begins with the codes of the areas that it lies in.
function codesOf({ properties }) {
  const code = Object.entries(properties)
    .filter(([key, value]) => AREA_CODE_KEY.test(key) && typeof value !== 'object')
    .map(([, value]) => String(value))
    .find((value) => AREA_CODE.test(value));
  return { cityOrProvince: code?.slice(0, 2), neighbourhood: code?.slice(0, 8) };
}

// Whether an empty band of longitude or latitude, wider than `degrees`, runs between the groups.
function hasGap(groups, degrees) {
  const boxes = groups.map((features) =>
    boundsOf({ type: 'MultiPolygon', coordinates: features.flatMap(({ polygons }) => polygons) }),
  );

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
