import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useUpdateMe } from '../../api/accounts';
import { usePushRegistration } from '../../api/push';
import useErrorToast from '../../hooks/useErrorToast';
import useLinks from '../../hooks/useLinks';

// Alerts are on only if the account wants them and this phone can receive them.
export default function useAlertsSetting(user, { onRefused }) {
  const { openSettings } = useLinks();
  const showError = useErrorToast();
  const updateMe = useUpdateMe();
  const { data: registration, isLoadingError, refetch: register } = usePushRegistration();
  const [isInPhoneSettings, setIsInPhoneSettings] = useState(false);

  useEffect(() => {
    if (!isInPhoneSettings) return;
    return focusManager.subscribe((isBack) => {
      if (!isBack) return;
      setIsInPhoneSettings(false);
      register();
    });
  }, [isInPhoneSettings, register]);

  const { notifyEnabled } = updateMe.isPending ? updateMe.variables : user;
  const canReceive = registration !== 'refused' && !isLoadingError;

  async function setIsOn(isOn) {
    try {
      await updateMe.mutateAsync({ notifyEnabled: isOn });
      if (!isOn) return;
      const { data } = await register({ throwOnError: true });
      if (data === 'refused') onRefused();
    } catch (error) {
      showError(error);
    }
  }

  function openPhoneSettings() {
    setIsInPhoneSettings(true);
    openSettings();
  }

  return { isOn: notifyEnabled && canReceive, setIsOn, openPhoneSettings };
}
