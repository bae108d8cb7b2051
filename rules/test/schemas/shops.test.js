import { expect, test } from 'vitest';
import { menuItemChangesSchema, menuItemSchema, shopChangesSchema } from '../../index.js';
import { problemsWith } from './problems.js';

test.each([
  4500,
  '4500',
  '4,500',
  '₩4,500',
  '￦ 4,500',
  '4500원',
  ' 4,500 원 ',
  '\\4500',
  '４５００',
  '\u200e4,500원',
])('reads the price %j as 4,500 won', (priceKrw) => {
  expect(menuItemSchema.parse({ name: 'Latte', priceKrw }).priceKrw).toBe(4500);
});

test.each(['', 'free', '4.5', '4.500', '45,00', '-4500', '$4', -1, 4.5, null])(
  "doesn't guess at the price %j",
  (priceKrw) => {
    const problems = problemsWith(menuItemSchema, { name: 'Latte', priceKrw });

    expect(problems).toEqual({ priceKrw: 'invalidPrice' });
  },
);

test.each([
  ['a shop', shopChangesSchema],
  ['a menu item', menuItemChangesSchema],
])('a change to %s holds only what was sent', (_, schema) => {
  expect(schema.parse({ name: 'New name' })).toStrictEqual({ name: 'New name' });
});
