import { applicationId } from 'expo-application';
import {
  addEventListener,
  canOpenURL,
  clearInitialURL,
  getLinkingURL,
  openSettings,
  openURL,
  sendIntent,
} from 'expo-linking';
import { Platform, Share } from 'react-native';

// Google Maps has no walking routes in Korea, so most people use one of these. The native build
// must declare each scheme, or the phone reports its app as missing.
const KOREAN_MAP_APPS = ['naver', 'kakao'];

const DIRECTIONS_URLS = {
  naver: ({ name, lat, lng }) =>
    `nmap://route/walk?dlat=${lat}&dlng=${lng}&dname=${encodeURIComponent(name)}&appname=${applicationId}`,
  kakao: ({ lat, lng }) => `kakaomap://route?ep=${lat},${lng}&by=foot`,
  apple: ({ lat, lng }) => `maps://?daddr=${lat},${lng}&dirflg=w`,

  // A geo: address opens whichever maps app the user prefers. Its label ends at a bracket.
  android({ name, lat, lng }) {
    const label = encodeURIComponent(name.replace(/[()]/g, ' ').trim());
    return `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
  },
};

export const links = {
  openPage: (url) => openURL(url),

  openSettings: () => openSettings(),

  // The switch for the whole phone is not on the app's own page. Only Android can open it.
  openLocationSettings() {
    if (Platform.OS === 'ios') return openSettings();
    return sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  },

  // The installed apps that can give directions to the place, with the phone's own last.
  async findMapApps(place) {
    const apps = [];
    for (const app of KOREAN_MAP_APPS) {
      // iOS rejects the question for a scheme that the build doesn't declare, as in Expo Go.
      if (await canOpenURL(DIRECTIONS_URLS[app](place)).catch(() => false)) apps.push(app);
    }
    return [...apps, Platform.OS === 'ios' ? 'apple' : 'android'];
  },

  openDirections: (place, app) => openURL(DIRECTIONS_URLS[app](place)),

  call: (phone) => openURL(`tel:${phone.replace(/[^+\d]/g, '')}`),

  // A link goes inside the message, since Android's sheet ignores a separate `url`.
  share: (message) => Share.share({ message }),

  onOpen(handler) {
    function open({ url }) {
      // The library keeps the link, and would give it to the next subscriber too.
      clearInitialURL();
      handler(url);
    }

    const subscription = addEventListener('url', open);
    // A link that started the app came before any listener.
    const url = getLinkingURL();
    if (url) open({ url });
    return () => subscription.remove();
  },
};
