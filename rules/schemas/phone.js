// This build of the library takes only mobile numbers as valid.
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import * as z from 'zod';
import { withoutInvisibles } from '../text.js';
import { codeField } from './fields.js';

// The library allows seven digits after 010, but all such numbers have eight.
const SHORT_010 = /^\+8210\d{7}$/;

// Gives the number in E.164, reading it as Korean unless it names a country.
const phone = z
  .string('required')
  .overwrite((typed) => withoutInvisibles(typed).normalize('NFKC'))
  .trim()
  .min(1, 'required')
  .transform((typed) => parsePhoneNumberFromString(typed, 'KR'))
  .refine((number) => number?.isValid() && !SHORT_010.test(number.number), 'invalidPhone')
  .transform((number) => number.format('E.164'));

export const phoneStartSchema = z.object({ phone });
export const phoneVerifySchema = z.object({ phone, code: codeField });

export function isKoreanPhone(e164) {
  return e164.startsWith('+82');
}

// As people write it: 010-2345-6789, or +1 202 555 0142.
export function formatPhone(e164) {
  return parsePhoneNumberFromString(e164).format(
    isKoreanPhone(e164) ? 'NATIONAL' : 'INTERNATIONAL',
  );
}
