import { Box, Group, Paper, Text } from '@mantine/core';
import { mdiCalendarClock, mdiChevronRight } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import Icon from '../../../shared/components/Icon';
import colours from '../../../shared/components/themes/colours';
import { formatTimeRange, formatWeekday } from '../../../shared/config/format';
import { useSlots } from '../../api/schedule';
import { nextRun } from '../quiet-hours/slotGroups';

export default function QuietHoursLink({ shop, now }) {
  const { t } = useTranslation();
  const { data: slots = [] } = useSlots(shop.id);
  const run = nextRun(slots, now);

  return (
    <Paper
      component={Link}
      to="quiet-hours"
      px="md"
      py="sm"
      c="inherit"
      className="mantine-focus-auto mantine-active"
    >
      <Group gap="sm" wrap="nowrap">
        <Icon path={mdiCalendarClock} size={26} colour={colours.link} />
        <Box flex={1}>
          <Text fw={700}>{t('quietHours.weekly')}</Text>
          <Text size="sm" c="dimmed">
            {run
              ? t('quietHours.next', {
                  day: formatWeekday(run.startsAt),
                  times: formatTimeRange(run),
                })
              : t('quietHours.pitch')}
          </Text>
        </Box>
        <Icon path={mdiChevronRight} colour={colours.quiet} />
      </Group>
    </Paper>
  );
}
