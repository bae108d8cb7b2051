// Without these, Expo calls its own servers and announces itself on the network.
export const EXPO_OFFLINE_SETTINGS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
