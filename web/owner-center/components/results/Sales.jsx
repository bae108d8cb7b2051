import { Group, Progress, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import Section from '../../../shared/components/Section';
import colours from '../../../shared/components/themes/colours';
import { formatWon } from '../../../shared/config/format';

export default function Sales({ results }) {
  const { t } = useTranslation();
  const { visits, valueKrw, spentKrw, notedVisits } = results;
  const largest = Math.max(valueKrw, spentKrw, 1);

  return (
    <Section title={t('results.doesItPay')}>
      <Stack gap="sm">
        <Amount
          label={t('results.value')}
          amount={valueKrw}
          largest={largest}
          colour={colours.orange}
        />
        <Amount
          label={t('results.spent')}
          amount={notedVisits > 0 ? spentKrw : null}
          largest={largest}
          colour={colours.good}
        />
        <Text size="sm" c="dimmed">
          {notedVisits > 0
            ? t('results.noted', {
                noted: notedVisits,
                count: visits,
                average: formatWon(Math.round(spentKrw / notedVisits)),
              })
            : t('results.noneNoted')}
        </Text>
      </Stack>
    </Section>
  );
}

function Amount({ label, amount, largest, colour }) {
  return (
    <div>
      <Group justify="space-between" align="baseline" gap="xs">
        <Text size="sm">{label}</Text>
        <Text ff="heading" fz={24} fw={600}>
          {amount === null ? '–' : formatWon(amount)}
        </Text>
      </Group>
      <Progress value={((amount ?? 0) / largest) * 100} color={colour} radius="xl" aria-hidden />
    </div>
  );
}
