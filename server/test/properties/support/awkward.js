import fc from 'fast-check';

const NUMBERS = ['0', '-1', '1.5', '5e-324', '2147483648', '1e308', '-1e999', '9'.repeat(40)];

const STRINGS = [
  '',
  'a NUL \0 in the middle',
  'half of a pair \ud83d in the middle',
  `it's "quoted" \\ 100% :id $1`,
  '00000000-0000-0000-0000-000000000000',
  '0000-01-01T00:00:00Z',
  'constructor',
  '한'.repeat(500),
  'x'.repeat(9000),
];

// As JSON text, since JSON.stringify can write neither 1e999 nor nesting this deep.
export const AWKWARD_JSON = [
  ...NUMBERS,
  ...STRINGS.map((text) => JSON.stringify(text)),
  'null',
  'true',
  '[]',
  '[null]',
  '{}',
  '{"length":1e9,"toString":1,"valueOf":1}',
  '{"__proto__":null}',
  '['.repeat(45_000) + ']'.repeat(45_000),
  `${'{"a":'.repeat(15_000)}1${'}'.repeat(15_000)}`,
];

export const anyJson = fc.json({ stringUnit: 'binary', maxDepth: 3 });

// As they appear in an address, percent signs and all.
export const AWKWARD_URL_PARTS = [
  ...NUMBERS,
  ...STRINGS.map((text) => encodeURIComponent(text.toWellFormed())),
  'NaN',
  'Infinity',
  '%',
  '%FF',
  '%ED%A0%BD',
  '..%2F..',
];

export const anyUrlPart = fc
  .oneof(fc.string({ unit: 'binary' }), fc.double(), fc.bigInt())
  .map(encodeURIComponent);

export const AWKWARD_HEADERS = [
  {
    'Accept-Encoding': 'identity;q=0, *;q=0',
    'Accept-Language': 'constructor, *;q=NaN',
    Origin: 'null',
    'X-Forwarded-For': `, ${'not an address '.repeat(100)}`,
  },
  { Authorization: 'Bearer \xff\xfe' },
  { 'Content-Encoding': 'gzip' },
  { 'Content-Encoding': 'unheard-of' },
  { 'Content-Type': 'application/json; charset=utf-16' },
  { 'Content-Type': 'application/json; charset=euc-kr' },
  { 'Content-Type': 'multipart/form-data' },
  { 'Content-Type': ';;' },
];

export const anyHeaders = fc.dictionary(
  fc.constantFrom(...AWKWARD_HEADERS.flatMap(Object.keys)),
  fc.string(),
  { minKeys: 2, maxKeys: 4 },
);
