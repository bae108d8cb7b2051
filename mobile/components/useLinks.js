import { DOCUMENT_PATHS } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import useDevice from '../hooks/useDevice';
import useServices from '../hooks/useServices';
import { useChoose } from './modals/useConfirm';
import { showToast } from './Toasts';

// Hands over to the phone's settings and its other apps, and says so when that fails.
export default function useLinks() {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { apiUrl } = useServices();
  const choose = useChoose();
  const showFailure = (code, details) => () => showToast(t(`errors.${code}`, details));

  async function openMapApp(place) {
    const apps = await links.findMapApps(place);
    const labels = apps.map((app) => t(`shop.mapApps.${app}`));
    const index = apps.length === 1 ? 0 : await choose({ title: t('shop.directions'), labels });
    if (index !== null) await links.openDirections(place, apps[index]);
  }

  return {
    openSettings: () => links.openSettings().catch(showFailure('SETTINGS_FAILED')),
    openLocationSettings: () => links.openLocationSettings().catch(showFailure('SETTINGS_FAILED')),
    // Takes a key of DOCUMENT_PATHS.
    openDocument: (name) =>
      links.openPage(apiUrl + DOCUMENT_PATHS[name]).catch(showFailure('BROWSER_FAILED')),
    openDirections: ({ name, lat, lng }) =>
      openMapApp({ name, lat, lng }).catch(showFailure('DIRECTIONS_FAILED')),
    // iOS reports a call that the user cancels as a failure too, so the message must fit both.
    call: (phone) => links.call(phone).catch(showFailure('CALL_FAILED', { phone })),
    writeTo: (email) =>
      links.openPage(`mailto:${email}`).catch(showFailure('MAIL_FAILED', { email })),
    share: (message) => links.share(message).catch(showFailure('SHARE_FAILED')),
  };
}
