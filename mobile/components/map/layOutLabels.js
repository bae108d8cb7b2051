// Sizes and positions here are in points on the screen.
export const LABEL_HEIGHT = 38;
const DISC_RADIUS = LABEL_HEIGHT / 2;
const STACK_STEP = LABEL_HEIGHT + 1;

const SAME_BUILDING_METRES = 12;
// A stack grows no further from its building than this, so a tall one needs zooming in.
const STACK_REACH_METRES = 150;
const METRES_PER_DEGREE = 111_320;

// Gives a Map from a shop's id to its label's place, { side, offsetY, lat }. A label in a stack
// stands `offsetY` below its shop, at latitude `lat`. A shop that is left out has no room,
// and is drawn as a dot. No label overlaps another, or covers a shop beyond its own disc.
// `shops` are { id, lat, lng, width }, nearest first. Places in `previous` are kept if they fit.
export default function layOutLabels(shops, { viewport, mapWidth, previous = new Map() }) {
  const { pointOf, metresPerPoint } = projectionOf(viewport, mapWidth);
  const pins = shops.map((shop) => ({ ...shop, ...pointOf(shop) }));
  const waiting = new Map(pins.map((pin) => [pin.id, pin]));
  const labels = [];

  function fits(pin, box) {
    if (labels.some((label) => overlap(label.box, box))) return false;
    return !pins.some((other) => contains(box, other) && distance(pin, other) > DISC_RADIUS);
  }

  function takeFirstFree(pin, places) {
    const place = places.find((candidate) => fits(pin, boxAt(pin, candidate)));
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

  for (const [id, place] of previous) {
    const pin = waiting.get(id);
    const isAnchored = pin && (place.offsetY === 0 || labelsInBuilding(pin).length > 0);
    if (isAnchored) takeFirstFree(pin, [place]);
  }

  for (const pin of waiting.values()) {
    const sides =
      pin.x - DISC_RADIUS + pin.width > mapWidth ? ['left', 'right'] : ['right', 'left'];
    const places = sides.map((side) => ({ side, offsetY: 0 }));
    takeFirstFree(pin, places);
  }

  for (const pin of waiting.values()) {
    const places = labelsInBuilding(pin)
      .flatMap((label) => placesBelowAndAbove(label, pin))
      .filter(({ offsetY }) => Math.abs(offsetY) * metresPerPoint <= STACK_REACH_METRES);
    takeFirstFree(pin, places);
  }

  return new Map(labels.map(({ pin, place }) => [pin.id, place]));
}

// Mercator, as both platforms draw it. x starts at the map's left edge, and y grows southward.
function projectionOf({ latitude, longitude, longitudeDelta }, mapWidth) {
  const radians = (degrees) => (degrees * Math.PI) / 180;
  const pointsPerRadian = mapWidth / radians(longitudeDelta);
  return {
    metresPerPoint: (longitudeDelta * METRES_PER_DEGREE * Math.cos(radians(latitude))) / mapWidth,
    pointOf: ({ lat, lng }) => ({
      x: mapWidth / 2 + radians(lng - longitude) * pointsPerRadian,
      y: -Math.asinh(Math.tan(radians(lat))) * pointsPerRadian,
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
