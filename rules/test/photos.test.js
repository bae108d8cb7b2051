import { expect, test } from 'vitest';
import { mergePhotoKeys } from '../photos.js';

// Each letter is a photo.
test.each([
  ['an edit with no rival is taken as it is', 'ab', 'xba', 'ab', 'xba'],
  ['no edit changes nothing', '', '', 'ba', 'ba'],
  ['photos added on both devices all stay', 'a', 'ax', 'ay', 'ayx'],
  ['a removal spares a photo added elsewhere', 'ab', 'b', 'aby', 'by'],
  ['a new order spares a photo added elsewhere', 'ab', 'ba', 'aby', 'bay'],
  ['a new order brings back no photo removed elsewhere', 'abc', 'cba', 'ac', 'ca'],
  ['an added photo keeps an order made elsewhere', 'ab', 'abx', 'ba', 'bax'],
  ['an edit that is sent twice counts once', 'ab', 'xb', 'xb', 'xb'],
])('%s', (_behaviour, known, wanted, current, merged) => {
  const lists = { known: [...known], wanted: [...wanted], current: [...current] };

  expect(mergePhotoKeys(lists)).toEqual([...merged]);
});
