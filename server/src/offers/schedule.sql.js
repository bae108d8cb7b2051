import { OPEN_REGIONS_AROUND_SHOP } from '../regions/region-outlines.js';
import { LISTED } from '../shops/shop.entity.js';

const SLOTS = `
  SELECT weekday, start_time AS start, end_time AS end, quantity, item.id AS "itemId", item.name,
    item.price_krw AS "priceKrw", item.photo_key AS "photoKey"
  FROM slots JOIN menu_items item ON item.id = slots.menu_item_id
  WHERE slots.shop_id = shop.id`;

// Only the active offer and the latest skip decide a run, so all the ended offers make one row.
const offersSince = (cutoff) => `
  SELECT status, max(ends_at) AS "endsAt", max(skip_runs_until) AS "skipRunsUntil"
  FROM service_sessions WHERE shop_id = shop.id AND started_at > ${cutoff}
  GROUP BY status`;

// All that decides the next run of the shop aliased `shop`, as one JSON column, so that a query about
// shops needs no other for it. Null for a shop with no quiet hours, or one that may not offer.
// `cutoff` is the query's placeholder for recentOffersCutoff().
export function scheduleColumn(cutoff) {
  return `(
    SELECT json_build_object(
      'slots', json_agg(slot),
      'daysOff', shop.days_off,
      'offers', (SELECT coalesce(json_agg(recent), '[]') FROM (${offersSince(cutoff)}) recent),
      'regions', (${OPEN_REGIONS_AROUND_SHOP})
    )
    FROM (${SLOTS}) slot
    WHERE ${LISTED}
    HAVING count(*) > 0
  ) AS schedule`;
}
