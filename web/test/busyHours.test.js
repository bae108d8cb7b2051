import { expect, test } from 'vitest';
import busyHours from '../owner-center/components/results/busyHours';

test.each([
  { visited: [9, 20], from: 9, to: 20 },
  { visited: [15], from: 12, to: 18 },
  { visited: [0], from: 0, to: 6 },
  { visited: [23], from: 17, to: 23 },
  { visited: [0, 23], from: 0, to: 23 },
])('visits at the hours $visited are charted from $from to $to', ({ visited, from, to }) => {
  const day = Array.from({ length: 24 }, (_, hour) => ({
    hour,
    visits: visited.includes(hour) ? 1 : 0,
  }));

  const hours = busyHours(day).map(({ hour }) => hour);

  expect([hours.at(0), hours.at(-1)]).toEqual([from, to]);
});
