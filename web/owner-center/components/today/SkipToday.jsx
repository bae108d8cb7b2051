import { useTickingNow } from '@hanip/client';
import { dateInSeoul, SECOND_MS } from '@hanip/rules';
import { Button, Divider, Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useDaysOff, useSaveDaysOff } from '../../api/daysOff';

// Shows while quiet hours are still to start today, or today is a day off.
export default function SkipToday({ shop }) {
  const { t } = useTranslation();
  const today = dateInSeoul(useTickingNow(5 * SECOND_MS));
  const { data: daysOff = [] } = useDaysOff(shop.id);
  const saveDaysOff = useSaveDaysOff(shop.id);

  const isOff = daysOff.includes(today);
  if (!isOff && dateInSeoul(shop.next.startsAt) !== today) return null;
  const change = isOff ? { knownDates: [today], dates: [] } : { knownDates: [], dates: [today] };

  return (
    <>
      <Divider mx="md" />
      <Group gap="xs" wrap="nowrap" px="md" py="xs">
        <Text size="sm" flex={1}>
          {t(isOff ? 'daysOff.todayIsOff' : 'daysOff.notToday')}
        </Text>
        <Button
          variant="default"
          size="sm"
          loading={saveDaysOff.isPending}
          onClick={() => saveDaysOff.sendOrToast(change)}
        >
          {t(isOff ? 'daysOff.undo' : 'daysOff.skipToday')}
        </Button>
      </Group>
    </>
  );
}
