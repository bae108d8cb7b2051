import { parsePhoneNumberFromString } from 'libphonenumber-js';
import * as z from 'zod';
import { withoutInvisibles } from '../text.js';
import { isKoreanPhone } from './phone.js';

const typedNumber = z.string().overwrite((typed) => withoutInvisibles(typed).normalize('NFKC'));

// A country, an area code, or a nationwide number such as 1588-1234. With none of them, the library
// would take the first digits for an area code, and customers would ring a stranger.
const SAYS_WHERE = /^\D*(\+|0|1[568])/;

// Any kind of line, given back as people write it: 02-312-3456, or +1 202 555 0142.
export const shopPhoneField = typedNumber
  .regex(SAYS_WHERE, 'invalidPhone')
  .transform((typed) => parsePhoneNumberFromString(typed, 'KR'))
  .refine((phone) => phone?.isValid() && !phone.ext, 'invalidPhone')
  .transform((phone) => phone.format(isKoreanPhone(phone.number) ? 'NATIONAL' : 'INTERNATIONAL'))
  // Many shops have a forwarding number like 0507-1234-5678, which the library breaks after 050.
  .transform((written) => written.replace(/^050-(\d)/, '050$1-'));

const CHECK_WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5, 1];

// The tax office's check on the ten digits of a business registration number.
function addsUp(digits) {
  const sum = CHECK_WEIGHTS.reduce((total, weight, index) => total + weight * digits[index], 0);
  return (sum + Math.floor((digits[8] * 5) / 10)) % 10 === 0;
}

export const businessNumberField = typedNumber
  .overwrite((typed) => typed.replace(/[\s.\u2010-\u2015-]/g, ''))
  .refine((digits) => /^\d{10}$/.test(digits) && addsUp(digits), 'invalidBusinessNumber')
  .transform((digits) => digits.replace(/(\d{3})(\d{2})/, '$1-$2-'));
