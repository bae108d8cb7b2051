// The server keeps one slot per weekday. The owner center shows and edits slots that differ only in
// their weekday as one group.
import { comingRun, slotSchema } from '@hanip/rules';
import * as z from 'zod';
import typedQuantity from '../forms/typedQuantity';

// Monday first.
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

function groupIdOf({ start, end, menuItemId, quantity }) {
  return [start, end, menuItemId, quantity].join('/');
}

export function toSlotGroups(slots) {
  const groups = new Map();
  for (const { weekday, ...offer } of slots) {
    const id = groupIdOf(offer);
    if (!groups.has(id)) groups.set(id, { id, ...offer, weekdays: [] });
    groups.get(id).weekdays.push(weekday);
  }
  return [...groups.values()].sort((one, other) => one.start.localeCompare(other.start));
}

export function toSlots({ weekdays, start, end, menuItemId, quantity }) {
  return weekdays.map((weekday) => ({ weekday, start, end, menuItemId, quantity }));
}

export function slotsWithout(group, slots) {
  return slots.filter((slot) => groupIdOf(slot) !== group?.id);
}

// After a save whose reply was lost, the group is there already, and would overlap itself.
export function slotsWith(group, slots) {
  const savedDays = slots
    .filter((slot) => groupIdOf(slot) === groupIdOf(group))
    .map((slot) => slot.weekday);
  return [...slots, ...toSlots(group).filter((slot) => !savedDays.includes(slot.weekday))];
}

// A slot's rules, with several days in place of one. The server checks the week for overlaps.
export const slotGroupSchema = slotSchema.safeExtend({
  weekday: slotSchema.shape.weekday.optional(),
  weekdays: z.array(z.coerce.number()).min(1, 'daysRequired'),
  quantity: typedQuantity,
});

// The first run that has yet to start, if there are any slots.
export function nextRun(slots, now) {
  const runs = slots.map((slot) => {
    const run = comingRun(slot, now);
    return run.startsAt > now ? run : comingRun(slot, run.endsAt);
  });
  return runs.sort((one, other) => one.startsAt - other.startsAt)[0];
}
