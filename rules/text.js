// NFC, because macOS and some keyboards give Hangul as separate letters.
export function tidyText(text) {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

// They come along unseen with pasted text, and would reverse the sentence that a name is put in.
const DIRECTION_OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;

export function tidyLine(text) {
  return tidyText(text.replace(DIRECTION_OVERRIDES, '')).replace(/\s+/g, ' ');
}

// Such as zero-width spaces, and the Hangul filler and empty Braille cell of blank nicknames.
export function withoutInvisibles(text) {
  return text.replace(/[\p{Default_Ignorable_Code_Point}\u2800]/gu, '');
}

// Code points, so that an emoji counts as one character and not as two.
export function countCharacters(text) {
  return [...tidyText(text)].length;
}
