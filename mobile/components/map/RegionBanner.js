import { DEFAULT_CENTRE } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import { useIsRegionClosed } from '../../api/map';
import Banner from '../states/Banner';

export default function RegionBanner({ centre, onGoTo }) {
  const { t } = useTranslation();
  const isClosed = useIsRegionClosed(centre);
  if (!isClosed) return null;

  return (
    <Banner
      icon="map-clock-outline"
      message={t('map.regionClosed')}
      action={{ title: t('map.seeDefaultArea'), onPress: () => onGoTo(DEFAULT_CENTRE) }}
    />
  );
}
