import { useTranslation } from 'react-i18next';
import { formatDay, formatShortWeekday } from '../../config/format';
import Columns from '../Columns';
import busyHours from './busyHours';
import VisitsChart from './VisitsChart';

const DAYS_IN_WEEK = 7;

export default function Charts({ results }) {
  const { t } = useTranslation();
  const formatTick = results.byDay.length > DAYS_IN_WEEK ? formatDay : formatShortWeekday;

  // A bare date is read as midnight in UTC, which is the same day in Seoul.
  const days = results.byDay.map(({ date, visits }) => ({
    name: formatDay(date),
    tick: formatTick(date),
    visits,
  }));
  const hours = busyHours(results.byHour).map(({ hour, visits }) => ({
    name: t('results.hour', { hour }),
    tick: String(hour),
    visits,
  }));

  return (
    <Columns>
      <VisitsChart title={t('results.byDay')} bars={days} />
      <VisitsChart title={t('results.byHour')} bars={hours} />
    </Columns>
  );
}
