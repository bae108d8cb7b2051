import { expect, test } from 'vitest';
import { shopAppLink, shopIdInLink, shopLink } from '../links.js';

const ID = '3d111e79-c865-416d-ad68-914713c0bb74';
const LINK = `https://hanip.example.com/s/${ID}`;

test("a shop's link is its page on the site", () => {
  expect(shopLink('https://hanip.example.com', ID)).toBe(LINK);
});

test.each([
  LINK,
  shopAppLink(ID),
  `http://127.0.0.1:3000/s/${ID}`,
  `${LINK}/`,
  `${LINK}?utm_source=kakao`,
  `${LINK}#top`,
  ` ${LINK}\n`,
  LINK.toUpperCase(),
])('finds the shop in %j', (link) => {
  expect(shopIdInLink(link)).toBe(ID);
});

test.each([
  '',
  'https://hanip.example.com/',
  'https://hanip.example.com/s/morning-moon',
  `${LINK}0`,
  `${LINK}/reviews`,
  `https://example.com/?next=/s/${ID}`,
  `other://s/${ID}`,
  `svc:${ID}:secret`,
])('finds no shop in %j', (text) => {
  expect(shopIdInLink(text)).toBeNull();
});
