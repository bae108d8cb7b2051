import { enterCompany } from '../../pages/page.js';

// For each public page: sets up and gives a call that would succeed.
export function pageCalls({ approvedShop, database, guest }) {
  async function withAppIds() {
    await enterCompany(database, {
      apple_team_id: 'ABCDE12345',
      android_package: 'app.hanip',
      android_fingerprints: ['AB:CD'],
    });
    return { caller: guest };
  }

  return {
    'GET /': () => ({ caller: guest }),
    'GET /terms': () => ({ caller: guest }),
    'GET /location-terms': () => ({ caller: guest }),
    'GET /privacy': () => ({ caller: guest }),
    'GET /owner-terms': () => ({ caller: guest }),
    'GET /support': () => ({ caller: guest }),
    'GET /s/:id': async () => ({ caller: guest, ids: { id: (await approvedShop()).id } }),
    'GET /.well-known/apple-app-site-association': withAppIds,
    'GET /.well-known/assetlinks.json': withAppIds,
  };
}
