// Exports the app's iOS and Android bundles, and fails if they hold what must not ship.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_MEGABYTES = 7;
const FONTS = ['Kanit_600SemiBold.ttf', 'MaterialCommunityIcons.ttf'];
const ENTRY_POINT = '/mobile/index.js';
const NOT_FOR_PHONES = /^\/(dev|test)\/|\/node_modules\/react-native-web\//;

const scratch = mkdtempSync(path.join(tmpdir(), 'hanip-bundles-'));
try {
  // Two exports, because Hermes makes a smaller bundle when it also writes a source map.
  const plain = exportTo('plain', ['--dump-assetmap']);
  const mapped = exportTo('mapped', ['--source-maps']);

  const faults = [
    ...PLATFORMS.flatMap((platform) => sizeFaults(plain, platform)),
    ...PLATFORMS.flatMap((platform) => sourceFaults(mapped, platform)),
    ...fontFaults(plain),
  ];
  faults.forEach((fault) => console.error(fault));
  if (faults.length > 0) process.exitCode = 1;
} finally {
  rmSync(scratch, { recursive: true, force: true });
}

function exportTo(name, options) {
  const folder = path.join(scratch, name);
  execFileSync('npx', ['expo', 'export', '--output-dir', folder, ...options], {
    cwd: path.join(import.meta.dirname, '../mobile'),
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return folder;
}

function sizeFaults(folder, platform) {
  const megabytes = statSync(bundlePath(folder, platform)).size / 1_000_000;
  console.log(`The ${platform} bundle is ${megabytes.toFixed(2)} MB.`);
  if (megabytes < MAX_MEGABYTES) return [];
  return [`The ${platform} bundle must stay under ${MAX_MEGABYTES} MB.`];
}

function sourceFaults(folder, platform) {
  const { sources } = readJson(`${bundlePath(folder, platform)}.map`);
  // Were the paths in a source map to change shape, the search below would find nothing.
  if (!sources.includes(ENTRY_POINT)) return [`The ${platform} source map lacks ${ENTRY_POINT}`];

  return sources
    .filter((source) => NOT_FOR_PHONES.test(source))
    .map((source) => `The ${platform} bundle holds ${source}`);
}

function fontFaults(folder) {
  return Object.values(readJson(path.join(folder, 'assetmap.json')))
    .filter(({ type }) => type === 'ttf' || type === 'otf')
    .map(({ name, type }) => `${name}.${type}`)
    .filter((font) => !FONTS.includes(font))
    .map((font) => `The app carries a font that it does not use: ${font}`);
}

function bundlePath(folder, platform) {
  const { fileMetadata } = readJson(path.join(folder, 'metadata.json'));
  return path.join(folder, fileMetadata[platform].bundle);
}

function readJson(file) {
  return JSON.parse(readFileSync(file, 'utf8'));
}
