import { SHOP_TIME_ZONE } from '@hanip/rules';

const CLOCK = new Intl.DateTimeFormat('en', { timeZone: SHOP_TIME_ZONE, timeStyle: 'short' });

// Times are the shop's, wherever the visitor is. Each language words the half of the day itself,
// because Node 20 says "PM" in Korean too.
export function readClock(time) {
  const [digits, half] = CLOCK.format(time).split(/\s/);
  return { digits, isMorning: half === 'AM' };
}

export function formatsIn(language) {
  const day = { timeZone: SHOP_TIME_ZONE, weekday: 'short', month: 'short', day: 'numeric' };
  return {
    number: new Intl.NumberFormat(language).format,
    date: new Intl.DateTimeFormat(language, day).format,
  };
}
