import { expect, test } from 'vitest';
import { companySchema } from '../../schemas/company.js';

const FINGERPRINT = Array(32).fill('AB').join(':');

test.each([
  ['name', ' Hanip  Inc. ', 'Hanip Inc.'],
  ['name', ' ', null],
  ['phone', '02-332-1234', '02-332-1234'],
  ['phone', '1588-1234', '1588-1234'],
  ['supportEmail', ' Help@Example.com', 'help@example.com'],
  ['appStoreUrl', ' https://apps.example.com/id1 ', 'https://apps.example.com/id1'],
  ['playStoreUrl', '', null],
  ['appleTeamId', 'abcde12345 ', 'ABCDE12345'],
  ['androidFingerprints', [FINGERPRINT.toLowerCase()], [FINGERPRINT]],
])('takes the %s %j as %j', (field, typed, stored) => {
  expect(companySchema.parse({ [field]: typed })).toEqual({ [field]: stored });
});

test.each([
  ['phone', '12', 'invalidPhone'],
  ['supportEmail', 'help', 'invalidEmail'],
  ['appStoreUrl', 'javascript:alert(1)', 'invalidLink'],
  ['playStoreUrl', 'play.example.com', 'invalidLink'],
  ['appleTeamId', 'ABCDE12345.app.hanip', 'invalidTeamId'],
  ['androidPackage', 'app.hanip;end', 'invalidPackage'],
  ['androidFingerprints', [FINGERPRINT.slice(0, 59)], 'invalidFingerprint'],
])('refuses the %s %j as %s', (field, typed, message) => {
  expect(companySchema.safeParse({ [field]: typed }).error.issues).toMatchObject([{ message }]);
});
