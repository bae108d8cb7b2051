import { randomBytes } from 'node:crypto';
import { bodyOf, Client } from './client.js';
import { bboxAround, northOf } from './places.js';

export class Customer extends Client {
  // These give the reply, whatever it is.

  verifyAt(shop, { metresAway = 0, ...changes } = {}) {
    return this.post('/visits', {
      shopId: shop.id,
      qrPayload: shop.qrPayload,
      ...northOf(shop, metresAway),
      accuracy: 10,
      ...changes,
    });
  }

  submitReview(visit, changes) {
    const review = { stars: 4, text: 'Warm room, kind staff, good coffee.', photoKeys: [] };
    return this.post('/reviews', { visitId: visit.id, ...review, ...changes });
  }

  report(review, changes) {
    return this.post(`/reviews/${review.id}/report`, { reason: 'spam', ...changes });
  }

  reportProblem(shop, changes) {
    return this.post('/problems', { shopId: shop.id, kind: 'closed', ...changes });
  }

  // The rest give the reply's body, and throw on a refusal.

  visit(shop) {
    return bodyOf(this.verifyAt(shop));
  }

  async redeemedVisit(shop) {
    const visit = await this.visit(shop);
    return bodyOf(this.patch(`/visits/${visit.id}/redeem`));
  }

  async visitAndReview(shop, changes) {
    return bodyOf(this.submitReview(await this.visit(shop), changes));
  }

  pinsAround(centre, metres) {
    return bodyOf(this.get('/shops', { bbox: bboxAround(centre, metres) }));
  }

  regionAt({ lat, lng }) {
    return bodyOf(this.get('/regions/check', { lat, lng }));
  }

  detailOf(shop) {
    return bodyOf(this.get(`/shops/${shop.id}`));
  }

  async reviewsOf(shop) {
    const pages = await this.pagesOf(`/shops/${shop.id}/reviews`);
    return pages.flat();
  }

  bookmark(shop) {
    return bodyOf(this.post('/bookmarks', { shopId: shop.id }));
  }

  // Gives the push token.
  async registerPhone({ platform = 'ios', language = 'en', token } = {}) {
    const pushToken = token ?? randomBytes(32).toString('hex');
    const call = this.put('/push-token', { token: pushToken, platform });
    await bodyOf(call.set('Accept-Language', language));
    return pushToken;
  }
}
