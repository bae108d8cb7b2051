// A slot is a weekly quiet hour, { weekday (0 is Sunday), start, end }, in Seoul time as "HH:mm".
// Each week's occurrence of a slot is a run, { startsAt, endsAt }.
import { isOfferActive } from './offers.js';
import { dateInSeoul, DAY_MS, HOUR_MS, MINUTE_MS } from './time.js';

const WEEK_MS = 7 * DAY_MS;
// Korea has no daylight saving time, so every week starts a whole number of weeks from this one.
const A_WEEK_START = Date.parse('2023-01-01T00:00:00+09:00');

function sinceMidnight(clockTime) {
  return Number(clockTime.slice(0, 2)) * HOUR_MS + Number(clockTime.slice(3, 5)) * MINUTE_MS;
}

function sinceWeekStart(slot) {
  return slot.weekday * DAY_MS + sinceMidnight(slot.start);
}

// An end before the start is on the next day.
export function slotLength({ start, end }) {
  return (sinceMidnight(end) - sinceMidnight(start) + DAY_MS) % DAY_MS;
}

function startsDuring(slot, other) {
  const gap = (sinceWeekStart(slot) - sinceWeekStart(other) + WEEK_MS) % WEEK_MS;
  return gap < slotLength(other);
}

export function slotsOverlap(slots) {
  return slots.some((slot, index) =>
    slots.some((other, otherIndex) => index !== otherIndex && startsDuring(slot, other)),
  );
}

// The slot's run that is under way now, or else its next one.
export function comingRun(slot, now = new Date()) {
  const length = slotLength(slot);
  const firstEnd = A_WEEK_START + sinceWeekStart(slot) + length;
  const endedRuns = Math.floor((now - firstEnd) / WEEK_MS) + 1;
  const end = firstEnd + endedRuns * WEEK_MS;
  return { startsAt: new Date(end - length), endsAt: new Date(end) };
}

// The slot's first run that is still owed an offer, given its shop's recent offers and days off.
// An offer's `skipRunsUntil` is never in the future, so it can't skip a run whose start is still
// ahead. A run that passes midnight belongs to the day that it starts on.
export function owedRun(slot, { offers, daysOff }, now = new Date()) {
  const isSkipped = ({ startsAt }) =>
    (daysOff.length > 0 && daysOff.includes(dateInSeoul(startsAt))) ||
    offers.some(({ skipRunsUntil }) => skipRunsUntil && startsAt <= skipRunsUntil);

  let run = comingRun(slot, now);
  while (isSkipped(run)) run = comingRun(slot, run.endsAt);
  return run;
}

// The offer that a shop's quiet hours will start next, as { slot, startsAt, endsAt }, or null.
// It is due when `startsAt` is `now`. A run waits out an active offer, to the next whole minute.
export function nextRun({ slots, offers, daysOff = [] }, now = new Date()) {
  const activeOffer = offers.find((offer) => isOfferActive(offer, now));
  const freeAt = activeOffer
    ? new Date(Math.ceil(activeOffer.endsAt / MINUTE_MS) * MINUTE_MS)
    : now;
  const [first] = slots
    .map((slot) => ({ slot, ...owedRun(slot, { offers, daysOff }, freeAt) }))
    .sort((one, other) => one.startsAt - other.startsAt);
  return first ? { ...first, startsAt: new Date(Math.max(first.startsAt, freeAt)) } : null;
}
