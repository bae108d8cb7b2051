import { expect, test } from 'vitest';
import {
  formatPosition,
  needsApprovalAgain,
  typedPosition,
} from '../owner-center/components/shop/position';

const HONGDAE = { lat: 37.5563, lng: 126.9236 };

function faultIn(typed) {
  return typedPosition.safeParse(typed).error?.issues[0].message;
}

test.each([
  ['a comma and a space', '37.5563, 126.9236'],
  ['a comma alone', '37.5563,126.9236'],
  ['a space before the comma', '37.5563 , 126.9236'],
  ['spaces', '37.5563   126.9236'],
  ["a spreadsheet's tab", '37.5563\t126.9236\r\n'],
  ['round brackets', '(37.5563, 126.9236)'],
  ['square brackets', ' [ 37.5563 126.9236 ] '],
  ['curly brackets', '{37.5563,126.9236}'],
  ['plus signs', '+37.5563, +126.9236'],
  ['trailing zeros', '37.556300, 126.923600'],
  ['full-width characters', '（３７．５５６３，　１２６．９２３６）'],
  ['invisible marks', '\uFEFF\u200E37.5563,\u00A0126.9236\u200B'],
])('reads a position written with %s', (form, typed) => {
  expect(typedPosition.parse(typed)).toEqual(HONGDAE);
});

test.each(['126.9236, 37.5563', '[126.9236 37.5563]'])('says that %s is swapped', (typed) => {
  expect(faultIn(typed)).toBe('swappedPosition');
});

test.each([
  ['degrees, minutes and seconds', `37°33'22.7"N 126°55'25.0"E`],
  ['a link', 'https://maps.example.com/@37.5563,126.9236,17z'],
  ['decimal commas', '37,5563 126,9236'],
  ['one number', '37.5563'],
  ['one number with a decimal comma', '37,5563'],
  ['three numbers', '37.5563, 126.9236, 17'],
  ['projected metres', '949092.5, 1950925.1'],
  ['an address', '27 Wausan-ro, Mapo-gu'],
])('refuses %s as a position', (form, typed) => {
  expect(faultIn(typed)).toBe('invalidPosition');
});

test('asks for a position that is left blank', () => {
  expect(faultIn('  ')).toBe('positionRequired');
});

test('a position with many decimals is no move once shown and read back', () => {
  const shop = { status: 'approved', lat: 37.556312345678901, lng: 126.92361234567891 };

  const readBack = typedPosition.parse(formatPosition(shop));

  expect(needsApprovalAgain(shop, readBack)).toBe(false);
});

test.each([
  ['approved', true],
  ['pending', false],
  ['suspended', false],
])('moving a shop that is %s costs it its approval: %s', (status, expected) => {
  expect(needsApprovalAgain({ ...HONGDAE, status }, { lat: 37.5, lng: 127 })).toBe(expected);
});
