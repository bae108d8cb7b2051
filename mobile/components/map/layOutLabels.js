// Sizes and positions here are in points on the screen.
export const LABEL_HEIGHT = 38;
const DISC_RADIUS = LABEL_HEIGHT / 2;
const STACK_STEP = LABEL_HEIGHT + 1;
// About what the Scan and locate buttons cover of the map's bottom right corner.
const BUTTONS = { width: 170, height: 52 };

const SAME_BUILDING_METRES = 12;
// A stack grows no further from its building than this, so a tall one needs zooming in.
const STACK_REACH_METRES = 150;
const METRES_PER_DEGREE = 111_320;

// Gives a Map from a shop's id to its pin's place. A label's is { side, offsetY, lat }: in a stack
// it stands `offsetY` below its shop, at latitude `lat`. No label overlaps another, covers a shop
// beyond its own disc, or runs off the side of the map. A shop with no room for one is a dot, and
// has a place, { lat, lng }, only if it was moved out from under such a disc.
// `shops` are { id, lat, lng, width }, nearest first. Places in `previous` are kept if they fit.
export default function layOutLabels(shops, { viewport, mapWidth, previous = new Map() }) {
  const { pointOf, positionOf, metresPerPoint, mapBottom } = projectionOf(viewport, mapWidth);
  const pins = shops.map((shop) => ({ ...shop, ...pointOf(shop) }));
  const waiting = new Map(pins.map((pin) => [pin.id, pin]));
  const labels = [];

  function fits(pin, place) {
    const box = boxAt(pin, place);
    const isInView = pin.x >= 0 && pin.x <= mapWidth;
    const runsOff = place.side === 'right' ? box.right > mapWidth : box.left < 0;
    if (isInView && runsOff) return false;
    if (labels.some((label) => overlap(label.box, box))) return false;
    return !pins.some((other) => contains(box, other) && distance(pin, other) > DISC_RADIUS);
  }

  function takeFirstFree(pin, places) {
    const place = places.find((candidate) => fits(pin, candidate));
    if (!place) return;
    const lat = pin.lat - (place.offsetY * metresPerPoint) / METRES_PER_DEGREE;
    labels.push({ pin, place: { ...place, lat }, box: boxAt(pin, place) });
    waiting.delete(pin.id);
  }

  function labelsInBuilding(pin) {
    return labels.filter(
      (label) => distance(pin, label.pin) * metresPerPoint <= SAME_BUILDING_METRES,
    );
  }

  // First, labels stay where they were. One in a stack stays only with another of its building.
  for (const [id, place] of previous) {
    const pin = waiting.get(id);
    const isAnchored = pin && (place.offsetY === 0 || labelsInBuilding(pin).length > 0);
    if (place.side && isAnchored) takeFirstFree(pin, [place]);
  }

  // Then each shop tries both sides: the right first, unless the buttons would hide it.
  for (const pin of waiting.values()) {
    const { right, bottom } = boxAt(pin, { side: 'right', offsetY: 0 });
    const isUnderButtons = bottom > mapBottom - BUTTONS.height && right > mapWidth - BUTTONS.width;
    const sides = isUnderButtons ? ['left', 'right'] : ['right', 'left'];
    const places = sides.map((side) => ({ side, offsetY: 0 }));
    takeFirstFree(pin, places);
  }

  // Shops that share a building stack on the labels that it has.
  for (const pin of waiting.values()) {
    const places = labelsInBuilding(pin)
      .flatMap((label) => placesBelowAndAbove(label, pin))
      .filter(({ offsetY }) => Math.abs(offsetY) * metresPerPoint <= STACK_REACH_METRES);
    takeFirstFree(pin, places);
  }

  // The rest are dots. One that a disc would hide moves to its rim, while there is room there.
  const movedDots = [];
  const isFree = (spot) =>
    !labels.some(({ box }) => contains(box, spot)) &&
    !movedDots.some((dot) => distance(dot.spot, spot) < DISC_RADIUS);
  for (const pin of waiting.values()) {
    const cover = labels.find(({ box }) => contains(box, pin));
    const spot = cover && spotsAroundDisc(cover).find(isFree);
    if (spot) movedDots.push({ pin, spot, place: positionOf(spot) });
  }

  return new Map([...labels, ...movedDots].map(({ pin, place }) => [pin.id, place]));
}

// Mercator, as both platforms draw it. x starts at the map's left edge, and y grows southward.
function projectionOf({ latitude, longitude, latitudeDelta, longitudeDelta }, mapWidth) {
  const radians = (degrees) => (degrees * Math.PI) / 180;
  const pointsPerRadian = mapWidth / radians(longitudeDelta);
  const yOf = (lat) => -Math.asinh(Math.tan(radians(lat))) * pointsPerRadian;
  return {
    mapBottom: yOf(latitude - latitudeDelta / 2),
    metresPerPoint: (longitudeDelta * METRES_PER_DEGREE * Math.cos(radians(latitude))) / mapWidth,
    pointOf: ({ lat, lng }) => ({
      x: mapWidth / 2 + radians(lng - longitude) * pointsPerRadian,
      y: yOf(lat),
    }),
    positionOf: ({ x, y }) => ({
      lat: Math.atan(Math.sinh(-y / pointsPerRadian)) / radians(1),
      lng: longitude + (x - mapWidth / 2) / pointsPerRadian / radians(1),
    }),
  };
}

function placesBelowAndAbove(label, pin) {
  const level = Math.round(label.pin.y + label.place.offsetY - pin.y);
  const sides = label.place.side === 'right' ? ['right', 'left'] : ['left', 'right'];
  return sides.flatMap((side) => [
    { side, offsetY: level + STACK_STEP },
    { side, offsetY: level - STACK_STEP },
  ]);
}

function spotsAroundDisc({ pin, place }) {
  const reach = DISC_RADIUS + 2;
  const outerX = pin.x + (place.side === 'right' ? -reach : reach);
  const y = pin.y + place.offsetY;
  return [
    { x: outerX, y },
    { x: pin.x, y: y - reach },
    { x: pin.x, y: y + reach },
    { x: outerX, y: y - reach },
    { x: outerX, y: y + reach },
  ];
}

// A label is a pill with a disc at one end. The disc sits on the shop, and the words run to `side`.
function boxAt({ x, y, width }, { side, offsetY }) {
  const left = side === 'right' ? x - DISC_RADIUS : x + DISC_RADIUS - width;
  const top = y + offsetY - DISC_RADIUS;
  return { left, top, right: left + width, bottom: top + LABEL_HEIGHT };
}

function overlap(one, other) {
  return (
    one.left < other.right &&
    other.left < one.right &&
    one.top < other.bottom &&
    other.top < one.bottom
  );
}

function contains({ left, top, right, bottom }, { x, y }) {
  return x > left && x < right && y > top && y < bottom;
}

function distance(one, other) {
  return Math.hypot(one.x - other.x, one.y - other.y);
}
