import { expect, test } from 'vitest';
import { reviewFormSchema } from '../../index.js';
import { problemsWith } from './problems.js';

test.each([
  ['Hangul fillers', '\u3164'],
  ['empty Braille cells', '\u2800'],
  ['joiners', '\u200d'],
])("%s don't make a text long enough", (_, blank) => {
  const review = { stars: 4, text: `굿${blank.repeat(9)}` };

  expect(problemsWith(reviewFormSchema, review)).toEqual({ text: 'tooShort' });
});

test("an emoji's own invisible parts count, as they do on the form's counter", () => {
  const review = { stars: 4, text: '맛있어요 최고!\u2764\ufe0f' };

  expect(problemsWith(reviewFormSchema, review)).toEqual({});
});
