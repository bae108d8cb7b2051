import { SHOP_TIME_ZONE } from '@hanip/rules';

// The API can't write in the past, so these rows are inserted directly: an offer that ran for six
// hours some days ago, and a visit to it by each customer. Gives the visits as { id, customer }.
export async function insertPastVisits(
  { database },
  shop,
  { daysAgo, customers, status, item = shop.menu[0], startHour = 12 },
) {
  const [offer] = await database.query(
    `INSERT INTO service_sessions
       (shop_id, lat, lng, menu_item_id, service_item_name, price_krw, status, started_at, ends_at)
     SELECT $1, $2, $3, $4, $5, $6, 'ended', day + make_interval(hours => $9),
       day + make_interval(hours => $9 + 6)
     FROM date_trunc('day', now() - make_interval(days => $7), $8) AS day
     RETURNING id`,
    [
      shop.id,
      shop.lat,
      shop.lng,
      item.id,
      item.name,
      item.priceKrw,
      daysAgo,
      SHOP_TIME_ZONE,
      startHour,
    ],
  );

  // The mean of two random numbers makes the middle of the offer the busiest.
  const visits = await database.query(
    `WITH arrivals AS (
       SELECT offer.*, customer_id,
         started_at + (ends_at - started_at) * (random() + random()) / 2 AS arrived_at
       FROM service_sessions AS offer, unnest($2::uuid[]) AS customer_id
       WHERE offer.id = $1
     )
     INSERT INTO visits (user_id, shop_id, session_id, service_item_name, price_krw, lat, lng,
       status, verified_at, redeemed_at, redeemed_by, code, visit_number)
     SELECT customer_id, shop_id, id, service_item_name, price_krw, lat, lng,
       $3, arrived_at, CASE WHEN $3 = 'redeemed' THEN arrived_at + interval '3 minutes' END,
       CASE WHEN $3 = 'redeemed' THEN 'shop' END,
       floor(1000 + random() * 9000)::text,
       (SELECT count(*) + 1 FROM visits WHERE user_id = customer_id AND shop_id = arrivals.shop_id)
     FROM arrivals
     RETURNING id, user_id AS "customerId"`,
    [offer.id, customers.map(({ id }) => id), status ?? 'redeemed'],
  );

  return visits.map(({ id, customerId }) => ({
    id,
    customer: customers.find((customer) => customer.id === customerId),
  }));
}
