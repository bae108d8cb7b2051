import { readFile, stat } from 'node:fs/promises';
import { lineField, MAX_REGION_FILE_MEGABYTES } from '@hanip/rules';
import { areDifferentPlaces } from './namesakes.js';
import { badFile, readPolygons } from './region-shape.js';

const MAX_PART_LENGTH = 200;
const MAX_PROPERTIES_SHOWN = 200;
const regionName = lineField({ max: MAX_PART_LENGTH });

// Reads a GeoJSON file into one { name, polygon, featureCount } for each distinct name.
// A feature's name is the values of its `nameProperties`, with spaces between them.
export async function readRegionFile(file, nameProperties) {
  const features = featuresOf(await readJson(file));
  const featuresByName = new Map();

  for (const [index, feature] of features.entries()) {
    const label = `Feature ${index + 1}`;
    const properties = feature?.properties ?? {};
    const name = nameProperties.map((key) => readName(properties, key, label)).join(' ');
    const polygons = readPolygons(feature.geometry, `${label} ("${name}")`);
    if (!featuresByName.has(name)) featuresByName.set(name, []);
    featuresByName.get(name).push({ properties, polygons });
  }
  refuseSharedNames(featuresByName);

  return [...featuresByName].map(([name, parts]) => ({
    name,
    polygon: { type: 'MultiPolygon', coordinates: parts.flatMap(({ polygons }) => polygons) },
    featureCount: parts.length,
  }));
}

// Merged with Seoul's open 중구, Busan's would be open too.
function refuseSharedNames(featuresByName) {
  const shared = [...featuresByName].filter(([name, parts]) => areDifferentPlaces(name, parts));
  if (shared.length === 0) return;

  const names = shared.map(([name]) => `"${name}"`).join(', ');
  const message =
    `Different places in the file are named ${names}. Nothing was imported. Give each a name ` +
    'of its own: edit it, or add its city, district or code, as in --name-property sidonm,sggnm.';
  throw badFile('sharedName', message, names);
}

// The properties that could name the regions: those with text or a number in every feature.
export async function readProperties(file) {
  const features = featuresOf(await readJson(file));
  const canName = (value) => ['string', 'number'].includes(typeof value);

  const properties = Object.keys(features[0]?.properties ?? {}).flatMap((key) => {
    const values = features.map((feature) => feature?.properties?.[key]);
    if (!values.every(canName)) return [];
    const example = String(values[0]).slice(0, MAX_PART_LENGTH);
    return { key, example, valueCount: new Set(values).size };
  });
  if (properties.length === 0) {
    throw badFile('noProperties', 'No property has a value in every feature.');
  }
  return { featureCount: features.length, properties: properties.slice(0, MAX_PROPERTIES_SHOWN) };
}

async function readJson(file) {
  try {
    const { size } = await stat(file);
    if (size > MAX_REGION_FILE_MEGABYTES * 1_000_000) {
      throw new Error(`it is over the limit of ${MAX_REGION_FILE_MEGABYTES} MB`);
    }
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file)));
  } catch (error) {
    throw badFile('notGeoJson', `Can't read ${file} as GeoJSON in UTF-8: ${error.message}`);
  }
}

function featuresOf(geoJson) {
  const features = geoJson?.type === 'Feature' ? [geoJson] : geoJson?.features;
  if (Array.isArray(features) && features.length > 0) return features;
  throw badFile(
    'noFeatures',
    'The file has no features. Expected a Feature or a FeatureCollection.',
  );
}

function readName(properties, key, label) {
  // A file saved on macOS may spell a Korean key in separate letters.
  const isKey = ([name]) => name.normalize('NFC') === key.normalize('NFC');
  const [, value] = Object.entries(properties).find(isKey) ?? [];
  if (value === undefined) {
    const existing = Object.keys(properties).join(', ') || 'none';
    throw badFile(
      'unnamed',
      `${label} has no property "${key}". Choose one with --name-property. It has: ${existing}.`,
      label,
    );
  }

  const { data: name } = regionName.safeParse(typeof value === 'number' ? String(value) : value);
  if (!name)
    throw badFile(
      'unnamed',
      `${label} has no usable name: "${key}" is ${JSON.stringify(value)}.`,
      label,
    );
  return name;
}
