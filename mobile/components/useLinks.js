import { DOCUMENT_PATHS } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import useDevice from '../hooks/useDevice';
import useServices from '../hooks/useServices';
import { showToast } from './Toasts';

// Opens the phone's settings and our public documents, and says so when they won't open.
export default function useLinks() {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { apiUrl } = useServices();
  const showSettingsFailure = () => showToast(t('errors.SETTINGS_FAILED'));

  return {
    openSettings: () => links.openSettings().catch(showSettingsFailure),
    openLocationSettings: () => links.openLocationSettings().catch(showSettingsFailure),
    // Takes a key of DOCUMENT_PATHS.
    openDocument: (name) =>
      links
        .openPage(apiUrl + DOCUMENT_PATHS[name])
        .catch(() => showToast(t('errors.BROWSER_FAILED'))),
  };
}
