import { Button, Center, VisuallyHidden } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState';

// Also shows when the charts' file can't be fetched, as after a new release.
export default function CrashView() {
  const { t } = useTranslation();

  return (
    <Center component="main" mih="100dvh">
      <VisuallyHidden component="h1">{t('frame.fullName')}</VisuallyHidden>
      <EmptyState
        role="alert"
        icon={mdiAlertCircleOutline}
        title={t('states.failedTitle')}
        message={t('states.crashed')}
        action={<Button onClick={() => window.location.reload()}>{t('states.reload')}</Button>}
      />
    </Center>
  );
}
