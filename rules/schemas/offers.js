import * as z from 'zod';
import { MAX_DAYS_OFF, MAX_OFFER_MS, MAX_OFFER_QUANTITY, MAX_SLOTS } from '../limits.js';
import { slotLength, slotsOverlap } from '../slots.js';
import { idField } from './fields.js';

const endsAt = z.iso.datetime({ offset: true, error: 'invalidTime' }).pipe(z.coerce.date());
const quantity = z.int('invalidQuantity').min(1).max(MAX_OFFER_QUANTITY).nullable();
const clockTime = z.iso.time({ precision: -1, error: 'invalidTime', abort: true });

export const newOfferSchema = z.object({
  menuItemId: idField,
  endsAt,
  quantity: quantity.default(null),
});
export const offerChangesSchema = z.object({ endsAt, quantity }).partial();

export const slotSchema = z
  .object({
    weekday: z.int().min(0).max(6),
    start: clockTime,
    end: clockTime,
    menuItemId: idField,
    quantity: quantity.default(null),
  })
  .refine((slot) => slot.start !== slot.end, { path: ['end'], error: 'emptySlot' })
  .refine((slot) => slotLength(slot) <= MAX_OFFER_MS, { path: ['end'], error: 'offerTooLong' });

export const scheduleSchema = z.object({
  slots: z
    .array(slotSchema)
    .max(MAX_SLOTS, { error: 'tooManySlots', abort: true })
    .refine((slots) => !slotsOverlap(slots), 'slotsOverlap'),
});

const dates = z.array(z.iso.date('invalidDate')).max(MAX_DAYS_OFF, 'tooManyDaysOff');

export const daysOffSchema = z.object({ dates, knownDates: dates.optional() });
