// The server keeps one slot per weekday. The owner center shows and edits slots that differ only in
// their weekday as one group.
import { AppError } from '@hanip/client';
import { comingRun, isOfferActive, slotSchema } from '@hanip/rules';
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

function savedDaysOf(group, slots) {
  return slots.filter((slot) => groupIdOf(slot) === groupIdOf(group)).map((slot) => slot.weekday);
}

function isSaved(group, slots) {
  const savedDays = savedDaysOf(group, slots);
  return WEEKDAYS.every((day) => savedDays.includes(day) === group.weekdays.includes(day));
}

// Refuses if another device has changed the group since the screen showed it.
export function slotsWithout(group, slots) {
  if (!isSaved(group, slots)) throw new AppError('HOURS_CHANGED');
  return slots.filter((slot) => groupIdOf(slot) !== group.id);
}

// After a save whose reply was lost, the group is there already, and would overlap itself.
export function slotsWith(group, slots) {
  const savedDays = savedDaysOf(group, slots);
  return [...slots, ...toSlots(group).filter((slot) => !savedDays.includes(slot.weekday))];
}

// A lost reply also leaves the group changed, but into just what the owner is saving again.
export function slotsWithEdit(group, edited, slots) {
  if (isSaved(edited, slots) && !isSaved(group, slots)) return slots;
  return slotsWith(edited, slotsWithout(group, slots));
}

// A slot's rules, with several days in place of one. The server checks the week for overlaps.
export const slotGroupSchema = slotSchema.safeExtend({
  weekday: slotSchema.shape.weekday.optional(),
  weekdays: z.array(z.coerce.number()).min(1, 'daysRequired'),
  quantity: typedQuantity,
});

// Whether the live offer stands for a run of the group. One that still waits its turn is `next`.
export function isUnderWay(group, { session, next }, now) {
  const isWaiting = (run) => next && new Date(next.startsAt) < run.endsAt;
  const runs = toSlots(group).map((slot) => comingRun(slot, now));
  return isOfferActive(session, now) && runs.some((run) => run.startsAt <= now && !isWaiting(run));
}
