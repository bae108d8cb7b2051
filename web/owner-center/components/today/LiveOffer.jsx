import { MINUTE_MS, timeAfter } from '@hanip/rules';
import { Button, Group, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { formatLength, formatTime, joinFacts } from '../../../shared/config/format';
import { useEndOffer, useExtendOffer } from '../../api/offers';
import classes from './LiveOffer.module.css';

const EXTRA_MINUTES = 30;

export default function LiveOffer({ offer }) {
  const { t } = useTranslation();
  const extendOffer = useExtendOffer(offer.shopId);
  const endOffer = useEndOffer(offer.shopId);
  const { endsAt, quantity, remaining } = offer;

  function extend() {
    extendOffer.sendOrToast(timeAfter(endsAt, EXTRA_MINUTES * MINUTE_MS));
  }

  return (
    <section className={classes.card} aria-label={t('offer.live')}>
      <Text className={classes.live}>{t('offer.live')}</Text>
      <Title order={2} fz={32} lh={1.15} my={6}>
        {offer.serviceItemName}
      </Title>
      <Text aria-live="polite">
        {joinFacts(
          t('offer.until', { time: formatTime(endsAt) }),
          quantity && t('offer.left', { remaining, quantity }),
        )}
      </Text>
      <Group grow gap="sm" mt="sm">
        <Button
          variant="white"
          color="ink"
          px="xs"
          loading={extendOffer.isPending}
          onClick={extend}
        >
          +{formatLength(EXTRA_MINUTES)}
        </Button>
        <Button
          color="ink"
          px="xs"
          loading={endOffer.isPending}
          onClick={() => endOffer.sendOrToast()}
        >
          {t('offer.end')}
        </Button>
      </Group>
    </section>
  );
}
