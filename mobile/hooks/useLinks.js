import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toasts';
import useDevice from './useDevice';

// Hands over to other apps, and says so when one won't open.
export default function useLinks() {
  const { t } = useTranslation();
  const { links } = useDevice();

  return {
    openSettings: () => links.openSettings().catch(() => showToast(t('errors.SETTINGS_FAILED'))),
    openDirections: ({ name, lat, lng }) =>
      links
        .openDirections({ name, lat, lng })
        .catch(() => showToast(t('errors.DIRECTIONS_FAILED'))),
  };
}
