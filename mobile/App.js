import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import CrashBoundary from './components/layout/CrashBoundary';
import { fontFiles } from './components/themes';
import Toasts from './components/Toasts';
import createServices from './config/services';
import useDeviceEvents from './config/useDeviceEvents';
import { ServicesContext } from './hooks/useServices';
import Navigation from './Navigation';

SplashScreen.preventAutoHideAsync();

export default function App({ apiUrl, device }) {
  const [services] = useState(() => createServices({ apiUrl, device }));
  const { i18n, store, storePersistor, queryClient, persistOptions, account } = services;
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  useDeviceEvents(services);
  useEffect(() => account.keepRecovering(), [account]);

  // The splash screen stays up until the fonts are in and the last sign-in is restored.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <device.SafeAreaProvider>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <Provider store={store}>
              <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
                <StatusBar style="dark" />
                <PersistGate persistor={storePersistor} onBeforeLift={account.restore}>
                  <CrashBoundary>
                    <Navigation onReady={SplashScreen.hide} />
                  </CrashBoundary>
                </PersistGate>
                <Toasts />
              </PersistQueryClientProvider>
            </Provider>
          </I18nextProvider>
        </ServicesContext>
      </device.SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
