import { parsePhoneNumberFromString } from 'libphonenumber-js';
import * as z from 'zod';
import { MAX_ADDRESS_LENGTH } from '../limits.js';
import { emailField } from './accounts.js';
import { blankOr, lineField, nameField } from './fields.js';

export const MAX_LINK_LENGTH = 500;
const MAX_FINGERPRINTS = 10;

// Kept as it was typed, since people read it and nothing dials it.
const phone = nameField.refine(
  (typed) => parsePhoneNumberFromString(typed, 'KR')?.isValid(),
  'invalidPhone',
);

const storeLink = z
  .url({ protocol: /^https$/, normalize: true, error: 'invalidLink' })
  .max(MAX_LINK_LENGTH, 'tooLong');

const appleTeamId = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z\d]{10}$/, 'invalidTeamId');

const androidPackage = z
  .string()
  .trim()
  .max(MAX_LINK_LENGTH, 'tooLong')
  .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'invalidPackage');

// The SHA-256 of a signing certificate, as Google Play and keytool print it.
const fingerprint = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'invalidFingerprint');

// A field that is left out stays as it is, and a blank one is cleared.
export const companySchema = z
  .object({
    name: blankOr(nameField),
    address: blankOr(lineField({ max: MAX_ADDRESS_LENGTH })),
    phone: blankOr(phone),
    supportEmail: blankOr(emailField),
    privacyOfficer: blankOr(nameField),
    appStoreUrl: blankOr(storeLink),
    playStoreUrl: blankOr(storeLink),
    appleTeamId: blankOr(appleTeamId),
    androidPackage: blankOr(androidPackage),
    androidFingerprints: z.array(fingerprint).max(MAX_FINGERPRINTS, 'tooLong'),
  })
  .partial();
