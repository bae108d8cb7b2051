import { useIsOnline } from '@hanip/client';
import { useTranslation } from 'react-i18next';
import Banner from './Banner';

// Says so when the data on screen could not be brought up to date.
export default function StaleBanner({ query, style }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) return <Banner icon="wifi-off" message={t('stale.offline')} style={style} />;
  if (!query.isError || query.isFetchNextPageError) return null;
  return (
    <Banner
      icon="cloud-alert-outline"
      message={t('stale.failed')}
      style={style}
      action={{ title: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}
