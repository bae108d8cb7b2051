import { Button, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import askToConfirm from '../../../shared/components/modals/askToConfirm';
import Section from '../../../shared/components/Section';
import { formatDate } from '../../../shared/config/format';
import { useStore } from '../../../shared/config/store';
import { useRotateQr } from '../../api/qr';

function untickInChecklist(shopId) {
  const printedPosters = { ...useStore.getState().printedPosters };
  delete printedPosters[shopId];
  useStore.setState({ printedPosters });
}

export default function ReplaceCode({ shop, qr }) {
  const { t } = useTranslation();
  const rotateQr = useRotateQr(shop.id);

  async function confirmRotation() {
    const isConfirmed = await askToConfirm({
      title: t('poster.replaceTitle'),
      message: t('poster.replaceWarning'),
      action: t('poster.replace'),
    });
    if (!isConfirmed) return;
    // Not after the reply, which may be lost though the code is replaced.
    untickInChecklist(shop.id);
    rotateQr.sendOrToast();
  }

  return (
    <Section title={t('poster.copiedTitle')}>
      <Text size="sm" c="dimmed" mb="sm">
        {t('poster.copied', { date: formatDate(qr.rotatedAt) })}
      </Text>
      <Button
        variant="default"
        size="sm"
        fullWidth
        loading={rotateQr.isPending}
        onClick={confirmRotation}
      >
        {t('poster.replace')}
      </Button>
    </Section>
  );
}
