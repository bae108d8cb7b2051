import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeEach, expect, test } from 'vitest';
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
beforeEach(async () => {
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

test('a preview says what would change, and changes nothing', async () => {
  const [name, centre] = [randomUUID(), unservedSpot()];
  const parts = [centre, northOf(centre, 2000)].map((spot) => area({ name }, squareAround(spot)));

  const plan = await bodyOf(sendFile('preview', collection(...parts)));

  expect(plan).toMatchObject({ added: [name], merged: [{ name, featureCount: 2 }] });
  expect(await regionsNamed(name)).toEqual([]);
});

test('a preview counts the offers that a smaller shape would end, and ends none', async () => {
  const centre = unservedSpot();
  const { name } = await region({ name: randomUUID(), ...boxAround(centre, 500) });
  await offeringShop(centre);
  const leftOut = await offeringShop(northOf(centre, 200));

  const smaller = collection(area({ name }, squareAround(centre, 100)));
  const plan = await bodyOf(sendFile('preview', smaller));

  expect(plan).toMatchObject({ reshaped: [name], endedOfferCount: 1 });
  expect(await leftOut.read()).toMatchObject({ regionOpen: true, session: leftOut.offer });
});

test("an import adds a closed region, in its operator's name", async () => {
  const city = randomUUID();

  await sendFile('import', collection(area({ city, gu: '중구' })), ['city', 'gu']).expect(200);

  const [added] = await regionsNamed(city);
  const { items } = await bodyOf(operator.get('/operator/activity', { subjectId: added.id }));
  expect(added).toMatchObject({ name: `${city} 중구`, enabled: false });
  expect(items).toMatchObject([{ action: 'region.added', actorName: operator.email }]);
});

test('a faulty file is refused with its cause and place, and is not kept', async () => {
  const inMetres = squareAround(unservedSpot()).map(([lng, lat]) => [lng * 7500, lat * 58_000]);

  const reply = await sendFile('preview', collection(area({ name: 'Town' }, inMetres)));

  const details = { fields: { file: 'projected' }, feature: 'Feature 1 ("Town")' };
  expect(reply).toBeRefused(400, 'INVALID', details);
  expect(await readdir(uploadFolder)).toEqual([]);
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
