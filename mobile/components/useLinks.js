import { useTranslation } from 'react-i18next';
import useDevice from '../hooks/useDevice';
import { showToast } from './Toasts';

// Opens the phone's settings, and says so when they won't open.
export default function useLinks() {
  const { t } = useTranslation();
  const { links } = useDevice();
  const showSettingsFailure = () => showToast(t('errors.SETTINGS_FAILED'));

  return {
    openSettings: () => links.openSettings().catch(showSettingsFailure),
    openLocationSettings: () => links.openLocationSettings().catch(showSettingsFailure),
  };
}
