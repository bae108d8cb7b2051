const FEWEST_HOURS = 7;

// Trims the hours with no visits from both ends of the day, but keeps at least FEWEST_HOURS.
export default function busyHours(byHour) {
  const first = byHour.findIndex(({ visits }) => visits > 0);
  const last = byHour.findLastIndex(({ visits }) => visits > 0);
  const count = Math.max(last - first + 1, FEWEST_HOURS);

  const centredStart = Math.ceil((first + last - count) / 2);
  const start = Math.min(Math.max(centredStart, 0), byHour.length - count);
  return byHour.slice(start, start + count);
}
