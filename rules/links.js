import { idField } from './schemas/fields.js';

export const APP_SCHEME = 'hanip';

// Any host will do, since a site can have several names and only the id is taken from the link.
const SHOP_LINK = new RegExp(`^(?:https?://[^/?#]+/|${APP_SCHEME}://)s/([^/?#]+)/?(?:[?#]|$)`, 'i');

// The shop's public page, which a phone with the app opens there instead.
export function shopLink(origin, shopId) {
  return `${origin}/s/${shopId}`;
}

// Opens the app from a browser that keeps https links to itself, such as KakaoTalk's.
export function shopAppLink(shopId) {
  return `${APP_SCHEME}://s/${shopId}`;
}

// Reads either kind of link, and gives null for any other text.
export function shopIdInLink(text) {
  return idField.safeParse(text.trim().match(SHOP_LINK)?.[1]).data ?? null;
}
