import { SECOND_MS } from '@hanip/rules';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { deviceLanguage } from './i18n';

const CHECK_OFFLINE_EVERY_MS = 10 * SECOND_MS;

// Follows the phone's connection, foreground state and language.
export default function useDeviceEvents({ apiUrl, device, i18n }) {
  useEffect(
    () => device.network.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [device],
  );

  // iOS can miss a reconnection made in the background, so a reply from our server overrules it.
  useEffect(() => {
    async function checkOffline() {
      if (onlineManager.isOnline() || !focusManager.isFocused()) return;
      if (await device.network.canReach(`${apiUrl}/health`)) onlineManager.setOnline(true);
    }

    const timer = setInterval(checkOffline, CHECK_OFFLINE_EVERY_MS);
    const unsubscribe = focusManager.subscribe(checkOffline);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [apiUrl, device]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      // Android changes language without restarting the app.
      if (deviceLanguage() !== i18n.language) i18n.changeLanguage(deviceLanguage());
    });
    return () => {
      subscription.remove();
      focusManager.setFocused(undefined);
    };
  }, [i18n]);
}
