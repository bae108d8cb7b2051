import { beforeEach, describe, expect, test } from 'vitest';
import { eastOf, northOf, unservedSpot } from '../support/places.js';
import { collection, feature, importRegions, squareAround } from './geojson.js';
import { stackForCommands } from './support.js';

const stack = stackForCommands();

const CENTRE = { lat: 33.25, lng: 126.56 };
const SQUARE = squareAround(CENTRE, 1000);
const TOWN = feature('서귀동', SQUARE);

beforeEach(() => stack.database.query('DELETE FROM regions'));

async function regionAt(point) {
  const customer = await stack.signedInCustomer();
  return customer.regionAt(point);
}

describe('imports a region, closed, from', () => {
  const crs = { type: 'name', properties: { name: 'urn:ogc:def:crs:OGC:1.3:CRS84' } };
  const twoParts = {
    type: 'MultiPolygon',
    coordinates: [[squareAround(unservedSpot())], [SQUARE]],
  };
  const withHeights = SQUARE.map((point) => [...point, 12.5]);

  test.each([
    ['a plain file', collection(TOWN)],
    ['a file with a BOM', `\ufeff${collection(TOWN)}`],
    ['a file with CRLF line ends', collection(TOWN).replaceAll('\n', '\r\n')],
    [
      'a file with a crs member',
      JSON.stringify({ type: 'FeatureCollection', crs, features: [TOWN] }),
    ],
    ['a single Feature', JSON.stringify(TOWN)],
    ['a MultiPolygon', collection({ ...TOWN, geometry: twoParts })],
    ['a clockwise ring', collection(feature('서귀동', SQUARE.toReversed()))],
    ['points with a third coordinate', collection(feature('서귀동', withHeights))],
    ['a name in decomposed Hangul', collection(TOWN).normalize('NFD')],
  ])('%s', async (_, content) => {
    await importRegions(stack, content);

    expect(await regionAt(CENTRE)).toEqual({ name: '서귀동', enabled: false });
  });
});

test('--name-property chooses what names a region', async () => {
  const content = collection({ ...TOWN, properties: { adm_nm: '서귀동', sggnm: '서귀포시' } });

  await importRegions(stack, content, '--name-property', 'sggnm');

  expect(await regionAt(CENTRE)).toMatchObject({ name: '서귀포시' });
});

test('--name-property finds a Korean key that was saved in separate letters', async () => {
  const town = { ...TOWN, properties: { ['이름'.normalize('NFD')]: '서귀동' } };

  await importRegions(stack, collection(town), '--name-property', '이름');

  expect(await regionAt(CENTRE)).toMatchObject({ name: '서귀동' });
});

test('--name-property joins several properties', async () => {
  const content = collection({ ...TOWN, properties: { sidonm: '부산광역시', sggnm: '중구' } });

  await importRegions(stack, content, '--name-property', 'sidonm,sggnm');

  expect(await regionAt(CENTRE)).toMatchObject({ name: '부산광역시 중구' });
});

test('a hole is not part of its region', async () => {
  await importRegions(stack, collection(feature('Ring road', SQUARE, squareAround(CENTRE, 100))));

  expect(await regionAt(CENTRE)).toMatchObject({ name: null });
  expect(await regionAt(northOf(CENTRE, 500))).toMatchObject({ name: 'Ring road' });
});

describe('two islands of one name', () => {
  const west = unservedSpot();
  const east = eastOf(west, 80_000);
  const islands = [east, west].map((island) => feature('Islands', squareAround(island)));

  test('are one region', async () => {
    await importRegions(stack, collection(TOWN, ...islands));

    expect(await regionAt(east)).toMatchObject({ name: 'Islands' });
    expect(await regionAt(west)).toMatchObject({ name: 'Islands' });
  });

  test('are reported as merged', async () => {
    const { stdout } = await importRegions(stack, collection(TOWN, ...islands));

    expect(stdout.match(/^Merged.*/gm)).toEqual(['Merged 2 features into Islands']);
  });
});

