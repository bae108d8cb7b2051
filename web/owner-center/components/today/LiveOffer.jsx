import { MINUTE_MS, timeAfter } from '@hanip/rules';
import { Button, Group, Text, Title } from '@mantine/core';
import { mdiPencilOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Icon from '../../../shared/components/Icon';
import Dialog from '../../../shared/components/modals/Dialog';
import useEditor from '../../../shared/components/modals/useEditor';
import { showErrorToast } from '../../../shared/components/toasts';
import { formatLength, formatTime, joinFacts } from '../../../shared/config/format';
import { useEndOffer, useExtendOffer } from '../../api/offers';
import ChangeOfferForm from './ChangeOfferForm';
import classes from './LiveOffer.module.css';

const EXTRA_MINUTES = 30;

export default function LiveOffer({ offer }) {
  const { t } = useTranslation();
  const extendOffer = useExtendOffer(offer.shopId);
  const endOffer = useEndOffer(offer.shopId);
  const editor = useEditor();
  const [unconfirmedEnd, setUnconfirmedEnd] = useState(null);
  const { endsAt, quantity, remaining } = offer;

  // A press that seemed to fail may have been saved. The next one then asks for that same end.
  function extend() {
    const isSavedAlready = endsAt === unconfirmedEnd;
    const newEnd = isSavedAlready
      ? endsAt
      : timeAfter(endsAt, EXTRA_MINUTES * MINUTE_MS).toISOString();
    setUnconfirmedEnd(newEnd);
    extendOffer.send(newEnd).then(() => setUnconfirmedEnd(null), showErrorToast);
  }

  return (
    <section className={classes.card} aria-label={t('offer.live')}>
      <Group justify="space-between" gap="xs" wrap="nowrap">
        <Text className={classes.live}>{t('offer.live')}</Text>
        <Button
          variant="subtle"
          color="ink"
          c="inherit"
          size="sm"
          px="xs"
          m={-10}
          flex="none"
          leftSection={<Icon path={mdiPencilOutline} size={18} />}
          onClick={() => editor.edit(offer)}
        >
          {t('offer.change')}
        </Button>
      </Group>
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
      <Dialog opened={editor.isOpen} title={t('offer.changeTitle')} onClose={editor.close}>
        <ChangeOfferForm offer={editor.subject} onSaved={editor.close} />
      </Dialog>
    </section>
  );
}
