import { expect, test } from 'vitest';
import { mapQuerySchema } from '../../index.js';

test('reads a box as west, south, east and north', () => {
  const { bbox } = mapQuerySchema.parse({ bbox: '126.9, 37.5, 127, 37.6' });

  expect(bbox).toEqual({ west: 126.9, south: 37.5, east: 127, north: 37.6 });
});

test('asks for 200 shops of any category by default', () => {
  const query = mapQuerySchema.parse({ bbox: '126.9,37.5,127,37.6' });

  expect(query).toMatchObject({ limit: 200, category: null });
});

test.each([
  ['three numbers', '126.9,37.5,127'],
  ['a blank', ',37.5,127,37.6'],
  ['a word', 'west,37.5,127,37.6'],
  ['infinity', '126.9,37.5,Infinity,37.6'],
  ['latitude first', '37.5,126.9,37.6,127'],
  ['east before west', '127,37.5,126.9,37.6'],
  ['north before south', '126.9,37.6,127,37.5'],
])('refuses a box with %s', (_, bbox) => {
  expect(mapQuerySchema.safeParse({ bbox }).success).toBe(false);
});
