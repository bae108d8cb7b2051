export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const SHOP_TIME_ZONE = 'Asia/Seoul';

export function timeAfter(time, milliseconds) {
  return new Date(new Date(time).getTime() + milliseconds);
}

export function secondsUntil(time, now = new Date()) {
  return Math.ceil((new Date(time) - now) / SECOND_MS);
}
