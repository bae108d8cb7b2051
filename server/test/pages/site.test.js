import { beforeEach, describe, expect, test } from 'vitest';
import { boxAround, unservedSpot } from '../support/places.js';
import { stackForThisFile } from '../support/vitest.js';
import { enterCompany, readPage } from './page.js';

const { database, guest, region } = stackForThisFile();

const homePage = () => readPage(guest.get('/'));

beforeEach(async () => {
  await enterCompany(database);
  await database.query('DELETE FROM regions');
});

describe('the home page', () => {
  const bounds = boxAround(unservedSpot());

  test.each([
    ['ko-KR,en;q=0.5', '가까운 가게에서, 서비스 한입'],
    ['fr', 'A bite on the house, just around the corner'],
  ])('for %s says "%s"', async (languages, tagline) => {
    const page = await readPage(guest.get('/').set('Accept-Language', languages));

    expect(page.words).toContain(tagline);
  });

  test('names only the open regions', async () => {
    await region({ name: 'Mapo-gu', ...bounds });
    await region({ name: 'Jung-gu', enabled: false, ...bounds });

    expect((await homePage()).words).toContain('Where Hanip is open Mapo-gu Turn');
  });

  test('names 24 regions, and counts the rest', async () => {
    for (let number = 11; number <= 40; number += 1)
      await region({ name: `Dong ${number}`, ...bounds });

    expect((await homePage()).words).toContain('Dong 34 And 6 more.');
  });

  test('says so when no region is open', async () => {
    expect((await homePage()).words).toContain("Hanip hasn't opened in any area yet.");
  });

  test("links to the site's other pages", async () => {
    expect((await homePage()).links).toMatchObject({
      'About Hanip': '/',
      'For shop owners': '/owner-center/',
      Support: '/support',
      'Terms of service': '/terms',
      'Location terms': '/location-terms',
      'Privacy policy': '/privacy',
      'Owners&#x27; terms': '/owner-terms',
      'Open the owner center': '/owner-center/',
    });
  });

  test('leads off the site only to MAIL_FROM until the company is entered', async () => {
    const links = Object.entries((await homePage()).links);

    expect(links.filter(([, url]) => !url.startsWith('/'))).toEqual([
      ['hello@example.com', 'mailto:hello@example.com'],
    ]);
  });

  test("links to the company's stores and support address", async () => {
    await enterCompany(database, {
      support_email: 'help@example.com',
      app_store_url: 'https://apps.example.com/',
      play_store_url: 'https://play.example.com/',
    });

    expect((await homePage()).links).toMatchObject({
      'App Store': 'https://apps.example.com/',
      'Google Play': 'https://play.example.com/',
      'help@example.com': 'mailto:help@example.com',
    });
  });
});

test.each([
  ['site.css', 'text/css'],
  ['preview.png', 'image/png'],
  ['kanit-latin-600-normal.woff2', 'font/woff2'],
])('the build serves %s', async (name, type) => {
  expect(await guest.get(`/assets/${name}`)).toMatchObject({ status: 200, type });
});
