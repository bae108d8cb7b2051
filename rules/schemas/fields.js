// A failed rule's message is a short key, such as `required`, that each screen words in its own
// language. A rule that only a faulty client can break keeps zod's English message.
import * as z from 'zod';
import { CODE_DIGITS, MAX_NAME_LENGTH } from '../limits.js';
import { countCharacters, tidyLine, tidyText, withoutInvisibles } from '../text.js';

// Control characters other than line breaks and tabs, halves of a surrogate pair, and the mark
// that is left of text sent in another encoding.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}\ufffd]/u;

// Invisible characters don't make a text long enough, except those that are part of an emoji.
function withoutPadding(text) {
  const emojiOrOther = /(\p{Emoji}\ufe0f?\u200d?)|./gu;
  return text.replace(emojiOrOther, (character, emoji) => emoji ?? withoutInvisibles(character));
}

function typedText(tidy, { min = 1, max }) {
  return z
    .string('required')
    .overwrite(tidy)
    .refine((text) => withoutInvisibles(text).trim() !== '', 'required')
    .refine((text) => !UNPRINTABLE.test(text), 'unprintable')
    .refine((text) => countCharacters(withoutPadding(text)) >= min, 'tooShort')
    .refine((text) => countCharacters(text) <= max, 'tooLong');
}

export function lineField(lengths) {
  return typedText(tidyLine, lengths);
}

export function paragraphField(lengths) {
  return typedText(tidyText, lengths);
}

function isBlank(typed) {
  return typeof typed === 'string' && typed.trim() === '';
}

// Blank text gives null, which clears what was stored.
export function blankOr(field) {
  return z.preprocess((typed) => (isBlank(typed) ? null : typed), field.nullable());
}

// Blank text counts as left out.
export function optionalText(field) {
  return z.preprocess((typed) => (isBlank(typed) ? undefined : typed), field.optional()).optional();
}

export const nameField = lineField({ max: MAX_NAME_LENGTH });
export const idField = z.guid().toLowerCase();
export const latitudeField = z.number('invalidPosition').min(-90).max(90);
export const longitudeField = z.number('invalidPosition').min(-180).max(180);

export const codeField = z
  .string('required')
  .overwrite((typed) => withoutInvisibles(typed).normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), 'invalidCode');

export function photoKeysField(max) {
  return z
    .array(idField)
    .max(max, 'tooManyPhotos')
    .refine((keys) => new Set(keys).size === keys.length, 'repeatedPhoto');
}
