import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IconButton from '../IconButton';
import usePosition from '../location/usePosition';
import { useLocationPermission } from '../permissions';
import { shadows } from '../themes';
import { showToast } from '../Toasts';

export default function LocateButton({ onLocate }) {
  const { t } = useTranslation();
  const position = usePosition();
  const location = useLocationPermission();

  function locate() {
    if (position) onLocate(position);
    else if (location.granted) showToast(t('map.locating'));
    else if (location.canAsk) location.ask();
    else location.openSettings();
  }

  return (
    <IconButton
      icon={position ? 'crosshairs-gps' : 'crosshairs-question'}
      label={t('map.locate')}
      fill="white"
      onPress={locate}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { boxShadow: shadows.floating },
});
