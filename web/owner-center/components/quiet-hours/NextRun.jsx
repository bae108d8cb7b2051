import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { formatTimeRange, formatWeekdayAndDay } from '../../../shared/config/format';

export default function NextRun({ run, ...props }) {
  const { t } = useTranslation();

  return (
    <Text size="sm" {...props}>
      {t('quietHours.next', {
        day: formatWeekdayAndDay(run.startsAt),
        times: formatTimeRange(run),
      })}
    </Text>
  );
}
