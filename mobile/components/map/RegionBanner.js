import { useTranslation } from 'react-i18next';
import { useIsRegionClosed } from '../../api/map';
import useMapCentre from '../../hooks/useMapCentre';
import Banner from '../states/Banner';

export default function RegionBanner() {
  const { t } = useTranslation();
  const isClosed = useIsRegionClosed(useMapCentre());
  return isClosed && <Banner icon="map-clock-outline" message={t('map.regionClosed')} />;
}
