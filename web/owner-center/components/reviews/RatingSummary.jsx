import { Group, Paper, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import Stars from '../../../shared/components/Stars';
import { formatRating } from '../../../shared/config/format';

export default function RatingSummary({ shop }) {
  const { t } = useTranslation();

  return (
    <Paper p="md">
      <Group gap="sm" wrap="nowrap">
        <Text ff="heading" fz={42} fw={600} lh={1.2} flex="none">
          {formatRating(shop)}
        </Text>
        <div>
          <Stars rating={shop.ratingAvg} size={20} />
          <Text size="sm" c="dimmed">
            {t('reviews.count', { count: shop.ratingCount })}
          </Text>
        </div>
      </Group>
    </Paper>
  );
}
