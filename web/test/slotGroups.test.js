import { expect, test } from 'vitest';
import {
  isUnderWay,
  slotGroupSchema,
  slotsWithEdit,
  slotsWithout,
  toSlotGroups,
  toSlots,
} from '../owner-center/components/quiet-hours/slotGroups';

const coffee = '6f1c1c0e-5d55-4a0b-9a53-0c2f6a1b7e11';
const cookie = '0b8e9f52-7c1d-4c7e-8a34-5d9e2f6b1a22';

function slot(weekday, changes) {
  return { weekday, start: '15:00', end: '17:00', menuItemId: coffee, quantity: null, ...changes };
}

function submit(changes) {
  const form = { weekdays: ['1'], start: '15:00', end: '17:00', menuItemId: coffee, quantity: '' };
  return slotGroupSchema.safeParse({ ...form, ...changes });
}

test('slots that differ only in their day are one group', () => {
  expect(toSlotGroups([slot(1), slot(3)])).toMatchObject([{ weekdays: [1, 3] }]);
});

test.each([{ start: '14:00' }, { end: '18:00' }, { menuItemId: cookie }, { quantity: 5 }])(
  'a slot with %o is a group of its own',
  (difference) => {
    expect(toSlotGroups([slot(1), slot(3, difference)])).toHaveLength(2);
  },
);

test('taking a group away leaves the other slots', () => {
  const slots = [slot(1), slot(1, { start: '20:00', end: '21:00' }), slot(2)];
  const [afternoons] = toSlotGroups(slots);

  expect(slotsWithout(afternoons, slots)).toEqual([slots[1]]);
});

test.each([
  ['times', [slot(1, { end: '18:00' })]],
  ['days', [slot(1), slot(2)]],
])('a group whose %s another device changed is not taken away', (_, slots) => {
  const [group] = toSlotGroups([slot(1)]);

  expect(() => slotsWithout(group, slots)).toThrow('HOURS_CHANGED');
});

test('an edit that is saved already changes nothing', () => {
  const saved = [slot(1, { end: '18:00' })];
  const [group, edited] = toSlotGroups([slot(1), ...saved]);

  expect(slotsWithEdit(group, edited, saved)).toEqual(saved);
});

test('the form gives a slot for each chosen day', () => {
  const { data: group } = submit({ weekdays: ['1', '0'] });

  expect(toSlots(group)).toEqual([slot(1), slot(0)]);
});

test.each([
  [{ weekdays: [] }, 'weekdays', 'daysRequired'],
  [{ start: '' }, 'start', 'invalidTime'],
  [{ end: '15:00' }, 'end', 'emptySlot'],
  [{ end: '03:01' }, 'end', 'offerTooLong'],
])('the form refuses %o', (changes, field, message) => {
  expect(submit(changes).error.issues).toMatchObject([{ path: [field], message }]);
});

test.each([
  ['next week', true, '2027-01-14T15:00+09:00'],
  ['when the live offer ends', false, '2027-01-07T16:30+09:00'],
])('hours that take in this moment, and start %s, are under way: %s', (_, expected, startsAt) => {
  const [thursdays] = toSlotGroups([slot(4)]);
  const shop = {
    session: { status: 'active', endsAt: '2027-01-07T16:30+09:00' },
    next: { startsAt },
  };

  expect(isUnderWay(thursdays, shop, new Date('2027-01-07T16:00+09:00'))).toBe(expected);
});
