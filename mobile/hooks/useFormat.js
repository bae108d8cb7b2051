import { serverNow, useNowAtDeadlines } from '@hanip/client';
import { formatRating } from '@hanip/rules';
import dayjs from 'dayjs';
import 'dayjs/locale/ko';
import duration from 'dayjs/plugin/duration';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import relativeTime from 'dayjs/plugin/relativeTime';
import { useTranslation } from 'react-i18next';

dayjs.extend(duration);
dayjs.extend(localizedFormat);
dayjs.extend(relativeTime);

const NO_BREAK_SPACE = '\u00a0';

// Times, amounts and distances, in the user's language.
export default function useFormat() {
  const { t, i18n } = useTranslation();
  // Redraws the caller at midnight, when "Tomorrow" becomes "Today".
  useNowAtDeadlines([dayjs(serverNow()).add(1, 'day').startOf('day')]);

  const local = (time) => dayjs(time).locale(i18n.language);
  const timeOfDay = (time) => local(time).format('LT').replace(' ', NO_BREAK_SPACE);

  function day(time) {
    const today = dayjs(serverNow());
    if (today.isSame(time, 'day')) return t('formats.today');
    if (today.subtract(1, 'day').isSame(time, 'day')) return t('formats.yesterday');
    return local(time).format(today.isSame(time, 'year') ? t('formats.monthAndDay') : 'll');
  }

  // Fits after "at", "until" or "by". A time on another day than today names that day.
  function timeInSentence(time) {
    const today = dayjs(serverNow());
    const parts = { time: timeOfDay(time), day: day(time) };
    if (today.isSame(time, 'day')) return parts.time;
    if (today.add(1, 'day').isSame(time, 'day')) return t('formats.timeTomorrow', parts);
    if (today.subtract(1, 'day').isSame(time, 'day')) return t('formats.timeYesterday', parts);
    return t('formats.timeOnDay', parts);
  }

  // A time to come, which always names its day.
  function start(time) {
    const today = dayjs(serverNow());
    const parts = { time: timeOfDay(time), day: local(time).format(t('formats.weekdayAndDate')) };
    if (today.isSame(time, 'day')) return t('formats.startToday', parts);
    if (today.add(1, 'day').isSame(time, 'day')) return t('formats.startTomorrow', parts);
    return t('formats.dayAndTime', parts);
  }

  function age(time) {
    const now = dayjs(serverNow());
    if (now.diff(time, 'minute') < 1) return t('formats.justNow');
    return now.diff(time, 'day') < 1 ? local(time).from(now) : day(time);
  }

  function distance(exactMetres) {
    const metres = Math.max(10, Math.round(exactMetres / 10) * 10);
    if (metres < 1000) return t('formats.metres', { metres });
    return t('formats.kilometres', { kilometres: metres / 1000 });
  }

  return {
    age,
    distance,
    start,
    span: ({ startsAt, endsAt }) =>
      t('formats.span', { start: start(startsAt), end: timeOfDay(endsAt) }),
    date: (time) => local(time).format('ll'),
    time: timeInSentence,
    timeWithSeconds: (time) => local(time).format('LTS'),
    dayAndTime: (time) => t('formats.dayAndTime', { day: day(time), time: timeOfDay(time) }),
    // Rounded up, so that it never reads 00:00 while there is still a wait.
    wait: (seconds) => dayjs.duration(Math.ceil(seconds / 60), 'minutes').format('HH:mm'),
    won: (amount) => t('formats.won', { amount }),
    rating: formatRating,
    facts: (...facts) => facts.filter(Boolean).join(' · '),
  };
}
