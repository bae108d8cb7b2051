import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDispatch } from 'react-redux';
import AuthScreen from '../components/auth/AuthScreen';
import NearbyPicture from '../components/auth/NearbyPicture';
import Button from '../components/Button';
import Explanation from '../components/Explanation';
import { useLocationPermission } from '../components/permissions';
import Text from '../components/Text';
import { useErrorToast } from '../components/Toasts';
import useDevice from '../hooks/useDevice';
import { permissionsSeen } from '../redux/slices/account.slice';

const HEIGHT_WITH_PICTURE = 800;

// Whatever the answers, the map comes next: it and Settings say what a refusal has turned off.
export default function PermissionsView() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { height } = useWindowDimensions();
  const location = useLocationPermission();
  const { push } = useDevice();
  const showError = useErrorToast();

  async function askForAlerts() {
    await push.requestPermission().catch(showError);
    dispatch(permissionsSeen());
  }

  return (
    <AuthScreen title={t('permissions.title')}>
      {height >= HEIGHT_WITH_PICTURE && <NearbyPicture />}
      <Explanation
        icon="map-marker-radius-outline"
        title={t('permissions.locationTitle')}
        detail={t('permissions.locationReason')}
      />
      <Explanation
        icon="bell-outline"
        title={t('permissions.alertsTitle')}
        detail={t('permissions.alertsReason')}
      />
      <Text centred size="small" color="quiet" style={styles.footnote}>
        {t('permissions.later')}
      </Text>
      <Button
        title={t('permissions.continue')}
        busy={location.wasAsked}
        onPress={() => location.ask(undefined, { onSettled: askForAlerts })}
      />
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: 'auto' },
});
