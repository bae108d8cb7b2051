import { Box, Group, Paper, Text } from '@mantine/core';
import { mdiCalendarClock, mdiChevronRight } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import Icon from '../../../shared/components/Icon';
import colours from '../../../shared/components/themes/colours';
import NextRun from '../quiet-hours/NextRun';

export default function QuietHoursLink({ shop }) {
  const { t } = useTranslation();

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
          {shop.next ? (
            <NextRun run={shop.next} c="dimmed" />
          ) : (
            <Text size="sm" c="dimmed">
              {t('quietHours.pitch')}
            </Text>
          )}
        </Box>
        <Icon path={mdiChevronRight} colour={colours.quiet} />
      </Group>
    </Paper>
  );
}
