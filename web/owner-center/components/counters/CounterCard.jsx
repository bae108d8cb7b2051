import { Group, Paper, Stack, Text } from '@mantine/core';
import { mdiTabletCellphone, mdiTrashCanOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Icon from '../../../shared/components/Icon';
import IconButton from '../../../shared/components/IconButton';
import askToConfirm from '../../../shared/components/modals/askToConfirm';
import Tag from '../../../shared/components/Tag';
import colours from '../../../shared/components/themes/colours';
import { formatDate, formatTime } from '../../../shared/config/format';
import { useRemoveCounter } from '../../api/counters';

export default function CounterCard({ shop, counter }) {
  const { t } = useTranslation();
  const removeCounter = useRemoveCounter(shop.id, counter.id);
  const { name, paired, expiresAt } = counter;

  async function confirmRemoval() {
    const isConfirmed = await askToConfirm({
      title: t('counters.removeTitle'),
      message: t('counters.removeWarning', { name }),
      action: t('common.remove'),
    });
    if (isConfirmed) removeCounter.sendOrToast();
  }

  return (
    <Paper component="article" aria-label={name} py="sm" pl="md" pr={6}>
      <Group gap="sm" wrap="nowrap">
        <Icon path={mdiTabletCellphone} size={26} colour={colours.link} />
        <Stack gap={4} flex={1}>
          <Text fw={700}>{name}</Text>
          {paired ? (
            <Tag tone="good">{t('counters.allowed', { date: formatDate(expiresAt) })}</Tag>
          ) : (
            <Tag tone="note">{t('counters.waiting', { time: formatTime(expiresAt) })}</Tag>
          )}
        </Stack>
        <IconButton
          icon={mdiTrashCanOutline}
          label={t('common.removeNamed', { name })}
          loading={removeCounter.isPending}
          onClick={confirmRemoval}
        />
      </Group>
    </Paper>
  );
}
