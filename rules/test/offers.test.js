import { expect, test } from 'vitest';
import { findEndProblem, isOfferActive } from '../index.js';

function at(time) {
  return new Date(`2027-03-01T${time}Z`);
}

test.each([
  ['12:59:59.999', true],
  ['13:00:00.000', false],
])('an offer that ends at 13:00 is active at %s: %s', (time, isActive) => {
  expect(isOfferActive({ status: 'active', endsAt: at('13:00') }, at(time))).toBe(isActive);
});

test.each([
  ['12:00:00.000', 'endInPast'],
  ['12:00:00.001', null],
  ['21:00:00.000', null],
  ['21:00:00.001', 'offerTooLong'],
])('at noon, the problem with an offer from 09:00 to %s is %s', (end, problem) => {
  expect(findEndProblem({ startedAt: at('09:00'), endsAt: at(end) }, at('12:00'))).toBe(problem);
});
