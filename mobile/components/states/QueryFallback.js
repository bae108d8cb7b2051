import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import EmptyState from './EmptyState';
import FailedState from './FailedState';

// What stands in for a query's data while it has none: offline, failed or loading.
export default function QueryFallback({ query, skeleton, compact }) {
  const { t } = useTranslation();
  useAnnouncement(query.isPaused && t('errors.OFFLINE'));

  if (query.isPaused) {
    return (
      <EmptyState
        icon="wifi-off"
        message={t('errors.OFFLINE')}
        hint={t('stale.waiting')}
        compact={compact}
      />
    );
  }
  if (query.isError) {
    return <FailedState error={query.error} onRetry={() => query.refetch()} compact={compact} />;
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {skeleton}
    </View>
  );
}
