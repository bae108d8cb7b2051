import { ALERT_CHANNEL_ID, DEFAULT_LANGUAGE, REQUEST_TIMEOUT_MS } from '@hanip/rules';
import { getLocales } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import systemTexts from './systemTexts.json';

export const pushService = {
  // Call it only when the user asks for alerts: Android takes a second refusal as final.
  async requestPermission() {
    // Android asks for permission only once the app has a channel.
    if (Platform.OS === 'android') await createChannel();
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  },

  // Gives the platform's own token, or null while the phone refuses alerts. It never prompts.
  async register() {
    const { granted } = await Notifications.getPermissionsAsync();
    if (!granted) return null;
    if (Platform.OS === 'android') await createChannel();

    // With no network, the platform never answers.
    const token = await pTimeout(Notifications.getDevicePushTokenAsync(), {
      milliseconds: REQUEST_TIMEOUT_MS,
    });
    return token.data;
  },

  // Takes this app's alerts out of the phone's tray.
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  // The system shows nothing while the app is open, so showing the alert is up to the handler.
  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const { data, title, body } = notification.request.content;
      if (data?.shopId) handler({ shopId: data.shopId, title, body });
    });
    return () => subscription.remove();
  },

  onOpen(handler) {
    function open(tap) {
      // The library keeps the latest tap, and would give it to the next subscriber too.
      Notifications.clearLastNotificationResponse();
      const { data } = tap.notification.request.content;
      if (data?.shopId) handler({ shopId: data.shopId });
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    // A tap that started the app came before any listener.
    const earlierTap = Notifications.getLastNotificationResponse();
    if (earlierTap) open(earlierTap);
    return () => subscription.remove();
  },
};

function createChannel() {
  const texts = systemTexts[getLocales()[0].languageCode] ?? systemTexts[DEFAULT_LANGUAGE];
  return Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: texts.alertChannel,
    importance: Notifications.AndroidImportance.HIGH,
  });
}
