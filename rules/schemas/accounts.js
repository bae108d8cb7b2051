import { parsePhoneNumberFromString } from 'libphonenumber-js';
import * as z from 'zod';
import { CODE_DIGITS, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../limits.js';
import { nameField } from './fields.js';

const role = z.enum(['customer', 'owner']).default('customer');

const email = z
  .string('required')
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .pipe(z.email('invalidEmail').max(254));

// Gives the number in E.164, reading it as Korean unless it names a country.
const phone = z
  .string('required')
  .trim()
  .min(1, 'required')
  .transform((typed) => parsePhoneNumberFromString(typed, 'KR'))
  .refine((number) => number?.isValid(), 'invalidPhone')
  .transform((number) => number.format('E.164'));

const code = z
  .string('required')
  .overwrite((typed) => typed.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), 'invalidCode');

const password = z
  .string('required')
  .normalize('NFC')
  .min(1, 'required')
  .refine((typed) => [...typed].length <= MAX_PASSWORD_LENGTH, 'passwordTooLong');

const newPassword = password.refine(
  (typed) => [...typed].length >= MIN_PASSWORD_LENGTH,
  'passwordTooShort',
);

export const loginSchema = z.object({ email, password, role });
export const emailStartSchema = z.object({ email, role });
export const resetSchema = z.object({ email, code, password: newPassword, role });
export const signUpSchema = resetSchema.extend({ displayName: nameField });
export const phoneStartSchema = z.object({ phone });
export const phoneVerifySchema = z.object({ phone, code });
export const profileSchema = z
  .object({ displayName: nameField, notifyEnabled: z.boolean() })
  .partial();
