import { expect, test } from 'vitest';
import { boxCentre, formatBbox, metresBetween } from '../index.js';

const BOX = { west: 126, south: 37, east: 127, north: 38 };

test.each([
  ['north', { lat: 37.501, lng: 127 }, 111.2],
  ['east', { lat: 37.5, lng: 127.001 }, 88.2],
])('measures a thousandth of a degree %s in Seoul', (_, point, metres) => {
  expect(metresBetween({ lat: 37.5, lng: 127 }, point)).toBeCloseTo(metres, 1);
});

test("finds a box's centre", () => {
  expect(boxCentre(BOX)).toEqual({ lat: 37.5, lng: 126.5 });
});

test('writes a box as west,south,east,north', () => {
  expect(formatBbox(BOX)).toBe('126,37,127,38');
});
