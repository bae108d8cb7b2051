import { TEST_CUSTOMER } from '../../../../dev/demo/data/people.mjs';
import { startDevServices } from '../../../../dev/services/dev-services.mjs';
import { test as base } from '../../support/test.js';
import { Phone } from './phone.js';
import { servePreview } from './preview-site.js';

export { expect } from '../../support/test.js';

function originOf(server) {
  return `http://127.0.0.1:${server.address().port}`;
}

export const test = base.extend({
  // The exported preview and the dev services, joined to the stack as `npm run dev` joins them.
  previewUrl: [
    async ({ stack }, provide) => {
      const site = await servePreview();
      const services = await startDevServices({
        host: '127.0.0.1',
        port: 0,
        origins: [originOf(site)],
        database: stack.database,
        getApiPort: () => new URL(stack.server.url).port,
        customer: TEST_CUSTOMER,
      });

      await stack.server.stop();
      await stack.server.start(
        stack.settingsWith({ CORS_ORIGINS: originOf(site), PUSH_RELAY_URL: originOf(services) }),
      );

      await provide(`${originOf(site)}/?services=${services.address().port}`);

      for (const server of [site, services]) server.close().closeAllConnections();
    },
    { scope: 'worker' },
  ],

  phone: async ({ context, page, previewUrl }, provide) => {
    // A development build looks for Metro's sockets, and an export has no Metro behind it.
    await context.routeWebSocket(/\/(hot|message)$/, () => {});
    await provide(new Phone({ page, previewUrl }));
  },
});
