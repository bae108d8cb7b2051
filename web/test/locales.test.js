import { describe, expect, test } from 'vitest';
import ownerEn from '../owner-center/locales/en.json';
import ownerKo from '../owner-center/locales/ko.json';
import sharedEn from '../shared/locales/en.json';
import sharedKo from '../shared/locales/ko.json';

const consoleTexts = import.meta.glob('../operator-console/locales/*.json', {
  eager: true,
  import: 'default',
});
const consoleSubjects = Object.keys(consoleTexts)
  .filter((file) => file.endsWith('.en.json'))
  .map((file) => [file, consoleTexts[file], consoleTexts[file.replace('.en.', '.ko.')]]);

// English has several plural forms where Korean has only `_other`.
const ENGLISH_ONLY_FORM = /_(one|two|few)$/;

function flatten(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

function placeholdersByKey(texts) {
  return Object.fromEntries(texts.map(([key, text]) => [key, text.match(/{{.+?}}/g)?.sort()]));
}

describe.each([
  ['shared', sharedEn, sharedKo],
  ["owner center's", ownerEn, ownerKo],
  ...consoleSubjects,
])('the %s English and Korean texts', (_whose, en, ko) => {
  const english = flatten(en).filter(([key]) => !ENGLISH_ONLY_FORM.test(key));
  const korean = flatten(ko);

  test('have the same keys', () => {
    expect(korean.map(([key]) => key)).toEqual(english.map(([key]) => key));
  });

  test('leave no choice of particle, such as 을(를), to the reader', () => {
    expect(JSON.stringify(ko)).not.toMatch(/\([으이가을를은는와과]\)/);
  });

  test('fill in the same values', () => {
    expect(placeholdersByKey(korean)).toEqual(placeholdersByKey(english));
  });
});
