import { Box, Group, Paper, Text, UnstyledButton } from '@mantine/core';
import { mdiCalendarClock, mdiChevronRight } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import Icon from '../../../shared/components/Icon';
import colours from '../../../shared/components/themes/colours';
import useIsCounter from '../counters/useIsCounter';
import NextRun from '../quiet-hours/NextRun';
import SkipToday from './SkipToday';

// A counter sees what will start next. The owner can also change it.
export default function QuietHoursCard({ shop }) {
  const isCounter = useIsCounter();

  if (isCounter) {
    return (
      shop.next && (
        <Paper>
          <Summary next={shop.next} />
        </Paper>
      )
    );
  }

  return (
    <Paper>
      <UnstyledButton
        component={Link}
        to="quiet-hours"
        display="block"
        bdrs="md"
        className="mantine-active"
      >
        <Summary next={shop.next}>
          <Icon path={mdiChevronRight} colour={colours.quiet} />
        </Summary>
      </UnstyledButton>
      {shop.next && <SkipToday shop={shop} />}
    </Paper>
  );
}

function Summary({ next, children }) {
  const { t } = useTranslation();

  return (
    <Group gap="sm" wrap="nowrap" px="md" py="sm">
      <Icon path={mdiCalendarClock} size={26} colour={colours.link} />
      <Box flex={1}>
        <Text fw={700}>{t('quietHours.weekly')}</Text>
        {next ? (
          <NextRun run={next} c="dimmed" />
        ) : (
          <Text size="sm" c="dimmed">
            {t('quietHours.pitch')}
          </Text>
        )}
      </Box>
      {children}
    </Group>
  );
}
