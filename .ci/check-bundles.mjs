// Exports the app's iOS and Android bundles, and fails if they hold what must not ship.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MAX_MEGABYTES = 7;
const FONTS = ['Kanit_600SemiBold.ttf', 'MaterialCommunityIcons.ttf'];
const ENTRY_POINT = '/mobile/index.js';
const NOT_FOR_PHONES = /^\/(dev|test)\/|\/node_modules\/react-native-web\//;

const output = mkdtempSync(path.join(tmpdir(), 'hanip-bundles-'));
try {
  exportBundles();
  const faults = [...bundleFaults('ios'), ...bundleFaults('android'), ...fontFaults()];
  faults.forEach((fault) => console.error(fault));
  if (faults.length > 0) process.exitCode = 1;
} finally {
  rmSync(output, { recursive: true, force: true });
}

function exportBundles() {
  const options = ['--source-maps', '--dump-assetmap', '--output-dir', output];
  execFileSync('npx', ['expo', 'export', ...options], {
    cwd: path.join(import.meta.dirname, '../mobile'),
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function bundleFaults(platform) {
  const { bundle } = readExported('metadata.json').fileMetadata[platform];
  const { sources } = readExported(`${bundle}.map`);
  const megabytes = statSync(path.join(output, bundle)).size / 1_000_000;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB from ${sources.length} files`);

  const faults = sources
    .filter((source) => NOT_FOR_PHONES.test(source))
    .map((source) => `The ${platform} bundle holds ${source}`);
  if (megabytes >= MAX_MEGABYTES) {
    faults.push(`The ${platform} bundle must stay under ${MAX_MEGABYTES} MB.`);
  }
  // Were the paths in a source map to change shape, the search above would find nothing.
  if (!sources.includes(ENTRY_POINT)) {
    faults.push(`The ${platform} source map does not list ${ENTRY_POINT}`);
  }
  return faults;
}

function fontFaults() {
  return Object.values(readExported('assetmap.json'))
    .filter(({ type }) => type === 'ttf' || type === 'otf')
    .map(({ name, type }) => `${name}.${type}`)
    .filter((font) => !FONTS.includes(font))
    .map((font) => `The app carries a font that it does not use: ${font}`);
}

function readExported(name) {
  return JSON.parse(readFileSync(path.join(output, name), 'utf8'));
}
