import { Button } from '@mantine/core';
import { mdiAlertCircleOutline, mdiWifiOff } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../config/errorMessages';
import EmptyState from './EmptyState';
import Skeletons from './Skeletons';

// Draws a query's data, or says why there is none yet.
export default function QueryState({ query, skeletonHeights, children: draw }) {
  const { t } = useTranslation();

  if (query.data !== undefined) return draw(query.data);
  if (query.isPaused) {
    return (
      <EmptyState
        role="status"
        icon={mdiWifiOff}
        title={t('states.offlineTitle')}
        message={t('states.offlineWaiting')}
      />
    );
  }
  if (query.isError) {
    const canRetry = query.error.code !== 'NOT_FOUND';
    return (
      <EmptyState
        role="alert"
        icon={mdiAlertCircleOutline}
        title={t('states.failedTitle')}
        message={errorMessage(query.error)}
        action={canRetry && <Button onClick={() => query.refetch()}>{t('common.retry')}</Button>}
      />
    );
  }
  return <Skeletons heights={skeletonHeights} />;
}
