import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toasts';
import useDevice from './useDevice';

// Hands over to other apps, and says so when one won't open.
export default function useLinks() {
  const { t } = useTranslation();
  const { links } = useDevice();
  const showSettingsFailure = () => showToast(t('errors.SETTINGS_FAILED'));

  return {
    openSettings: () => links.openSettings().catch(showSettingsFailure),
    openLocationSettings: () => links.openLocationSettings().catch(showSettingsFailure),
    openDirections: ({ name, lat, lng }) =>
      links
        .openDirections({ name, lat, lng })
        .catch(() => showToast(t('errors.DIRECTIONS_FAILED'))),
  };
}
