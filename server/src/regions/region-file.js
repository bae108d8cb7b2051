import { readFile, stat } from 'node:fs/promises';
import { lineField } from '@hanip/rules';
import { AppError } from '../common/errors.js';
import { readPolygons } from './region-shape.js';

const MAX_FILE_MEGABYTES = 50;
const regionName = lineField({ max: 200 });

// Reads a GeoJSON file into one { name, polygon, featureCount } for each distinct name.
// A feature's name is the values of its `nameProperties`, with spaces between them.
export async function readRegionFile(file, nameProperties) {
  const features = featuresOf(await readJson(file));
  const shapesByName = new Map();

  for (const [index, feature] of features.entries()) {
    const label = `Feature ${index + 1}`;
    const properties = feature?.properties ?? {};
    const name = nameProperties.map((key) => readName(properties, key, label)).join(' ');
    const polygons = readPolygons(feature.geometry, `${label} ("${name}")`);
    if (!shapesByName.has(name)) shapesByName.set(name, []);
    shapesByName.get(name).push(polygons);
  }

  return [...shapesByName].map(([name, shapes]) => ({
    name,
    polygon: { type: 'MultiPolygon', coordinates: shapes.flat() },
    featureCount: shapes.length,
  }));
}

async function readJson(file) {
  try {
    const { size } = await stat(file);
    if (size > MAX_FILE_MEGABYTES * 1_000_000) {
      throw new Error(`it is over the limit of ${MAX_FILE_MEGABYTES} MB`);
    }
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file)));
  } catch (error) {
    throw new AppError('INVALID', `Can't read ${file} as GeoJSON in UTF-8: ${error.message}`);
  }
}

function featuresOf(geoJson) {
  const features = geoJson?.type === 'Feature' ? [geoJson] : geoJson?.features;
  if (Array.isArray(features) && features.length > 0) return features;
  throw new AppError(
    'INVALID',
    'The file has no features. Expected a Feature or a FeatureCollection.',
  );
}

function readName(properties, key, label) {
  const value = properties[key];
  if (value === undefined) {
    const existing = Object.keys(properties).join(', ') || 'none';
    throw new AppError(
      'INVALID',
      `${label} has no property "${key}". Choose one with --name-property. It has: ${existing}.`,
    );
  }

  const { data: name } = regionName.safeParse(typeof value === 'number' ? String(value) : value);
  if (!name)
    throw new AppError(
      'INVALID',
      `${label} has no usable name: "${key}" is ${JSON.stringify(value)}.`,
    );
  return name;
}
