import { parsePhoneNumberFromString } from 'libphonenumber-js';
import * as z from 'zod';
import { codeField } from './fields.js';

// Gives the number in E.164, reading it as Korean unless it names a country.
const phone = z
  .string('required')
  .trim()
  .min(1, 'required')
  .transform((typed) => parsePhoneNumberFromString(typed, 'KR'))
  .refine((number) => number?.isValid(), 'invalidPhone')
  .transform((number) => number.format('E.164'));

export const phoneStartSchema = z.object({ phone });
export const phoneVerifySchema = z.object({ phone, code: codeField });
