// NFC, because macOS and some keyboards give Hangul as separate letters.
export function tidyText(text) {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

export function tidyLine(text) {
  return tidyText(text).replace(/\s+/g, ' ');
}

// Code points, so that an emoji counts as one character and not as two.
export function countCharacters(text) {
  return [...tidyText(text)].length;
}
