import validator from 'validator';
import * as z from 'zod';
import { AppError } from '../common/errors.js';

const text = z.string('is not set');

function address(protocol, example) {
  return text.pipe(z.url({ protocol, error: `must be an address like ${example}` }));
}

function wholeNumber(max) {
  const error = `must be a whole number from 0 to ${max}`;
  return text.regex(/^\d+$/, error).transform(Number).pipe(z.number().max(max, error));
}

const origin = address(/^https?$/, 'https://example.com').transform((url) => new URL(url).origin);

const settingsSchema = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user@localhost:5432/hanip'),
  APP_SECRET: text.min(32, 'must have 32 characters or more'),
  SMTP_URL: address(/^smtps?$/, 'smtp://localhost:25'),
  MAIL_FROM: text.refine(
    (from) => validator.isEmail(from, { allow_display_name: true, require_tld: false }),
    'must be a sender like "Hanip <hello@example.com>"',
  ),
  SMS_GATEWAY_DOMAIN: text.refine(
    (domain) => validator.isFQDN(domain, { require_tld: false }),
    'must be a domain like sms.example.com',
  ),
  TEXTS_PER_DAY: wholeNumber(10_000_000).default(5000),
  TEXTS_ABROAD_PER_DAY: wholeNumber(10_000_000).default(200),
  PUSH_RELAY_URL: address(/^https?$/, 'http://localhost:8088').refine(
    (url) => !url.includes('@'),
    'must not hold a login',
  ),
  MEDIA_DIR: text,
  IOS_BUNDLE_ID: text.regex(/^[\w.-]+$/, 'must be a bundle id like app.hanip').default('app.hanip'),
  HOST: text.default('127.0.0.1'),
  PORT: wholeNumber(65535).default(3000),
  TRUST_PROXY: wholeNumber(10).default(0),
  CORS_ORIGINS: text
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(origin))
    .default([]),
});

export function readSettings() {
  const given = Object.entries(process.env)
    .map(([name, value]) => [name, value.trim()])
    .filter(([, value]) => value !== '');

  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path[0]} ${message}`);
    throw new AppError('BAD_SETTING', problems.join('; '));
  }
  return data;
}
