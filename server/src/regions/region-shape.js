import * as z from 'zod';
import { AppError } from '../common/errors.js';

// A third coordinate, the height, is dropped.
const position = z.tuple([z.number(), z.number()], z.unknown()).transform(([x, y]) => [x, y]);
const ring = z.array(position).min(3).transform(closeRing);
const polygon = z.array(ring).min(1);

const COORDINATES = new Map([
  ['Polygon', polygon.transform((rings) => [rings])],
  ['MultiPolygon', z.array(polygon).min(1)],
]);

// The command line prints the message. The console words the problem, in its own language.
export function badFile(problem, message, feature) {
  return new AppError('INVALID', message, { fields: { file: problem }, feature });
}

// Gives a feature's geometry as the coordinates of a MultiPolygon. Rings may wind either way.
export function readPolygons(geometry, label) {
  const schema = COORDINATES.get(geometry?.type);
  if (!schema) {
    const found = geometry?.type ?? 'no geometry';
    throw badFile(
      'notPolygon',
      `${label} must be a Polygon or a MultiPolygon. Found: ${found}.`,
      label,
    );
  }

  const { data: polygons } = schema.safeParse(geometry.coordinates);
  if (!polygons) {
    throw badFile(
      'notPolygon',
      `${label} must have rings of three or more [longitude, latitude] points.`,
      label,
    );
  }

  for (const point of polygons.flat(2)) checkDegrees(point, label);
  return polygons;
}

function closeRing(points) {
  const [firstX, firstY] = points[0];
  const [lastX, lastY] = points.at(-1);
  return firstX === lastX && firstY === lastY ? points : [...points, points[0]];
}

function isLongitudeLatitude(x, y) {
  return Math.abs(x) <= 180 && Math.abs(y) <= 90;
}

function checkDegrees([x, y], label) {
  if (isLongitudeLatitude(x, y)) return;

  const [problem, cause] = isLongitudeLatitude(y, x)
    ? ['latitudeFirst', 'has latitude first. GeoJSON puts longitude first: swap the axes']
    : ['projected', 'is in projected metres, not degrees. Export the file as WGS 84 (EPSG:4326)'];
  throw badFile(problem, `${label}: the point [${x}, ${y}] ${cause}.`, label);
}
