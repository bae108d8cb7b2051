import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

export const links = {
  openSettings: () => openSettings(),
  openDirections: (place) => openURL(directionsUrl(place)),
};

function directionsUrl({ name, lat, lng }) {
  if (Platform.OS === 'ios') return `maps://?daddr=${lat},${lng}&dirflg=w`;

  // A geo: address opens whichever maps app the user prefers. Its label ends at a bracket.
  const label = encodeURIComponent(name.replace(/[()]/g, ' ').trim());
  return `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}
