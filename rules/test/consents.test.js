import { expect, test } from 'vitest';
import { isNightInSeoul } from '../index.js';

test.each([
  ['20:59:59', false],
  ['21:00:00', true],
  ['00:00:00', true],
  ['07:59:59', true],
  ['08:00:00', false],
])('at %s in Seoul, night is %s', (time, isNight) => {
  expect(isNightInSeoul(new Date(`2027-01-08T${time}+09:00`))).toBe(isNight);
});
