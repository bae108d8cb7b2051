import { Paper, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import Tag from '../../../shared/components/Tag';

export default function SoldOut({ offer }) {
  const { t } = useTranslation();

  return (
    <Paper role="status" p="md">
      <Tag tone="good">{t('offer.soldOut')}</Tag>
      <Title order={2} fz={32} lh={1.15} my={6}>
        {offer.serviceItemName}
      </Title>
      <Text c="dimmed">{t('offer.allTaken', { count: offer.quantity })}</Text>
    </Paper>
  );
}
