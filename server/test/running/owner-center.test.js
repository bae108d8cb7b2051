import { expect, test } from 'vitest';
import { stackForThisFile } from '../support/vitest.js';

// These need the owner center's build as well as the server's.
const { guest } = stackForThisFile();

async function openPage(path = '/owner-center/') {
  const { headers, text } = await guest.get(path).expect(200);
  const policy = headers['content-security-policy'];
  return { headers, html: text, policy, nonce: policy.match(/'nonce-(.+?)'/)[1] };
}

test('the page may load and call only its own server, and runs no inline script', async () => {
  const { policy, nonce } = await openPage();

  expect(policy.split(';').toSorted()).toEqual([
    "base-uri 'none'",
    "connect-src 'self'",
    "default-src 'none'",
    "font-src 'self'",
    "form-action 'self'",
    "frame-ancestors 'none'",
    "img-src 'self' blob: data:",
    "script-src 'self'",
    `style-src 'self' 'nonce-${nonce}'`,
  ]);
});

test("the page carries its policy's nonce, for the theme's styles", async () => {
  const { html, nonce } = await openPage();

  expect(html).toContain(nonce);
});

test('each load has a nonce of its own', async () => {
  const [first, second] = [await openPage(), await openPage()];

  expect(second.nonce).not.toBe(first.nonce);
});

test.each(['/owner-center', '/owner-center/menu'])('%s gives the page too', async (path) => {
  const { headers } = await openPage(path);

  expect(headers['content-type']).toContain('text/html');
});

test('the page may not be cached', async () => {
  const { headers } = await openPage();

  expect(headers['cache-control']).toBe('no-store');
});

test("the page's script may be cached for good", async () => {
  const { html } = await openPage();

  const script = await guest.get(html.match(/src="(.+?\.js)"/)[1]).expect(200);

  expect(script.headers['cache-control']).toContain('immutable');
});

test("an earlier build's script is not found, rather than answered with the page", async () => {
  expect(await guest.get('/owner-center/assets/index-old.js')).toBeRefused(404, 'NOT_FOUND');
});

test.each([
  ['/owner-center/', false],
  ['/operator-console/', true],
])("whether %s downloads the console's code is %s", async (path, hasConsole) => {
  const { html } = await openPage(path);

  const addresses = html.match(/(?<=")\/[^"]+\.js(?=")/g);
  const scripts = await Promise.all(addresses.map((address) => guest.get(address).expect(200)));

  expect(scripts.some(({ text }) => text.includes('/operator/'))).toBe(hasConsole);
});
