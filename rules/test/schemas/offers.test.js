import { expect, test } from 'vitest';
import { offerChangesSchema, scheduleSchema, slotSchema } from '../../index.js';
import { problemsWith } from './problems.js';

const SLOT = {
  weekday: 1,
  start: '14:00',
  end: '16:00',
  menuItemId: '0b6f3c1e-52a4-4d7b-9c08-7e1f2a3b4c5d',
};

test("an offer's end may carry an offset", () => {
  const { endsAt } = offerChangesSchema.parse({ endsAt: '2027-03-01T16:00:00+09:00' });

  expect(endsAt).toEqual(new Date('2027-03-01T07:00:00Z'));
});

test.each(['2027-03-01T16:00:00', '2027-02-30T16:00:00Z', '16:00', 1_800_000_000])(
  "an offer's end can't be %j",
  (endsAt) => {
    expect(problemsWith(offerChangesSchema, { endsAt })).toEqual({ endsAt: 'invalidTime' });
  },
);

test.each([
  ['14:01', {}],
  ['02:00', {}],
  ['02:01', { end: 'offerTooLong' }],
  ['14:00', { end: 'emptySlot' }],
  ['24:00', { end: 'invalidTime' }],
  ['4pm', { end: 'invalidTime' }],
])('a slot from 14:00 to %s has the problems %j', (end, problems) => {
  expect(problemsWith(slotSchema, { ...SLOT, end })).toEqual(problems);
});

test('a schedule refuses slots that overlap', () => {
  const slots = [SLOT, { ...SLOT, start: '15:00', end: '17:00' }];

  expect(problemsWith(scheduleSchema, { slots })).toEqual({ slots: 'slotsOverlap' });
});
