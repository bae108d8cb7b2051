import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { collection, feature, squareAround } from '../operator/geojson.js';
import { bodyOf } from '../support/client.js';
import { boxAround, northOf, unservedSpot } from '../support/places.js';
import { stackForThisFile } from '../support/vitest.js';

const uploadFolder = await mkdtemp(path.join(tmpdir(), 'hanip-uploads-'));
afterAll(() => rm(uploadFolder, { recursive: true }));
const { approvedShop, offeringShop, region, signedInOperator } = stackForThisFile({
  TMPDIR: uploadFolder,
});

let operator;
beforeAll(async () => {
  operator = await signedInOperator();
});

function sendFile(step, content, nameProperties = ['name']) {
  return operator
    .post(`/operator/regions/${step}`)
    .field('nameProperties[]', nameProperties)
    .attach('file', Buffer.from(content), 'regions.geojson');
}

function area(properties, ring = squareAround(unservedSpot())) {
  return { ...feature('', ring), properties };
}

async function regionsNamed(q) {
  const { items } = await bodyOf(operator.get('/operator/regions', { q }));
  return items;
}

test("a file's properties come with an example and their number of values", async () => {
  const file = collection(
    area({ district: '마포구', dong: '서교동', note: null }),
    area({ district: '마포구', dong: '연남동', note: null }),
  );

  expect(await bodyOf(sendFile('properties', file))).toEqual({
    featureCount: 2,
    properties: [
      { key: 'district', example: '마포구', valueCount: 1 },
      { key: 'dong', example: '서교동', valueCount: 2 },
    ],
  });
});

describe('a preview of a new region in two parts', () => {
  const name = randomUUID();
  let plan;

  beforeAll(async () => {
    const centre = unservedSpot();
    const parts = [centre, northOf(centre, 2000)].map((spot) => area({ name }, squareAround(spot)));
    plan = await bodyOf(sendFile('preview', collection(...parts)));
  });

  test('says what would change', () => {
    expect(plan).toMatchObject({ added: [name], merged: [{ name, featureCount: 2 }] });
  });

  test('adds no region', async () => {
    expect(await regionsNamed(name)).toEqual([]);
  });
});

describe('a preview of a smaller shape', () => {
  const name = randomUUID();
  let leftOut, plan;

  beforeAll(async () => {
    const centre = unservedSpot();
    await region({ name, ...boxAround(centre, 500) });
    await offeringShop(centre);
    leftOut = await offeringShop(northOf(centre, 200));
    const smaller = collection(area({ name }, squareAround(centre, 100)));
    plan = await bodyOf(sendFile('preview', smaller));
  });

  test('counts the offers that it would end', () => {
    expect(plan).toMatchObject({ reshaped: [name], endedOfferCount: 1 });
  });

  test('ends no offer', async () => {
    expect(await leftOut.read()).toMatchObject({ regionOpen: true, session: leftOut.offer });
  });
});

describe('an import', () => {
  const city = randomUUID();
  let added;

  beforeAll(async () => {
    await sendFile('import', collection(area({ city, gu: '중구' })), ['city', 'gu']).expect(200);
    [added] = await regionsNamed(city);
  });

  test('adds a closed region', () => {
    expect(added).toMatchObject({ name: `${city} 중구`, enabled: false });
  });

  test("is recorded in its operator's name", async () => {
    const { items } = await bodyOf(operator.get('/operator/activity', { subjectId: added.id }));

    expect(items).toMatchObject([{ action: 'region.added', actorName: operator.email }]);
  });
});

describe('a faulty file', () => {
  let reply;

  beforeAll(async () => {
    const inMetres = squareAround(unservedSpot()).map(([lng, lat]) => [lng * 7500, lat * 58_000]);
    reply = await sendFile('preview', collection(area({ name: 'Town' }, inMetres)));
  });

  test('is refused with its cause and place', () => {
    const details = { fields: { file: 'projected' }, feature: 'Feature 1 ("Town")' };

    expect(reply).toBeRefused(400, 'INVALID', details);
  });

  test('is not kept', async () => {
    expect(await readdir(uploadFolder)).toEqual([]);
  });
});

test.each([
  [50_000_000, 200],
  [50_000_001, 413],
])('an upload of %i bytes is answered with %i', async (bytes, status) => {
  const reply = await sendFile('properties', collection(area({ name: 'Padded' })).padEnd(bytes));

  expect(reply.status).toBe(status);
});

test('the list gives every region once, a page at a time', async () => {
  const names = Array.from({ length: 25 }, (_, index) => `Paged ${index + 10}`);
  for (const name of names) await region({ name, enabled: false, ...boxAround(unservedSpot()) });

  const pages = await operator.pagesOf('/operator/regions?q=paged&state=closed');

  expect(pages.map((page) => page.length)).toEqual([20, 5]);
  expect(pages.flat().map(({ name }) => name)).toEqual(names);
});

test("a shop that another open region serves doesn't count as affected", async () => {
  const centre = unservedSpot();
  const district = await region({ name: randomUUID(), ...boxAround(centre, 1000) });
  await region({ name: randomUUID(), ...boxAround(centre, 100) });
  await approvedShop(centre);
  await approvedShop(northOf(centre, 400));

  const detail = await bodyOf(operator.get(`/operator/regions/${district.id}`));

  expect(detail).toMatchObject({ shopCount: 2, affectedShopCount: 1 });
});

test('closing a region ends its offers', async () => {
  const centre = unservedSpot();
  const { id } = await region({ name: randomUUID(), ...boxAround(centre) });
  const shop = await offeringShop(centre);

  await operator.post(`/operator/regions/${id}/close`, { reason: 'Floods' }).expect(204);

  expect(await shop.read()).toMatchObject({ regionOpen: false, session: null });
});

test('opening a region leaves alone one whose name differs only in case', async () => {
  const closed = { enabled: false, ...boxAround(unservedSpot()) };
  const { id } = await region({ name: 'Twin', ...closed });
  await region({ name: 'TWIN', ...closed });

  await operator.post(`/operator/regions/${id}/open`, {}).expect(204);

  expect((await regionsNamed('twin')).filter(({ enabled }) => enabled)).toMatchObject([{ id }]);
});
