import { expect, test } from 'vitest';
import { countCharacters, reviewChangesSchema, reviewFormSchema } from '../../index.js';
import { problemsWith } from './problems.js';

test.each([
  ['an emoji', '🍰', 1],
  ['Hangul given as separate letters', '한입'.normalize('NFD'), 2],
  ['a Windows line break', 'a\r\nb', 3],
  ['spaces around it', '  good \n', 4],
])('counts text with %s as people do', (_, text, length) => {
  expect(countCharacters(text)).toBe(length);
});

test.each([
  [0, { text: 'required' }],
  [9, { text: 'tooShort' }],
  [10, {}],
  [1000, {}],
  [1001, { text: 'tooLong' }],
])('a review of %i emoji has the problems %j', (length, problems) => {
  const review = { stars: 4, text: ` ${'🍰'.repeat(length)} ` };

  expect(problemsWith(reviewFormSchema, review)).toEqual(problems);
});

test.each([undefined, 0, 6, 4.5, '4'])("a review can't have %j stars", (stars) => {
  const review = { stars, text: 'Good coffee here.' };

  expect(problemsWith(reviewFormSchema, review)).toEqual({ stars: 'starsRequired' });
});

test('a review keeps its paragraphs', () => {
  const { text } = reviewFormSchema.parse({ stars: 4, text: 'Good coffee.\r\n\r\nKind staff.' });

  expect(text).toBe('Good coffee.\n\nKind staff.');
});

test('a change of stars says nothing of the photos', () => {
  expect(reviewChangesSchema.parse({ stars: 2 })).toStrictEqual({ stars: 2 });
});
