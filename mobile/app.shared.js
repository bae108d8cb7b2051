const { withDangerousMod } = require('expo/config-plugins');
const systemTexts = require('./device/systemTexts.json');
const { version } = require('./package.json');

const GOLD = '#F2BB26';
const ORANGE = '#FF8C00';

// Libraries and Expo's template ask for these, for features that Hanip does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

// Naver Map and Kakao Map. A phone says whether an app is installed only if the build names it.
const MAP_APP_SCHEMES = ['nmap', 'kakaomap'];

// The Expo config of every build. `assets` is the way to mobile/assets from the project's folder.
function describeApp({ id, assets }) {
  const buildNumber = process.env.BUILD_NUMBER ?? '1';

  return {
    name: 'Hanip',
    slug: 'hanip',
    scheme: 'hanip',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: `${assets}/icon.png`,
    locales: {
      en: { ios: systemTexts.en.ios },
      ko: { ios: systemTexts.ko.ios, android: systemTexts.ko.android },
    },
    ios: {
      bundleIdentifier: id,
      buildNumber,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...systemTexts.en.ios, LSApplicationQueriesSchemes: MAP_APP_SCHEMES },
    },
    android: {
      package: id,
      versionCode: Number(buildNumber),
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${assets}/adaptive-icon.png`,
        monochromeImage: `${assets}/adaptive-icon.png`,
        backgroundColor: GOLD,
      },
    },
    plugins: [
      [
        'expo-build-properties',
        {
          // Built with Xcode 27, an app without the scene life cycle crashes at launch.
          ios: { enableSceneSupport: true },
          android: {
            manifestQueries: {
              intent: MAP_APP_SCHEMES.map((scheme) => ({ action: 'VIEW', data: { scheme } })),
            },
          },
        },
      ],
      ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
      ['expo-image-picker', { microphonePermission: false }],
      ['expo-localization', { supportedLocales: Object.keys(systemTexts) }],
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // The library always links Core Motion, so the App Store wants a reason for it.
          motionUsagePermission: systemTexts.en.ios.NSMotionUsageDescription,
        },
      ],
      ['expo-notifications', { icon: `${assets}/notification-icon.png`, color: ORANGE }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        // Any wider, and Android's round mask cuts the wordmark.
        { image: `${assets}/splash.png`, imageWidth: 170, backgroundColor: GOLD },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
      withMapsKeyRequired,
    ],
  };
}

// With no key, Android crashes when the map opens. This runs only as its project is generated.
function withMapsKeyRequired(config) {
  return withDangerousMod(config, [
    'android',
    (androidConfig) => {
      if (process.env.GOOGLE_MAPS_API_KEY) return androidConfig;
      throw new Error('GOOGLE_MAPS_API_KEY is not set. An Android build needs it to show the map.');
    },
  ]);
}

module.exports = { describeApp };
