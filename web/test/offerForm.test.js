import { afterEach, expect, test, vi } from 'vitest';
import {
  endAfterMinutes,
  offerFormSchema,
  plannedMinutes,
  UNTIL,
} from '../owner-center/components/today/offerForm';

const menuItemId = '6f1c1c0e-5d55-4a0b-9a53-0c2f6a1b7e11';

function seoul(dayAndTime) {
  return new Date(`2027-01-${dayAndTime}+09:00`);
}

function submitAt(now, changes) {
  vi.setSystemTime(seoul(now));
  return offerFormSchema.safeParse({
    menuItemId,
    duration: '60',
    until: '',
    quantity: '',
    ...changes,
  });
}

afterEach(() => vi.useRealTimers());

test('a length is counted from the moment the form is sent', () => {
  const { data } = submitAt('07T15:12:30', { duration: '120' });

  expect(data).toEqual({ menuItemId, quantity: null, endsAt: seoul('07T17:12:30') });
});

test.each([
  ['later today', '07T15:12:30', '17:00', '07T17:00:00'],
  ['after midnight', '07T23:10:00', '01:30', '08T01:30:00'],
  ['12 hours away', '07T15:00:20', '03:00', '08T03:00:00'],
])('an end time %s is read on the clock in Seoul', (when, now, until, endsAt) => {
  expect(submitAt(now, { duration: UNTIL, until }).data.endsAt).toEqual(seoul(endsAt));
});

test.each([
  ['missing', ''],
  ['just past', '15:11'],
  ['this very minute', '15:12'],
  ['over 12 hours away', '03:13'],
])('refuses an end time that is %s', (when, until) => {
  const { error } = submitAt('07T15:12:30', { duration: UNTIL, until });

  expect(error.issues).toMatchObject([{ path: ['until'], message: 'endOutOfReach' }]);
});

test.each([
  [' ', null],
  ['1', 1],
  [' 10 ', 10],
  ['10개', 10],
  ['１０', 10],
  ['1,000', 1000],
])('reads the quantity "%s" as %s', (quantity, expected) => {
  expect(submitAt('07T15:00:00', { quantity }).data.quantity).toBe(expected);
});

test.each(['0', '-1', '1001', '1.5', '1,5', '1e2', 'ten'])(
  'refuses the quantity %s',
  (quantity) => {
    const { error } = submitAt('07T15:00:00', { quantity });

    expect(error.issues).toMatchObject([{ path: ['quantity'], message: 'invalidQuantity' }]);
  },
);

test('an hour-long offer repeats as an hour, though it reached the server a moment late', () => {
  expect(plannedMinutes({ startedAt: seoul('07T15:00:02'), endsAt: seoul('07T16:00:00') })).toBe(
    60,
  );
});

test('the longest offer repeats just inside the limit', () => {
  vi.setSystemTime(seoul('07T09:00:00'));

  expect(endAfterMinutes(12 * 60)).toEqual(seoul('07T20:59:00'));
});
