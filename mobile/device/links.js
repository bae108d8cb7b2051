import { openSettings, openURL, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

export const links = {
  openSettings: () => openSettings(),
  openDirections: (place) => openURL(directionsUrl(place)),

  // The switch for the whole phone is not on the app's own page. Only Android can open it.
  openLocationSettings() {
    if (Platform.OS === 'ios') return openSettings();
    return sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  },
};

function directionsUrl({ name, lat, lng }) {
  if (Platform.OS === 'ios') return `maps://?daddr=${lat},${lng}&dirflg=w`;

  // A geo: address opens whichever maps app the user prefers. Its label ends at a bracket.
  const label = encodeURIComponent(name.replace(/[()]/g, ' ').trim());
  return `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}
