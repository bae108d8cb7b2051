import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runOperator } from '../runner/operator.mjs';

const REACH_DEGREES = 0.025;

export async function openRegionAround({ settings }, name, centre) {
  const feature = { type: 'Feature', properties: { name }, geometry: boxAround(centre) };
  const folder = await mkdtemp(path.join(tmpdir(), 'hanip-'));
  const file = path.join(folder, 'region.geojson');
  try {
    await writeFile(file, JSON.stringify(feature));
    await runOperator(settings, ['regions', 'import', file]);
  } finally {
    await rm(folder, { recursive: true });
  }
  await runOperator(settings, ['regions', 'open', name]);
}

function boxAround({ lat, lng }) {
  const west = Math.max(lng - REACH_DEGREES, -180);
  const east = Math.min(lng + REACH_DEGREES, 180);
  const south = Math.max(lat - REACH_DEGREES, -90);
  const north = Math.min(lat + REACH_DEGREES, 90);
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}
