import { uploadPhotos } from './photos.mjs';

export async function writeReview(shop, visit, { stars, text, photos = 0, reply }) {
  const [freeItem, paidItem] = shop.menu.map(({ name }) => name.toLowerCase());
  const review = await visit.customer.api.post('/reviews', {
    visitId: visit.id,
    stars,
    text: text.replace('{free}', freeItem).replace('{paid}', paidItem),
    photoKeys: await uploadPhotos(visit.customer, shop.plan.menu.slice(0, photos)),
  });

  if (!reply) return;
  await shop.owner.api.put(`/owner/shops/${shop.id}/reviews/${review.id}/reply`, { text: reply });
}

export function backdateReviews({ database }, shops) {
  return database.query(
    `UPDATE reviews
     SET created_at = verified_at + interval '1 hour', updated_at = verified_at + interval '1 hour'
     FROM visits WHERE visits.id = reviews.visit_id AND reviews.shop_id = ANY($1)`,
    [shops.map(({ id }) => id)],
  );
}
