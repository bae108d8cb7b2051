import { DOCUMENT_PATHS } from '@hanip/rules';
import { beforeEach, describe, expect, test } from 'vitest';
import { stackForThisFile } from '../support/vitest.js';
import { enterCompany, readPage } from './page.js';

const { database, guest } = stackForThisFile();

const read = (path, language = 'en') => readPage(guest.get(path).set('Accept-Language', language));

beforeEach(() => enterCompany(database));

describe.each(['/terms', '/location-terms', '/privacy', '/owner-terms', '/support'])(
  '%s',
  (path) => {
    test('has the same sections and points in both languages', async () => {
      const outlineOf = ({ html }) => html.match(/<(section[^>]*|p|li|dt)>/g);

      expect(outlineOf(await read(path, 'ko'))).toEqual(outlineOf(await read(path, 'en')));
    });

    test.each(['en', 'ko'])('in %s gives MAIL_FROM as the contact', async (language) => {
      expect((await read(path, language)).words).toContain('hello@example.com');
    });

    test.each(['en', 'ko'])('in %s leaves no blank unfilled', async (language) => {
      expect((await read(path, language)).words).not.toMatch(/undefined|null|NaN|[{}[\]]/);
    });

    test("gives the company's details as text", async () => {
      await enterCompany(database, { name: '<b>Hanip</b>', address: 'Mapo', phone: '02-123-4567' });

      expect((await read(path)).words).toContain('&lt;b&gt;Hanip&lt;/b&gt; Mapo 02-123-4567');
    });
  },
);

test.each([DOCUMENT_PATHS.reviewRules, DOCUMENT_PATHS.nameSharing])(
  'the link %s leads to a section',
  async (link) => {
    const [path, id] = link.split('#');

    expect((await read(path)).html).toContain(`<section id="${id}">`);
  },
);

test.each([
  ['/privacy', 'en', 'Where you verified a visit, for 24 hours.'],
  ['/privacy', 'en', 'Each report and our answer, for 3 years'],
  ['/location-terms', 'ko', '6개월 동안 보관합니다'],
  ['/terms', 'ko', '최대 30일 동안'],
  ['/owner-terms', 'en', 'Never ask for a purchase'],
  ['/owner-terms', 'en', 'Never give alcohol'],
  ['/support', 'en', 'Without the app Write to us'],
])('%s in %s says "%s"', async (path, language, words) => {
  expect((await read(path, language)).words).toContain(words);
});

test('a document says when it took effect', async () => {
  expect((await read('/terms')).words).toMatch(/In effect from \w+ \d+, \d{4}/);
});
