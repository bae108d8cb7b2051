import { describe, expect, test } from 'vitest';
import {
  emailStartSchema,
  formatPhone,
  phoneStartSchema,
  profileSchema,
  resetSchema,
} from '../../index.js';
import { problemsWith } from './problems.js';

const RESET = { email: 'reader@example.com', code: '123456', password: 'x'.repeat(8) };

describe('an email', () => {
  test.each([
    ['spaces and capitals', ' Reader@Example.COM '],
    ['full-width letters', 'ｒｅａｄｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ'],
    ['unseen marks from pasting', '\u202areader@example.com\u200b'],
  ])('with %s is tidied', (_, email) => {
    expect(emailStartSchema.parse({ email }).email).toBe('reader@example.com');
  });

  test.each(['owner@예시가게.kr', 'owner@가게.한국', 'owner@example.xn--3e0b707e'])(
    'may be %s',
    (email) => {
      expect(emailStartSchema.parse({ email }).email).toBe(email);
    },
  );

  test.each([
    ['', 'required'],
    ['reader@example.com이', 'invalidEmail'],
    ['사장@example.com', 'invalidEmail'],
    ['reader', 'invalidEmail'],
    ['reader@example', 'invalidEmail'],
    ['a@example.com, b@example.com', 'invalidEmail'],
    ['a@example.com\r\nBcc: b@example.com', 'invalidEmail'],
  ])('typed as %j is %s', (email, problem) => {
    expect(problemsWith(emailStartSchema, { email })).toEqual({ email: problem });
  });
});

describe('a phone number', () => {
  test.each([
    '010-2345-6789',
    '01023456789',
    ' 010 2345 6789 ',
    '010.2345.6789',
    '+82 10-2345-6789',
    '+82 010 2345 6789',
    '０１０-２３４５-６７８９',
    '010-2345\u200e-6789',
  ])('typed as %j is read as Korean', (phone) => {
    expect(phoneStartSchema.parse({ phone })).toEqual({ phone: '+821023456789' });
  });

  test.each([
    ['+821023456789', '010-2345-6789'],
    ['+12025550142', '+1 202 555 0142'],
    ['+827012345678', '070-1234-5678'],
  ])('stored as %s is shown as %s', (phone, shown) => {
    expect(formatPhone(phone)).toBe(shown);
  });

  test('may name another country', () => {
    expect(phoneStartSchema.parse({ phone: '+1 (202) 555-0142' }).phone).toBe('+12025550142');
  });

  test.each([
    ['', 'required'],
    ['010-2345', 'invalidPhone'],
    ['010-3456-789', 'invalidPhone'],
    ['02-312-3456', 'invalidPhone'],
    ['1588-1234', 'invalidPhone'],
    ['070-1234-5678', 'invalidPhone'],
    ['415 555 2671', 'invalidPhone'],
    ['+44 20 7946 0958', 'invalidPhone'],
    ['call me', 'invalidPhone'],
  ])('typed as %j is %s', (phone, problem) => {
    expect(problemsWith(phoneStartSchema, { phone })).toEqual({ phone: problem });
  });
});

describe('a code', () => {
  test.each(['012345', ' 012 345 ', '012-345', '０１２３４５', '\u202d012345\u202c'])(
    'may be typed as %j',
    (code) => {
      expect(resetSchema.parse({ ...RESET, code }).code).toBe('012345');
    },
  );

  test.each(['12345', '1234567', '12345a'])("can't be %j", (code) => {
    expect(problemsWith(resetSchema, { ...RESET, code })).toEqual({ code: 'invalidCode' });
  });
});

describe('a new password', () => {
  test.each([
    [7, { password: 'passwordTooShort' }],
    [8, {}],
    [128, {}],
    [129, { password: 'passwordTooLong' }],
  ])('of %i emoji has the problems %j', (length, problems) => {
    const password = '🔑'.repeat(length);

    expect(problemsWith(resetSchema, { ...RESET, password })).toEqual(problems);
  });

  test('keeps its spaces', () => {
    expect(resetSchema.parse({ ...RESET, password: ' two  words ' }).password).toBe(' two  words ');
  });
});

describe('a name', () => {
  test.each([
    ['  Coffee \n lover ', 'Coffee lover'],
    ['한입'.normalize('NFD'), '한입'],
    ['\u202dCoffee lover\u202c', 'Coffee lover'],
    ['Coffee lover \u202e', 'Coffee lover'],
  ])('typed as %j is tidied', (displayName, tidy) => {
    expect(profileSchema.parse({ displayName }).displayName).toBe(tidy);
  });

  test.each([
    ['only spaces', '   ', 'required'],
    ['only a zero-width space', '\u200b', 'required'],
    ['only Hangul fillers', '\u3164 \u3164', 'required'],
    ['only an empty Braille cell', '\u2800', 'required'],
    ['a NUL byte', 'a\0b', 'unprintable'],
    ['a terminal escape', '\u001b[2J', 'unprintable'],
    ['Hangul sent as EUC-KR', '\ufffd\ufffd', 'unprintable'],
    ['half an emoji', 'a\ud83d', 'unprintable'],
  ])('with %s is refused', (_, displayName, problem) => {
    expect(problemsWith(profileSchema, { displayName })).toEqual({ displayName: problem });
  });
});
