import { camera, Scanner } from './camera';
import { choose, confirm } from './confirm';
import { watchControls } from './controls';
import { links } from './links';
import { location } from './location';
import { Map } from './map/Map';
import { Marker } from './map/Marker';
import { network } from './network';
import { openPhotos } from './photos';
import { connectPush } from './push';
import { SafeAreaProvider } from './SafeAreaProvider';

// Browsers that have opened the preview hold their tokens under these names.
const TOKEN_KEY = 'dev.sessionToken';
const ENDED_KEY = 'dev.endedTokens';

const tokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
  readEnded: async () => JSON.parse(localStorage.getItem(ENDED_KEY)) ?? [],
  writeEnded: async (tokens) => localStorage.setItem(ENDED_KEY, JSON.stringify(tokens)),
};

// The same parts as mobile/device/index.js, for a browser.
export async function openBrowserDevice(devServices) {
  // On a phone, permissions change in Settings, and then the app returns to the foreground.
  watchControls(
    (controls) => [controls.location, controls.camera, controls.notifications],
    () => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
  );

  return {
    SafeAreaProvider,
    Map,
    Marker,
    Scanner,
    camera,
    location,
    network,
    tokenStore,
    links,
    confirm,
    choose,
    haptics: { success() {} },
    photos: await openPhotos(),
    push: connectPush(devServices),
    platform: 'ios',
  };
}
