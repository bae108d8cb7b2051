import { Button, Center, Stack, Text } from '@mantine/core';
import { mdiCheck, mdiTimerSand } from '@mdi/js';
import QRCode from 'qrcode';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useHref } from 'react-router';
import EmptyState from '../../../shared/components/EmptyState';
import { useCounters } from '../../api/counters';
import CopyLink from '../CopyLink';

export default function Invitation({ shop, invitation, onRetry, onDone }) {
  const { t } = useTranslation();
  const countersQuery = useCounters(shop.id);
  const counter = countersQuery.data?.find(({ id }) => id === invitation.id);
  // Browsers never send what follows the #, so the code reaches no log and no link preview.
  const link = window.location.origin + useHref(`/pair#${invitation.pairingCode}`);

  // The server knows that the link was used, but not whether its reply reached the device.
  if (counter?.paired) {
    return (
      <EmptyState
        role="status"
        icon={mdiCheck}
        title={t('counters.pairedTitle')}
        message={t('counters.paired')}
        action={<Button onClick={onDone}>{t('counters.done')}</Button>}
      />
    );
  }

  // The server lists no counter whose link has run out, or that was removed on another device.
  if (countersQuery.isSuccess && !counter) {
    return (
      <EmptyState
        role="status"
        icon={mdiTimerSand}
        title={t('counters.expiredTitle')}
        message={t('counters.expired')}
        action={<Button onClick={onRetry}>{t('common.retry')}</Button>}
      />
    );
  }

  return (
    <Stack gap="xs">
      <Text size="sm">{t('counters.instructions')}</Text>
      <Center>
        <QrCode text={link} label={t('counters.qr')} />
      </Center>
      <CopyLink link={link} />
    </Stack>
  );
}

function QrCode({ text, label }) {
  const canvas = useRef(null);

  useEffect(() => {
    QRCode.toCanvas(canvas.current, text, { width: 240 });
  }, [text]);

  return <canvas ref={canvas} role="img" aria-label={label} />;
}
