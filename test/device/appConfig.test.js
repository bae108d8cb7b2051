import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const MOBILE = path.dirname(require.resolve('@hanip/mobile/package.json'));

// The config as a build sees it, after every plugin has run.
async function introspect(settings) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: MOBILE,
      env: { EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...settings },
    },
  );
  return JSON.parse(stdout);
}

describe('the API address', () => {
  test('must be set', async () => {
    await expect(introspect({})).rejects.toThrow('EXPO_PUBLIC_API_URL is not set');
  });

  test.each(['api.example.com', 'http://api.example.com', 'https://example.com/api'])(
    'cannot be %s',
    async (address) => {
      await expect(introspect({ EXPO_PUBLIC_API_URL: address })).rejects.toThrow(
        'EXPO_PUBLIC_API_URL must be an https address with no path',
      );
    },
  );

  test('may have a port and a closing slash', async () => {
    const config = await introspect({ EXPO_PUBLIC_API_URL: 'https://api.example.com:8443/' });

    expect(config.name).toBe('Hanip');
  });
});

describe('a build', () => {
  let config;
  let manifest;

  beforeAll(async () => {
    config = await introspect({
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      GOOGLE_MAPS_API_KEY: 'maps-key',
      GOOGLE_SERVICES_FILE: '/keys/google-services.json',
      BUILD_NUMBER: '7',
    });
    manifest = config._internal.modResults.android.manifest.manifest;
  });

  const isPermission = (key) => key.endsWith('UsageDescription');

  test('asks iOS for nothing that the app does not use', () => {
    expect(Object.keys(config.ios.infoPlist).filter(isPermission).sort()).toEqual([
      'NSCameraUsageDescription',
      // Expo adds this for debug builds, with a build step that removes it from a release.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('asks Android for nothing that the app does not use', () => {
    const asked = manifest['uses-permission']
      .map((element) => element.$)
      .filter((attributes) => attributes['tools:node'] !== 'remove')
      .map((attributes) => attributes['android:name']);

    expect(asked.sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      // Up to Android 9, the picker takes no photo without it.
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  describe.each([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('explains %s', (key) => {
    test('in English', () => {
      expect(config.ios.infoPlist[key]).toMatch(/^Hanip /);
    });

    test('in Korean', () => {
      expect(config.locales.ko.ios[key]).toMatch(/\p{Script=Hangul}/u);
    });
  });

  test('has the id that the server addresses alerts to', () => {
    expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
      'app.hanip',
      'app.hanip',
    ]);
  });

  test('takes its maps key from the environment', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
  });

  test('takes its push settings from the environment', () => {
    expect(config.android.googleServicesFile).toBe('/keys/google-services.json');
  });

  test('takes its number from the environment', () => {
    expect([config.ios.buildNumber, config.android.versionCode]).toEqual(['7', 7]);
  });
});
