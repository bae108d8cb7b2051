import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { boxAround, ringOf } from '../support/places.js';

export function squareAround(centre, metres) {
  return ringOf(boxAround(centre, metres));
}

// The first ring is the outline, and any other is a hole.
export function feature(name, ...rings) {
  return {
    type: 'Feature',
    properties: { name },
    geometry: { type: 'Polygon', coordinates: rings },
  };
}

export function collection(...features) {
  return JSON.stringify({ type: 'FeatureCollection', features }, null, 2);
}

export async function importRegions({ operator, scratchFolder }, content, ...options) {
  const file = path.join(scratchFolder, `${randomUUID()}.geojson`);
  await writeFile(file, content);
  return operator('regions', 'import', file, ...options);
}
