import { randomSecret } from '../common/random.js';

export function newQr(shop) {
  return { shopId: shop.id, secret: randomSecret(16), rotatedAt: new Date() };
}
