import * as z from 'zod';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../limits.js';
import { withoutInvisibles } from '../text.js';
import { codeField, nameField } from './fields.js';

const role = z.enum(['customer', 'owner']).default('customer');

// zod's own pattern, but a domain may be in any script, such as 예시가게.kr or 가게.한국. Its ending
// can't mix Latin with another script, so a stray key after .com is still caught.
const EMAIL =
  /^([\w'+-]+\.)*[\w'+-]*[\w+-]@([\p{L}\d][\p{L}\p{M}\d-]*\.)+([a-z]{2,}|xn--[a-z\d-]+|((?![a-z])[\p{L}\p{M}]){2,})$/u;

export const emailField = z
  .string('required')
  .overwrite((typed) => withoutInvisibles(typed).normalize('NFKC'))
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .pipe(z.email({ pattern: EMAIL, error: 'invalidEmail' }).max(254));

const password = z
  .string('required')
  .normalize('NFC')
  .min(1, 'required')
  .refine((typed) => [...typed].length <= MAX_PASSWORD_LENGTH, 'passwordTooLong');

const newPassword = password.refine(
  (typed) => [...typed].length >= MIN_PASSWORD_LENGTH,
  'passwordTooShort',
);

const agreed = z.literal(true, 'required');
const alertChoices = { notifyEnabled: z.boolean(), nightAlerts: z.boolean() };

export const loginSchema = z.object({ email: emailField, password, role });
export const emailStartSchema = z.object({ email: emailField, role });
export const resetSchema = z.object({
  email: emailField,
  code: codeField,
  password: newPassword,
  role,
});
export const signUpSchema = resetSchema.extend({
  displayName: nameField,
  ownerTerms: agreed.optional(),
});
export const ownerSignUpFormSchema = signUpSchema.extend({ ownerTerms: agreed });
export const profileSchema = z.object({ displayName: nameField, ...alertChoices }).partial();
export const agreementsSchema = z.object({
  age: agreed,
  terms: agreed,
  locationTerms: agreed,
  nameSharing: agreed,
  ...alertChoices,
});
