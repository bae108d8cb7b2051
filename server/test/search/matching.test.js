import { DEFAULT_CENTRE } from '@hanip/rules';
import { beforeAll, expect, test } from 'vitest';
import { bodyOf } from '../support/client.js';
import { stackForThisFile } from '../support/vitest.js';

const { approvedShop, signedInCustomer } = stackForThisFile();

const NAMES = [
  'Morning Moon',
  'Crème Brûlée',
  'Phở Đà Nẵng',
  'ＢＢＱ',
  "Joe's B-Side",
  '골목 카페',
  '과자의 집',
  '달걀빵',
  '닭강정',
  '100% Juice',
  'snack_bar',
  'Up\\Down',
];

let customer;

beforeAll(async () => {
  customer = await signedInCustomer();
  for (const name of NAMES) await approvedShop({ name });
});

async function namesFound(q) {
  const { items } = await bodyOf(customer.get('/shops/search', { ...DEFAULT_CENTRE, q }));
  return items.map(({ name }) => name);
}

test.each([
  ['case', 'mORNING', 'Morning Moon'],
  ['missing spaces', 'ingmoon', 'Morning Moon'],
  ['extra spaces', ' 골 목\u3000카 페 ', '골목 카페'],
  ['missing accents', 'creme brulee', 'Crème Brûlée'],
  ['extra accents', 'MÖRNING', 'Morning Moon'],
  ['strokes', 'pho da nang', 'Phở Đà Nẵng'],
  ['wide letters typed', 'ｍｏｏｎ', 'Morning Moon'],
  ['wide letters in the name', 'bbq', 'ＢＢＱ'],
  ['Hangul in separate letters', '카페'.normalize('NFD'), '골목 카페'],
  ['curly quotes and missing hyphens', 'joe’s b side', "Joe's B-Side"],
])('finds a shop whatever the %s', async (_difference, typed, name) => {
  expect(await namesFound(typed)).toEqual([name]);
});

test.each([
  ['골목 카페', ['ㅋ', '카', '카ㅍ', '캎', '카ㅍㆍ', '카페']],
  ['과자의 집', ['고', '과', '괒', '과자', '과장', '과자으', '과자의']],
  ['달걀빵', ['다', '달', '닭', '달갸', '달걀']],
  ['닭강정', ['달', '닭', '닭ㄱ', '닭가', '닭강']],
])('finds %s at each step of composing it', async (name, steps) => {
  for (const typed of steps) expect(await namesFound(typed), typed).toContain(name);
});

test.each([
  ['%', ['100% Juice']],
  ['_', ['snack_bar']],
  ['\\', ['Up\\Down']],
  ['m%n', []],
  ['m_on', []],
  ["moon' | 'bbq", []],
  ['moon:*', []],
  ["'", []],
])('takes %s as plain text', async (typed, names) => {
  expect(await namesFound(typed)).toEqual(names);
});

test('tells one vowel from another', async () => {
  expect(await namesFound('커페')).toEqual([]);
});

test('finds a name of the greatest length', async () => {
  const { name } = await approvedShop({ name: '뷁'.repeat(60) });

  expect(await namesFound(name)).toEqual([name]);
});

test('finds a renamed shop by its new name only', async () => {
  const shop = await approvedShop({ name: 'Old Kettle' });

  await shop.change({ name: 'New Kettle' });

  expect(await namesFound('new kettle')).toEqual(['New Kettle']);
  expect(await namesFound('old kettle')).toEqual([]);
});
