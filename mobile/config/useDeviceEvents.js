import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { deviceLanguage } from './i18n';

// Follows the phone's connection, foreground state and language.
export default function useDeviceEvents({ device, i18n }) {
  useEffect(
    () => device.network.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [device],
  );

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
