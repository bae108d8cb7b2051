import { serverNow } from '@hanip/client';
import {
  findEndProblem,
  MAX_OFFER_MS,
  MINUTE_MS,
  newOfferSchema,
  SHOP_TIME_ZONE,
  slotLength,
  timeAfter,
} from '@hanip/rules';
import * as z from 'zod';
import typedQuantity from '../forms/typedQuantity';

// The form's `duration` is a number of minutes, or this to end at its `until` instead.
export const UNTIL = 'until';

const seoulClock = new Intl.DateTimeFormat('en-GB', {
  timeZone: SHOP_TIME_ZONE,
  timeStyle: 'short',
});

export function clockTimeOf(time) {
  return seoulClock.format(new Date(time));
}

// When Seoul's clocks next show "HH:mm", which may be tomorrow.
function nextClockTime(clockTime, now) {
  const thisMinute = Math.floor(now / MINUTE_MS) * MINUTE_MS;
  return timeAfter(thisMinute, slotLength({ start: clockTimeOf(now), end: clockTime }));
}

// Stops a minute short of the limit, which a clock slightly ahead of the server's would pass.
export function endAfterMinutes(minutes) {
  return timeAfter(serverNow(), Math.min(minutes * MINUTE_MS, MAX_OFFER_MS - MINUTE_MS));
}

export function plannedMinutes({ startedAt, endsAt }) {
  return Math.max(1, Math.round((new Date(endsAt) - new Date(startedAt)) / MINUTE_MS));
}

function endOf({ duration, until }) {
  return duration === UNTIL ? nextClockTime(until, serverNow()) : endAfterMinutes(Number(duration));
}

function hasUsableEnd(values) {
  if (values.duration === UNTIL && values.until === '') return false;
  const now = serverNow();
  return findEndProblem({ startedAt: now, endsAt: endOf(values) }, now) === null;
}

export const offerFormSchema = newOfferSchema
  .omit({ endsAt: true })
  .extend({ duration: z.string(), until: z.string(), quantity: typedQuantity })
  .refine(hasUsableEnd, { path: ['until'], error: 'endOutOfReach' })
  .transform(({ menuItemId, quantity, ...end }) => ({ menuItemId, quantity, endsAt: endOf(end) }));

// Gives only what the owner changed, so that it undoes nothing that another device did meanwhile.
export function changesSchemaFor(offer) {
  const isNewEnd = (until) => until !== clockTimeOf(offer.endsAt);
  const isUsable = (until) => !isNewEnd(until) || hasUsableEnd({ duration: UNTIL, until });

  return z
    .object({ until: z.string().refine(isUsable, 'endOutOfReach'), quantity: typedQuantity })
    .transform(({ until, quantity }) => ({
      ...(isNewEnd(until) && { endsAt: endOf({ duration: UNTIL, until }) }),
      ...(quantity !== offer.quantity && { quantity }),
    }));
}
