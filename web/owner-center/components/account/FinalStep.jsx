import { Button, Checkbox, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiAlertCircleOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from '../../../shared/components/modals/Dialog';
import Notice from '../../../shared/components/Notice';
import Section from '../../../shared/components/Section';
import colours from '../../../shared/components/themes/colours';

// A card for something that closes `shops` for good. Its words are the texts under `textsKey`.
export default function FinalStep({ textsKey, shops, isPending, onConfirm }) {
  const { t } = useTranslation();
  const [isOpen, dialog] = useDisclosure();
  // The last button is disabled until the box is ticked, so that a double press can't reach it.
  const [isUnderstood, setIsUnderstood] = useState(false);

  function ask() {
    setIsUnderstood(false);
    dialog.open();
  }

  return (
    <Section title={t(`${textsKey}.title`)} maw={640}>
      <Text size="sm" c="dimmed" mb="sm">
        {t(`${textsKey}.intro`)}
      </Text>
      <Button variant="outline" color={colours.bad} size="sm" onClick={ask}>
        {t(`${textsKey}.button`)}
      </Button>

      <Dialog
        opened={isOpen}
        title={t(`${textsKey}.question`, { name: shops[0]?.name })}
        onClose={dialog.close}
      >
        <Stack gap="sm">
          <Text>{t(`${textsKey}.warning`)}</Text>
          <OpenRewards shops={shops} />
          <Checkbox
            size="md"
            py="xs"
            label={t('closing.understood')}
            checked={isUnderstood}
            onChange={({ target }) => setIsUnderstood(target.checked)}
          />
          <Button
            color={colours.bad}
            disabled={!isUnderstood}
            loading={isPending}
            onClick={() => onConfirm()}
          >
            {t(`${textsKey}.action`)}
          </Button>
          <Button variant="default" disabled={isPending} onClick={dialog.close} data-autofocus>
            {t('common.cancel')}
          </Button>
        </Stack>
      </Dialog>
    </Section>
  );
}

function OpenRewards({ shops }) {
  const { t } = useTranslation();
  const rewards = shops.flatMap((shop) => shop.openRewards.map((reward) => ({ ...reward, shop })));
  const total = rewards.reduce((sum, { count }) => sum + count, 0);
  if (total === 0) return null;

  return (
    <Notice
      tone="problem"
      icon={mdiAlertCircleOutline}
      title={t('closing.openRewards', { count: total })}
    >
      {rewards.map(({ shop, serviceItemName: item, count }) => (
        <Text key={`${shop.id}:${item}`} inherit fw={700}>
          {t('closing.reward', { item, number: count, shop: shop.name })}
        </Text>
      ))}
      {t('closing.stillGood')}
    </Notice>
  );
}
