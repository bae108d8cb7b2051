import { useState } from 'react';
import { useUpdateMe } from '../api/accounts';
import { usePushRegistration } from '../api/push';
import useErrorToast from './useErrorToast';
import useLinks from './useLinks';

// Alerts are on only if the account wants them and this phone can receive them.
export default function useAlertsSetting(user, { onRefused }) {
  const { openSettings } = useLinks();
  const showError = useErrorToast();
  const updateMe = useUpdateMe();
  const [wasSentToSettings, setWasSentToSettings] = useState(false);
  const registration = usePushRegistration({
    refetchOnWindowFocus: wasSentToSettings ? 'always' : true,
  });

  const { notifyEnabled } = updateMe.isPending ? updateMe.variables : user;
  const canReceive = registration.data !== 'refused' && !registration.isLoadingError;

  async function setIsOn(isOn) {
    try {
      await updateMe.mutateAsync({ notifyEnabled: isOn });
      if (!isOn) return;
      const { data } = await registration.refetch({ throwOnError: true });
      if (data === 'refused') onRefused();
    } catch (error) {
      showError(error);
    }
  }

  function openPhoneSettings() {
    setWasSentToSettings(true);
    openSettings();
  }

  return { isOn: notifyEnabled && canReceive, setIsOn, openPhoneSettings };
}
