// Call it with the shops locked, so that no other change to their reviews is under way.
export async function recomputeRatings(manager, shopIds) {
  await manager.query(
    `UPDATE shops
     SET (rating_avg, rating_count) = (
       SELECT coalesce(avg(stars), 0), count(*) FROM reviews WHERE reviews.shop_id = shops.id
     )
     WHERE id = ANY($1)`,
    [shopIds],
  );
}
