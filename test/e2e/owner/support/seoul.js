import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS, SECOND_MS, timeAfter } from '@hanip/rules';

// Worked out from the offset, so as not to share the product's way of doing it.
export function inSeoul(time) {
  const shifted = timeAfter(time, 9 * HOUR_MS);
  const hour = shifted.getUTCHours();
  const clock = shifted.toISOString().slice(11, 16);
  const spoken = `${hour % 12 || 12}${clock.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
  return { weekday: shifted.getUTCDay(), dayOfMonth: shifted.getUTCDate(), hour, clock, spoken };
}

export function hoursFromNow(hours) {
  return timeAfter(new Date(), hours * HOUR_MS);
}

// For a test that must end on the day on which it began.
export async function letMidnightPass() {
  while (inSeoul(new Date()).clock === '23:59') await sleep(SECOND_MS);
}
