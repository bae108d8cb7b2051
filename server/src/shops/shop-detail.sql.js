import { scheduleColumn } from '../offers/schedule.sql.js';
import { reviewableSql } from '../visits/visit.entity.js';
import { LISTED } from './shop.entity.js';

const MENU = `
  SELECT id, shop_id AS "shopId", name, price_krw AS "priceKrw", photo_key AS "photoKey"
  FROM menu_items WHERE shop_id = shop.id
  ORDER BY position, created_at, id`;

const OFFER = `
  SELECT id, shop_id AS "shopId", menu_item_id AS "menuItemId",
    service_item_name AS "serviceItemName", price_krw AS "priceKrw", quantity, remaining, status,
    started_at AS "startedAt", ends_at AS "endsAt"
  FROM service_sessions WHERE shop_id = shop.id AND status = 'active'`;

// An older visit bears on nothing, and without the bound the planner may read all of the shop's.
const LAST_VISIT = `
  SELECT id, status, verified_at AS "verifiedAt"
  FROM visits WHERE user_id = $2 AND shop_id = shop.id AND verified_at > $5
  ORDER BY verified_at DESC LIMIT 1`;

const REVIEWABLE_VISIT_ID = `
  SELECT id FROM visits
  WHERE user_id = $2 AND shop_id = shop.id AND ${reviewableSql('$3')}
    AND NOT EXISTS (SELECT FROM reviews WHERE visit_id = visits.id)
  ORDER BY verified_at DESC LIMIT 1`;

// Takes a shop's id, a customer's, expiryCutoff(), recentOffersCutoff() and the time one cooldown
// ago. Gives one row, if the shop was ever approved.
export const SHOP_DETAIL_SQL = `
  SELECT id, name, category, lat, lng, address_text AS "addressText", photo_keys AS "photoKeys",
    phone, hours_text AS "hoursText", entrance_note AS "entranceNote",
    region_id AS "regionId", rating_avg AS "ratingAvg", rating_count AS "ratingCount",
    (SELECT coalesce(json_agg(item), '[]') FROM (${MENU}) item) AS menu,
    (SELECT to_json(offer) FROM (${OFFER}) offer) AS offer,
    EXISTS (SELECT FROM bookmarks WHERE user_id = $2 AND shop_id = shop.id) AS bookmarked,
    (SELECT to_json(visit) FROM (${LAST_VISIT}) visit) AS "lastVisit",
    (${REVIEWABLE_VISIT_ID}) AS "reviewableVisitId",
    ${LISTED} AS listed,
    ${scheduleColumn('$4')}
  FROM shops shop WHERE id = $1 AND was_approved`;