describe('features of one name that lie apart', () => {
  const area = (sidonm, sggnm, lat, lng) => ({
    ...feature('', squareAround({ lat, lng })),
    properties: { sidonm, sggnm },
  });
  const seoul = area('서울특별시', '중구', 37.56, 126.99);
  const incheon = area('인천광역시', '중구', 37.47, 126.62);
  const importBy = (keys, areas) =>
    importRegions(stack, collection(...areas), '--name-property', keys);

  test.each([
    ['in two cities', [seoul, incheon]],
    ['further than any island', [seoul, area(null, '중구', 35.1, 129.03)]],
  ])('%s are refused, with the name and the remedy', async (_, areas) => {
    const { exitCode, stderr } = await importBy('sggnm', areas);

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/"중구".*--name-property sidonm,sggnm/);
  });

  test("as a province's islands are one region", async () => {
    const pohang = area('경상북도', '포항시', 36.07, 129.56);
    const ulleung = area('경상북도', '울릉군', 37.5, 130.85);

    await importBy('sidonm', [seoul, pohang, ulleung]);

    expect(await regionAt({ lat: 37.5, lng: 130.85 })).toMatchObject({ name: '경상북도' });
  });
});

describe('nearby features of one name', () => {
  const EUNPYEONG = { lat: 37.6, lng: 126.91 };
  const GANGNAM = { lat: 37.52, lng: 127.02 };
  const INCHEON = { lat: 37.47, lng: 126.62 };
  const area = (centre, name, code) => ({
    ...feature(name, squareAround(centre)),
    properties: { name, code },
  });

  test.each([
    [
      'neighbourhoods',
      [area(EUNPYEONG, '신사동', '11380109'), area(GANGNAM, '신사동', '11680107')],
    ],
    ['neighbourhoods without codes', [area(EUNPYEONG, '신사동'), area(GANGNAM, '신사동')]],
    ['neighbourhoods in English', [area(EUNPYEONG, 'Sinsa-dong'), area(GANGNAM, 'Sinsa-dong')]],
    ["cities' districts", [area(GANGNAM, '중구', '11140'), area(INCHEON, '중구', '28110')]],
  ])('are refused as two %s', async (_, areas) => {
    const result = await importRegions(stack, collection(...areas));

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Different places'),
    });
  });

  test.each([
    ["a district's townships", '옹진군', '28720350', '28720370'],
    ["a township's villages", '덕적면', '2872035021', '2872035026'],
  ])('are one region as %s on two islands', async (_, name, oneCode, otherCode) => {
    const island = { lat: 37.23, lng: 126.12 };
    const areas = [area(island, name, oneCode), area(eastOf(island, 15_000), name, otherCode)];

    const { stdout } = await importRegions(stack, collection(...areas));

    expect(stdout).toContain(`Merged 2 features into ${name}`);
  });
});

describe('refuses, names the cause and imports nothing, given', () => {
  const inMetres = SQUARE.map(([lng, lat]) => [lng * 7500, lat * 58_000]);
  const latitudeFirst = SQUARE.map((point) => point.toReversed());
  const point = { type: 'Point', coordinates: SQUARE[0] };
  const withoutName = { ...TOWN, properties: { adm_nm: '서귀동', sggnm: '서귀포시' } };

  test.each([
    ['projected metres', collection(TOWN, feature('Next', inMetres)), 'projected metres'],
    ['latitude first', collection(TOWN, feature('Next', latitudeFirst)), 'latitude first'],
    ['no name property', collection(TOWN, withoutName), 'adm_nm, sggnm'],
    ['a blank name', collection(TOWN, feature(' ', SQUARE)), 'no usable name'],
    ['a point', collection(TOWN, { ...TOWN, geometry: point }), 'Found: Point'],
    ['no features', collection(), 'no features'],
    ['a file cut short', collection(TOWN).slice(0, -20), 'as GeoJSON'],
    ['a file in UTF-16', Buffer.from(`\ufeff${collection(TOWN)}`, 'utf16le'), 'in UTF-8'],
  ])('%s', async (_, content, cause) => {
    const result = await importRegions(stack, content);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(cause) });
    expect(await regionAt(CENTRE)).toMatchObject({ name: null });
  });
});

test.each([
  [50_000_000, { exitCode: 0 }],
  [50_000_001, { exitCode: 1, stderr: expect.stringContaining('50 MB') }],
])('a file of %i bytes is held to the limit of 50 MB', async (bytes, result) => {
  const content = collection(feature('Padded', SQUARE)).padEnd(bytes);

  expect(await importRegions(stack, content)).toMatchObject(result);
});
