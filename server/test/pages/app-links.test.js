import { beforeEach, describe, expect, test } from 'vitest';
import { stackForThisFile } from '../support/vitest.js';
import { enterCompany } from './page.js';

const { database, guest } = stackForThisFile();

beforeEach(() => enterCompany(database));

describe('app links', () => {
  const FOR_IOS = '/.well-known/apple-app-site-association';
  const FOR_ANDROID = '/.well-known/assetlinks.json';

  test.each([FOR_IOS, FOR_ANDROID])('have no %s until the ids are entered', async (path) => {
    expect(await guest.get(path)).toBeRefused(404, 'NOT_FOUND');
  });

  test("give the iOS app only shops' links", async () => {
    await enterCompany(database, { apple_team_id: 'ABCDE12345' });

    const { body } = await guest.get(FOR_IOS).expect('Content-Type', /^application\/json/);

    expect(body.applinks.details).toEqual([
      { appIDs: ['ABCDE12345.app.hanip'], components: [{ '/': '/s/*' }] },
    ]);
  });

  test('name the Android app and its certificates', async () => {
    await enterCompany(database, { android_package: 'app.hanip', android_fingerprints: ['AB:CD'] });

    const { body } = await guest.get(FOR_ANDROID).expect('Content-Type', /^application\/json/);

    expect(body).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'app.hanip',
          sha256_cert_fingerprints: ['AB:CD'],
        },
      },
    ]);
  });
});
