// Days of the coming week, and slots in it, for tests that move the server's clock.

export const SATURDAY = dateAfterNextSunday(6);
export const SUNDAY = dateAfterNextSunday(7);
export const MONDAY = dateAfterNextSunday(8);
export const NEXT_MONDAY = dateAfterNextSunday(15);

// This starts while it is still Sunday in UTC.
export const MONDAY_MORNING = { weekday: 1, start: '08:00', end: '10:00' };
export const MONDAY_BRUNCH = { weekday: 1, start: '10:00', end: '12:00' };
export const SATURDAY_NIGHT = { weekday: 6, start: '23:00', end: '01:00' };

function dateAfterNextSunday(days) {
  const date = new Date();
  date.setUTCDate(date.getUTCDate() - date.getUTCDay() + 7 + days);
  return date.toISOString().split('T')[0];
}

export function inSeoul(day, time) {
  return new Date(`${day}T${time}+09:00`).toISOString();
}
