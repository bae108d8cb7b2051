import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import en from '@hanip/mobile/locales/en.json';
import ko from '@hanip/mobile/locales/ko.json';
import { CATEGORIES, REPORT_REASONS } from '@hanip/rules';

const MOBILE = path.dirname(require.resolve('@hanip/mobile/package.json'));
const PLURAL_ENDING = /_(one|other)$/;

const source = readdirSync(MOBILE, { recursive: true })
  .filter((file) => file.endsWith('.js') && !/^(node_modules|dist|ios|android)\b/.test(file))
  .map((file) => readFileSync(path.join(MOBILE, file), 'utf8'))
  .join('\n');

function findAll(pattern, text) {
  return [...new Set(Array.from(text.matchAll(pattern), (match) => match[1]))].sort();
}

// Gives [key, text] pairs. The forms of a plural share their key.
function entriesOf(texts, prefix = '') {
  return Object.entries(texts).flatMap(([name, value]) => {
    if (typeof value !== 'string') return entriesOf(value, `${prefix}${name}.`);
    return [[prefix + name.replace(PLURAL_ENDING, ''), value]];
  });
}

function keysOf(texts) {
  return [...new Map(entriesOf(texts)).keys()].sort();
}

function placeholdersOf(texts) {
  return new Set(entriesOf(texts).map(([key, text]) => `${key}: ${findAll(/{{(\w+)/g, text)}`));
}

const keys = keysOf(en);
const spelledOutKeys = findAll(/\bt\(\s*'([^']+)'/g, source);
// Of keys that are put together, such as `categories.${name}`, the part that is fixed.
const keyPrefixes = findAll(/\bt\(\s*\[?`([^$`]+)\$/g, source);

test('both languages have the same keys', () => {
  expect(keysOf(ko)).toEqual(keys);
});

test('both languages have the same placeholders', () => {
  expect(placeholdersOf(ko)).toEqual(placeholdersOf(en));
});

test('no Korean text leaves a choice of particle, such as 을(를), to the reader', () => {
  expect(JSON.stringify(ko)).not.toMatch(/\([으이가을를은는와과]\)/);
});

test('every key that the code spells out exists', () => {
  expect(spelledOutKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

test('every key is used', () => {
  const isUsed = (key) =>
    spelledOutKeys.includes(key) || keyPrefixes.some((prefix) => key.startsWith(prefix));

  expect(keys.filter((key) => !isUsed(key))).toEqual([]);
});

test.each([
  ['category', CATEGORIES, en.categories],
  ['reason for a report', REPORT_REASONS, en.report.reasons],
  [
    "error of the app's own",
    findAll(/new AppError\(\s*'(\w+)'/g, source),
    { ...en.errors, ...en.verify.problems },
  ],
])('every %s has its words', (_kind, names, words) => {
  expect(Object.keys(words)).toEqual(expect.arrayContaining(names));
});
