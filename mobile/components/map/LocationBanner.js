import { useTranslation } from 'react-i18next';
import { useLocationPermission } from '../permissions';
import Banner from '../states/Banner';

export default function LocationBanner({ openedOnLastViewport }) {
  const { t } = useTranslation();
  const location = useLocationPermission();
  if (!location.isKnown || location.granted) return null;

  const allow = { title: t('map.allowLocation'), onPress: () => location.ask() };
  const settings = {
    title: t('map.settings'),
    'aria-label': t('common.openSettings'),
    onPress: location.openSettings,
  };

  return (
    <Banner
      icon="map-marker-off-outline"
      message={
        openedOnLastViewport ? t('map.locationOffLastArea') : t('map.locationOffDefaultArea')
      }
      action={location.status === 'undetermined' ? allow : settings}
    />
  );
}
