// The server keeps one slot a day. Owners think of a routine: the same offer on several weekdays.
import { comingRun, slotSchema } from '@hanip/rules';
import * as z from 'zod';
import typedQuantity from '../forms/typedQuantity';

// Monday first.
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

function routineIdOf({ start, end, menuItemId, quantity }) {
  return [start, end, menuItemId, quantity].join('/');
}

export function toRoutines(slots) {
  const routines = new Map();
  for (const { weekday, ...offer } of slots) {
    const id = routineIdOf(offer);
    if (!routines.has(id)) routines.set(id, { id, ...offer, weekdays: [] });
    routines.get(id).weekdays.push(weekday);
  }
  return [...routines.values()].sort((one, other) => one.start.localeCompare(other.start));
}

export function toSlots({ weekdays, start, end, menuItemId, quantity }) {
  return weekdays.map((weekday) => ({ weekday, start, end, menuItemId, quantity }));
}

export function slotsWithout(routine, slots) {
  return slots.filter((slot) => routineIdOf(slot) !== routine?.id);
}

// After a save whose reply was lost, the routine is there already, and would overlap itself.
export function slotsWith(routine, slots) {
  const savedDays = slots
    .filter((slot) => routineIdOf(slot) === routineIdOf(routine))
    .map((slot) => slot.weekday);
  return [...slots, ...toSlots(routine).filter((slot) => !savedDays.includes(slot.weekday))];
}

// A slot's rules, with several days in place of one. The server checks the week for overlaps.
export const routineSchema = slotSchema.safeExtend({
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
