import { useTranslation } from 'react-i18next';
import Columns from '../../../shared/components/Columns';
import CountChart from '../../../shared/components/CountChart';
import { formatDay, formatShortWeekday } from '../../../shared/config/format';
import busyHours from './busyHours';

const DAYS_IN_WEEK = 7;

export default function Charts({ results }) {
  const { t } = useTranslation();
  const formatTick = results.byDay.length > DAYS_IN_WEEK ? formatDay : formatShortWeekday;

  // A bare date is read as midnight in UTC, which is the same day in Seoul.
  const days = results.byDay.map(({ date, visits }) => ({
    name: formatDay(date),
    tick: formatTick(date),
    count: visits,
  }));
  const hours = busyHours(results.byHour).map(({ hour, visits }) => ({
    name: t('results.hour', { hour }),
    tick: String(hour),
    count: visits,
  }));

  return (
    <Columns>
      <CountChart title={t('results.byDay')} countLabel={t('results.visitsLabel')} bars={days} />
      <CountChart title={t('results.byHour')} countLabel={t('results.visitsLabel')} bars={hours} />
    </Columns>
  );
}
