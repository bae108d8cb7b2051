import { DEFAULT_CENTRE } from '@hanip/rules';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsServed } from '../../api/map';
import Banner from '../states/Banner';

export default function RegionBanner({ centre, onGoTo }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isClosed = useIsServed(centre, { enabled: isFocused }) === false;
  const isDefaultAreaOpen = useIsServed(DEFAULT_CENTRE, { enabled: isFocused && isClosed });
  if (!isClosed) return null;

  const seeDefaultArea = { title: t('map.seeDefaultArea'), onPress: () => onGoTo(DEFAULT_CENTRE) };
  return (
    <Banner
      icon="map-clock-outline"
      message={t('map.regionClosed')}
      action={isDefaultAreaOpen && seeDefaultArea}
    />
  );
}
