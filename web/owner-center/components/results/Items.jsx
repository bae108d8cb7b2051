import { Group, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import Section from '../../../shared/components/Section';
import { formatWon, joinFacts } from '../../../shared/config/format';

export default function Items({ items }) {
  const { t } = useTranslation();

  return (
    <Section title={t('results.byItem')}>
      <Stack component="ul" gap="sm" m={0} p={0}>
        {items.map(({ name, visits, newCustomers, valueKrw, spentKrw, notedVisits }) => (
          <Stack key={name} component="li" gap={0}>
            <Group justify="space-between" align="baseline" gap={0}>
              <Text fw={700} mr="xs">
                {name}
              </Text>
              <Text size="sm">{t('results.itemVisits', { count: visits, newCustomers })}</Text>
            </Group>
            <Text size="sm" c="dimmed">
              {joinFacts(
                t('results.itemValue', { amount: formatWon(valueKrw) }),
                notedVisits > 0 && t('results.itemSpent', { amount: formatWon(spentKrw) }),
              )}
            </Text>
          </Stack>
        ))}
      </Stack>
    </Section>
  );
}
