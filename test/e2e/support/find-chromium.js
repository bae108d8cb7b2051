import which from 'which';

// The headless shell comes first, since it opens a page with half the work of the whole browser.
const USUAL_NAMES = [
  'chromium-headless-shell',
  'chrome-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome',
];

export function findChromium() {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : USUAL_NAMES;
  const program = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (program) return program;

  throw new Error(
    `The browser tests need Chromium (looked for ${names.join(', ')}): ` +
      'put it on PATH, or set CHROMIUM_PATH to its program.',
  );
}
