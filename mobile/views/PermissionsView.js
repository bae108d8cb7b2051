import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useDispatch } from 'react-redux';
import NearbyPicture from '../components/auth/NearbyPicture';
import WelcomeStep from '../components/auth/WelcomeStep';
import Button from '../components/Button';
import Explanation from '../components/Explanation';
import { useLocationPermission } from '../components/permissions';
import { useErrorToast } from '../components/Toasts';
import useDevice from '../hooks/useDevice';
import useDoubleTapLock from '../hooks/useDoubleTapLock';
import { permissionsSeen } from '../redux/slices/account.slice';

const HEIGHT_WITH_PICTURE = 800;

const PERMISSION_ICONS = {
  location: 'map-marker-radius-outline',
  camera: 'camera-outline',
  photos: 'image-outline',
  alerts: 'bell-outline',
};

// Lists every permission, and asks for location and notifications. The others wait until they are
// needed. Whatever the answers, the map comes next: it and Settings say what a refusal turned off.
export default function PermissionsView() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { height } = useWindowDimensions();
  const location = useLocationPermission();
  const { push } = useDevice();
  const showError = useErrorToast();
  const hasJustAppeared = useDoubleTapLock();

  async function askForAlerts() {
    await push.requestPermission().catch(showError);
    dispatch(permissionsSeen());
  }

  // It appears where "Agree and continue" was, so it must not take the second tap of a double tap.
  const button = (
    <Button
      title={t('permissions.continue')}
      busy={location.wasAsked}
      locked={hasJustAppeared}
      onPress={() => location.ask(undefined, { onSettled: askForAlerts })}
    />
  );

  return (
    <WelcomeStep title={t('permissions.title')} lead={t('permissions.optional')} actions={button}>
      {Object.entries(PERMISSION_ICONS).map(([name, icon]) => (
        <Explanation
          key={name}
          icon={icon}
          title={t(`permissions.${name}Title`)}
          detail={t(`permissions.${name}Reason`)}
        />
      ))}
      {height >= HEIGHT_WITH_PICTURE && <NearbyPicture />}
    </WelcomeStep>
  );
}
