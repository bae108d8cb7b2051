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

test.each([
  ['023123456', '02-312-3456'],
  ['(02) 312 3456', '02-312-3456'],
  ['02)312-3456', '02-312-3456'],
  ['+82 2-312-3456', '02-312-3456'],
  ['\u202d０１０.２３４５.６７８９ ', '010-2345-6789'],
  ['050712345678', '0507-1234-5678'],
  ['1588 1234', '1588-1234'],
  ['+12025550142', '+1 202 555 0142'],
])("reads a shop's phone %j as %s", (typed, phone) => {
  expect(shopChangesSchema.parse({ phone: typed })).toEqual({ phone });
});

test.each(['312-3456', '2345-6789', '02-312', '02-312-3456~7', 'ask inside'])(
  "doesn't guess at a shop's phone %j",
  (phone) => {
    expect(problemsWith(shopChangesSchema, { phone })).toEqual({ phone: 'invalidPhone' });
  },
);

test.each([
  ['123-45-67891', '123-45-67891'],
  ['1112233332', '111-22-33332'],
  [' ９９９ 81–99992', '999-81-99992'],
])('reads the business number %j as %s', (typed, businessNumber) => {
  expect(shopChangesSchema.parse({ businessNumber: typed })).toEqual({ businessNumber });
});

test.each(['123-45-67890', '132-45-67891', '123-45-6789', '123-45-678910', 'none'])(
  'refuses the business number %j',
  (businessNumber) => {
    const problems = problemsWith(shopChangesSchema, { businessNumber });

    expect(problems).toEqual({ businessNumber: 'invalidBusinessNumber' });
  },
);

test.each(['phone', 'hoursText', 'entranceNote', 'businessNumber'])(
  'a blank %s clears it',
  (field) => {
    expect(shopChangesSchema.parse({ [field]: ' ' })).toEqual({ [field]: null });
  },
);
