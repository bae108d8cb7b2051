import { test as base } from '../../support/test.js';
import { OwnerCenter } from './owner-center.js';

export { expect } from '../../support/test.js';

// Chromium logs most violations by itself, but not one that the page's own code catches.
function logPolicyViolations() {
  document.addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) => {
    console.error(`Content security policy: ${violatedDirective} blocked ${blockedURI}`);
  });
}

export const test = base.extend({
  viewport: { width: 360, height: 740 },
  // Far from Seoul, so that a time shown in the browser's own zone fails.
  timezoneId: 'America/Los_Angeles',
  // Every test downloads the scripts anew, and the server would compress them each time.
  extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
  // Drawing animations costs time, and axe would measure colours in the middle of a fade. Tests of
  // what motion could spoil, such as a double press, turn it back on.
  reducedMotion: 'reduce',

  center: async ({ context, page, stack }, provide) => {
    await context.addInitScript(logPolicyViolations);
    await provide(new OwnerCenter(page, stack.server.url));
  },
});
