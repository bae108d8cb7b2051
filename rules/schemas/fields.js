// A failed rule's message is a short key, such as `required`, that each screen words in its own
// language. A rule that only a faulty client can break keeps zod's English message.
import * as z from 'zod';
import { CODE_DIGITS, MAX_NAME_LENGTH } from '../limits.js';
import { countCharacters, tidyLine, tidyText } from '../text.js';

// Control characters other than line breaks and tabs, and halves of a surrogate pair.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/u;
// Anything but spaces and what draws nothing, such as the Hangul filler of blank nicknames.
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/u;

function typedText(tidy, { min = 1, max }) {
  return z
    .string('required')
    .overwrite(tidy)
    .refine((text) => VISIBLE.test(text), 'required')
    .refine((text) => !UNPRINTABLE.test(text), 'unprintable')
    .refine((text) => countCharacters(text) >= min, 'tooShort')
    .refine((text) => countCharacters(text) <= max, 'tooLong');
}

export function lineField(lengths) {
  return typedText(tidyLine, lengths);
}

export function paragraphField(lengths) {
  return typedText(tidyText, lengths);
}

export const nameField = lineField({ max: MAX_NAME_LENGTH });
export const idField = z.guid().toLowerCase();
export const latitudeField = z.number('invalidPosition').min(-90).max(90);
export const longitudeField = z.number('invalidPosition').min(-180).max(180);

export const codeField = z
  .string('required')
  .overwrite((typed) => typed.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), 'invalidCode');

export function photoKeysField(max) {
  return z
    .array(idField)
    .max(max, 'tooManyPhotos')
    .refine((keys) => new Set(keys).size === keys.length, 'repeatedPhoto');
}
