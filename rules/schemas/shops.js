import * as z from 'zod';
import { CATEGORIES } from '../categories.js';
import {
  MAX_ADDRESS_LENGTH,
  MAX_MENU_ITEMS,
  MAX_PRICE_KRW,
  MAX_SHOP_NOTE_LENGTH,
  MAX_SHOP_PHOTOS,
} from '../limits.js';
import { withoutInvisibles } from '../text.js';
import { businessNumberField, shopPhoneField } from './business.js';
import {
  blankOr,
  idField,
  latitudeField,
  lineField,
  longitudeField,
  nameField,
  photoKeysField,
} from './fields.js';

// 4500, 4,500, ₩4,500 or 4500원. The won key of a Korean keyboard types a backslash on Windows.
const TYPED_PRICE = /^[₩\\]? ?(\d+|\d{1,3}(?:[, ]\d{3})+) ?(?:원|won|krw)?$/i;

function readPrice(typed) {
  if (typeof typed !== 'string') return typed;
  const amount = withoutInvisibles(typed).normalize('NFKC').trim().match(TYPED_PRICE)?.[1];
  return amount ? Number(amount.replace(/\D/g, '')) : typed;
}

const price = z.preprocess(
  readPrice,
  z.int('invalidPrice').min(0).max(MAX_PRICE_KRW, 'priceTooHigh'),
);
const photoKeys = photoKeysField(MAX_SHOP_PHOTOS);

// A form that is sent again with the same requestId, after a lost reply, adds nothing twice.
const requestId = idField.optional();

const note = lineField({ max: MAX_SHOP_NOTE_LENGTH });

const shop = z.object({
  name: nameField,
  category: z.enum(CATEGORIES, 'required'),
  addressText: lineField({ max: MAX_ADDRESS_LENGTH }),
  lat: latitudeField,
  lng: longitudeField,
  phone: blankOr(shopPhoneField).optional(),
  hoursText: blankOr(note).optional(),
  entranceNote: blankOr(note).optional(),
  businessNumber: blankOr(businessNumberField).optional(),
});

export const newShopSchema = shop.extend({ photoKeys: photoKeys.default([]), requestId });
export const shopChangesSchema = shop.extend({ photoKeys, knownPhotoKeys: photoKeys }).partial();

export const menuItemSchema = z.object({
  name: nameField,
  priceKrw: price,
  hasAlcohol: z.boolean().optional(),
  photoKey: idField.nullish(),
});

export const newMenuItemSchema = menuItemSchema.extend({ requestId });
export const menuItemChangesSchema = menuItemSchema.partial();
export const menuOrderSchema = z.object({ itemIds: z.array(idField).max(MAX_MENU_ITEMS) });

export const spentSchema = z.object({ spentKrw: price.nullable() });

export const RESULT_PERIODS = [7, 30];

export const resultsQuerySchema = z.object({
  days: z.coerce.number().pipe(z.literal(RESULT_PERIODS)).default(7),
});
