import { expect, test } from 'vitest';
import { formatRating } from '../ratings.js';

test.each([
  [87, 20, '4.4'],
  [23, 20, '1.2'],
  [99, 20, '5.0'],
  [13, 3, '4.3'],
  [4, 1, '4.0'],
])('%i stars from %i reviews show as %s', (stars, count, shown) => {
  expect(formatRating(stars / count)).toBe(shown);
});
