import { Box, Button, Group, Paper, Text } from '@mantine/core';
import { mdiRepeat } from '@mdi/js';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import Icon from '../../../shared/components/Icon';
import { formatLength, joinFacts } from '../../../shared/config/format';
import { useStartOffer } from '../../api/offers';
import offerableItems from '../menu/offerableItems';
import { endAfterMinutes, plannedMinutes } from './offerForm';

// Shows only while the last offer's item can still be offered.
export default function RepeatOffer({ shop }) {
  const { t } = useTranslation();
  const summaryId = useId();
  const startOffer = useStartOffer(shop.id);

  const item = offerableItems(shop).find(({ id }) => id === shop.lastSession?.menuItemId);
  if (!item) return null;

  const { quantity } = shop.lastSession;
  const minutes = plannedMinutes(shop.lastSession);

  function repeat() {
    const offer = { menuItemId: item.id, quantity, endsAt: endAfterMinutes(minutes) };
    startOffer.sendOrToast(offer);
  }

  return (
    <Paper px="md" py="sm">
      <Group gap="xs" wrap="nowrap">
        <Box id={summaryId} flex={1}>
          <Text fw={700}>{t('offer.last')}</Text>
          <Text size="sm" c="dimmed">
            {joinFacts(
              item.name,
              formatLength(minutes),
              quantity && t('offer.atMost', { quantity }),
            )}
          </Text>
        </Box>
        <Button
          color="ink"
          size="sm"
          aria-describedby={summaryId}
          leftSection={<Icon path={mdiRepeat} size={18} />}
          loading={startOffer.isPending}
          onClick={repeat}
        >
          {t('offer.repeat')}
        </Button>
      </Group>
    </Paper>
  );
}
