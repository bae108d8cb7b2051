// Generates both native projects, which needs no SDK, and reads what Xcode and Gradle would.
import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { APP_SCHEME } from '@hanip/rules';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const ROOT = path.resolve(import.meta.dirname, '../..');
const SOURCES = ['package.json', 'app.config.js', 'app.shared.js', 'assets', 'device'];

let project;

// On a copy, since prebuild also rewrites package.json.
beforeAll(async () => {
  project = await mkdtemp(path.join(tmpdir(), 'hanip-prebuild-'));
  for (const name of SOURCES) {
    await cp(path.join(ROOT, 'mobile', name), path.join(project, name), { recursive: true });
  }
  await symlink(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'));

  const expo = path.join(ROOT, 'node_modules/expo/bin/cli');
  await promisify(execFile)(process.execPath, [expo, 'prebuild', '--no-install'], {
    cwd: project,
    env: {
      PATH: process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      GOOGLE_MAPS_API_KEY: 'maps-key',
    },
  });
});

afterAll(() => rm(project, { recursive: true }));

// A generated file, without the white space between its tags.
async function generated(file) {
  const text = await readFile(path.join(project, file), 'utf8');
  return text.replace(/>\s+</g, '><');
}

describe('the iOS project', () => {
  const INFO_PLIST = 'ios/Hanip/Info.plist';

  test('has the scene life cycle', async () => {
    expect(await generated(INFO_PLIST)).toContain(
      '<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>',
    );
  });

  test("opens the server's links", async () => {
    expect(await generated('ios/Hanip/Hanip.entitlements')).toContain(
      '<key>com.apple.developer.associated-domains</key><array><string>applinks:api.example.com</string>',
    );
  });

  test("opens the app's scheme", async () => {
    expect(await generated(INFO_PLIST)).toContain(
      `<key>CFBundleURLSchemes</key><array><string>${APP_SCHEME}</string>`,
    );
  });

  test('gives a reason for motion data', async () => {
    expect(await generated(INFO_PLIST)).toContain(
      '<key>NSMotionUsageDescription</key><string>Hanip ',
    );
  });

  test('gives that reason in Korean too', async () => {
    expect(await generated('ios/Hanip/Supporting/ko.lproj/InfoPlist.strings')).toMatch(
      /NSMotionUsageDescription"? = "\p{Script=Hangul}/u,
    );
  });

  test('may ask whether Naver Map and Kakao Map are installed', async () => {
    expect(await generated(INFO_PLIST)).toContain(
      '<key>LSApplicationQueriesSchemes</key><array><string>nmap</string><string>kakaomap</string>',
    );
  });
});

describe('the Android project', () => {
  const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

  test.each(['nmap', 'kakaomap'])('may ask which app opens %s links', async (scheme) => {
    const [queries] = (await generated(MANIFEST)).match(/<queries>.*<\/queries>/);

    expect(queries).toContain(
      `<action android:name="android.intent.action.VIEW"/><data android:scheme="${scheme}"/>`,
    );
  });

  test("opens shops' links, verified with the server", async () => {
    const [filter] = (await generated(MANIFEST)).match(
      /<intent-filter android:autoVerify="true".*?<\/intent-filter>/,
    );

    expect(filter).toContain(
      '<data android:scheme="https" android:host="api.example.com" android:pathPrefix="/s/"/>',
    );
    expect(filter).toContain('android.intent.category.BROWSABLE');
  });

  test("opens the app's scheme", async () => {
    expect(await generated(MANIFEST)).toContain(`<data android:scheme="${APP_SCHEME}"/>`);
  });

  test('has a Korean launcher name', async () => {
    expect(await generated(MANIFEST)).toContain('android:label="@string/app_name"');
    expect(await generated('android/app/src/main/res/values-b+ko/strings.xml')).toContain(
      '<string name="app_name">"한입"</string>',
    );
  });
});
