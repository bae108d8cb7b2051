export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const SHOP_TIME_ZONE = 'Asia/Seoul';
const SEOUL_OFFSET_MS = 9 * HOUR_MS;

export function timeAfter(time, milliseconds) {
  return new Date(new Date(time).getTime() + milliseconds);
}

// The day that the time falls on in Seoul, as "YYYY-MM-DD". Korea has no daylight saving time.
export function dateInSeoul(time) {
  return timeAfter(time, SEOUL_OFFSET_MS).toISOString().split('T')[0];
}

export function hourInSeoul(time) {
  return timeAfter(time, SEOUL_OFFSET_MS).getUTCHours();
}

export function secondsUntil(time, now = new Date()) {
  return Math.ceil((new Date(time) - now) / SECOND_MS);
}
