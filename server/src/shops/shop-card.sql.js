// A shop as the map and the lists show it, from the tables aliased `shop` and `offer`.
export const SHOP_CARD_COLUMNS = `
  shop.id,
  shop.name,
  shop.category,
  shop.lat,
  shop.lng,
  '/media/' || shop.photo_keys[1] || '/thumb' AS "photoUrl",
  shop.rating_avg AS "ratingAvg",
  shop.rating_count AS "ratingCount",
  offer.service_item_name AS "serviceItemName",
  offer.price_krw AS "priceKrw",
  '/media/' || offer.item_photo_key || '/thumb' AS "itemPhotoUrl",
  to_char(offer.ends_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "endsAt",
  offer.remaining`;
