import { describe, expect, test } from 'vitest';
import { comingRun, MINUTE_MS, nextRun, slotLength, slotsOverlap } from '../index.js';

const SUNDAY = 0;
const MONDAY = 1;
const TUESDAY = 2;
const SATURDAY = 6;

function slot(weekday, start, end) {
  return { weekday, start, end };
}

function inSeoul(time) {
  return new Date(`${time}+09:00`);
}

test.each([
  ['14:00', '16:30', 150],
  ['23:00', '01:00', 120],
  ['23:59', '00:00', 1],
])('a slot from %s to %s lasts %i minutes', (start, end, minutes) => {
  expect(slotLength({ start, end })).toBe(minutes * MINUTE_MS);
});

test.each([
  ['share a minute', slot(MONDAY, '14:00', '16:01'), slot(MONDAY, '16:00', '17:00')],
  ['are the same', slot(MONDAY, '14:00', '16:00'), slot(MONDAY, '14:00', '16:00')],
  ['lie one inside the other', slot(MONDAY, '15:00', '15:30'), slot(MONDAY, '14:00', '16:00')],
  ['meet after midnight', slot(MONDAY, '23:00', '01:00'), slot(TUESDAY, '00:30', '02:00')],
  ["meet past the week's end", slot(SATURDAY, '23:00', '01:00'), slot(SUNDAY, '00:30', '02:00')],
])('slots that %s overlap', (_, first, second) => {
  expect(slotsOverlap([first, second])).toBe(true);
});

test.each([
  ['back to back', slot(MONDAY, '14:00', '16:00'), slot(MONDAY, '16:00', '17:00')],
  ['on different days', slot(MONDAY, '14:00', '16:00'), slot(TUESDAY, '14:00', '16:00')],
  ['at both ends of one day', slot(MONDAY, '23:00', '01:00'), slot(MONDAY, '00:30', '02:00')],
])("slots %s don't overlap", (_, first, second) => {
  expect(slotsOverlap([first, second])).toBe(false);
});

// 1 March 2027 is a Monday.
describe('the coming run', () => {
  test.each([
    ['2027-02-28T20:00:00.000', '2027-03-01'],
    ['2027-03-01T08:00:00.000', '2027-03-01'],
    ['2027-03-01T09:59:59.999', '2027-03-01'],
    ['2027-03-01T10:00:00.000', '2027-03-08'],
  ])('of Monday 08:00 to 10:00, at %s in Seoul, is on %s', (now, day) => {
    expect(comingRun(slot(MONDAY, '08:00', '10:00'), inSeoul(now))).toEqual({
      startsAt: inSeoul(`${day}T08:00`),
      endsAt: inSeoul(`${day}T10:00`),
    });
  });

  test("of Saturday night's slot is still under way early on Sunday", () => {
    expect(comingRun(slot(SATURDAY, '23:00', '01:00'), inSeoul('2027-03-07T00:30'))).toEqual({
      startsAt: inSeoul('2027-03-06T23:00'),
      endsAt: inSeoul('2027-03-07T01:00'),
    });
  });
});

describe('at 09:00 on a Monday, the next run of Monday and Tuesday mornings', () => {
  const slots = [slot(TUESDAY, '08:00', '10:00'), slot(MONDAY, '08:00', '10:00')];
  const today = (time) => inSeoul(`2027-03-01T${time}`);
  const tomorrow = inSeoul('2027-03-02T08:00');
  const liveUntil = (time) => ({ status: 'active', endsAt: today(time) });
  const endedAt = (time) => ({ status: 'ended', skipRunsUntil: today(time) });

  test.each([
    ['is due at once if it has had no offer', [], today('09:00')],
    ['is due at once if an offer was ended before it began', [endedAt('07:59')], today('09:00')],
    ["is Tuesday's if an offer was ended since", [endedAt('08:00')], tomorrow],
    ['starts on the minute after a live offer', [liveUntil('09:30:20')], today('09:31')],
    ["is Tuesday's if a live offer leaves no minute", [liveUntil('09:59:20')], tomorrow],
  ])('%s', (_, offers, startsAt) => {
    expect(nextRun({ slots, offers }, today('09:00'))).toMatchObject({ startsAt });
  });
});

test('a shop with no slots has no next run', () => {
  expect(nextRun({ slots: [], offers: [] })).toBeNull();
});
