// Values as the owner reads them. Times are Seoul's, wherever the browser thinks it is.
import { formatRating as formatAverage, HOUR_MS, MINUTE_MS, SHOP_TIME_ZONE } from '@hanip/rules';
import i18n from './i18n';

const NO_BREAK_SPACE = '\u00A0';

function inSeoul(options) {
  return (time) =>
    new Date(time)
      .toLocaleString(i18n.language, { timeZone: SHOP_TIME_ZONE, ...options })
      .replace(/\s/g, NO_BREAK_SPACE);
}

export const formatTime = inSeoul({ timeStyle: 'short' });
export const formatDate = inSeoul({ year: 'numeric', month: 'short', day: 'numeric' });
export const formatDateAndTime = inSeoul({ dateStyle: 'medium', timeStyle: 'short' });
export const formatDay = inSeoul({ month: 'short', day: 'numeric' });
export const formatWeekdayAndDay = inSeoul({ weekday: 'long', month: 'short', day: 'numeric' });
export const formatShortWeekday = inSeoul({ weekday: 'short' });

function isSameDay(time, otherTime) {
  return formatDate(time) === formatDate(otherTime);
}

export function formatPastTime(time, now) {
  const age = now - new Date(time);
  if (age < MINUTE_MS) return i18n.t('formats.justNow');
  if (age < HOUR_MS) return i18n.t('formats.minutesAgo', { minutes: Math.floor(age / MINUTE_MS) });
  return isSameDay(time, now) ? formatTime(time) : formatDay(time);
}

export function formatTimeRange({ startsAt, endsAt }) {
  const key = isSameDay(startsAt, endsAt) ? 'formats.range' : 'formats.overnightRange';
  return i18n.t(key, { start: formatTime(startsAt), end: formatTime(endsAt) });
}

export function formatLength(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('formats.minutes', { minutes });
  if (minutes === 0) return i18n.t('formats.hours', { hours });
  return i18n.t('formats.hoursAndMinutes', { hours, minutes });
}

export function formatNumber(number) {
  return number.toLocaleString(i18n.language);
}

export function formatWon(amount) {
  return i18n.t('formats.won', { amount });
}

export function formatRating({ ratingAvg, ratingCount }) {
  return ratingCount > 0 ? formatAverage(ratingAvg) : '–';
}

export function joinFacts(...facts) {
  return facts.filter(Boolean).join(' · ');
}
