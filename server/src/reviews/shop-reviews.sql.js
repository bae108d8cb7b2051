// Takes a shop's id, a reader's, a cursor's time and id, and the limit. Gives the reviews that the
// reader hasn't hidden, newest first. For the list of one shop, see narrowTo() in database/pages.js.
export const SHOP_REVIEWS_SQL = `
  SELECT review.id, review.user_id AS "userId", review.visit_id AS "visitId", review.stars,
    review.text, review.reply, review.service_item_name AS "serviceItemName",
    to_json(review.photo_keys) AS "photoKeys",
    review.created_at AS "createdAt", review.updated_at AS "updatedAt",
    author.display_name AS "displayName",
    visit.status, visit.review_hidden_until AS "reviewHiddenUntil"
  FROM reviews review
  JOIN users author ON author.id = review.user_id
  JOIN visits visit ON visit.id = review.visit_id
  WHERE review.shop_id = ANY(ARRAY[$1::uuid])
    AND (review.created_at, review.id) < ($3, $4)
    AND NOT EXISTS (SELECT FROM review_reports WHERE visit_id = visit.id AND reporter_id = $2)
    AND NOT EXISTS (SELECT FROM hidden_authors WHERE author_id = author.id AND reader_id = $2)
  ORDER BY review.shop_id DESC, review.created_at DESC, review.id DESC
  LIMIT $5`;
