// These queries choose the shops that may belong in a list. Only NextRunsService knows a shop's next
// offer for sure, so SearchService has the last word. $1 and $2 are the longitude and the latitude.
// The search_ functions are explained in the migration that makes them, search-functions.js.
import { UPCOMING_METRES } from '@hanip/rules';
import { OFFERING_NOW } from '../offers/offer.entity.js';
import { groundPoint, LONGITUDE_SCALE } from './ground-point.sql.js';
import { LISTED } from './shop.entity.js';

const POSITION = groundPoint('shop.lng', 'shop.lat');
const HERE = groundPoint('$1::float', '$2::float');
const DISTANCE = `${POSITION} <-> ${HERE}`;

// The three queries of a search give up to $5 shops, nearest first, that come after the distance $3
// and the id $4. $6 is the typed text.
const SHOPS_AFTER_CURSOR = `
  SELECT id, name_key, ${DISTANCE} AS distance FROM shops shop
  WHERE ${LISTED} AND (${DISTANCE}, id) > ($3::float, $4::uuid)`;
const NEAREST_FIRST = 'ORDER BY distance, id LIMIT $5::int';

// These two say the same. The first is quick for a given row, and the second can use an index.
const matches = (key, typed = '$6') => `strpos(${key}, search_key(${typed})) > 0`;
const isFoundByIndex = (key) => `search_suffixes(${key}) @@ search_prefix(search_key($6))`;
const OFFER_KEY = 'search_key(offer.service_item_name)';

// Shops often share a position, and the index knows nothing of their ids, so ties stay together.
const nearest = (count) =>
  `${SHOPS_AFTER_CURSOR} ORDER BY distance FETCH FIRST (${count}) ROWS WITH TIES`;

export const NEAREST_SQL = `SELECT id, distance FROM (${nearest('$5::int')}) shop ${NEAREST_FIRST}`;

// For common text, which one shop in 60 matches: it tries only the nearest shops, one by one.
export const NEARBY_MATCHES_SQL = `
  SELECT id, distance FROM (${nearest('$5::int * 60')}) shop
  WHERE ${matches('shop.name_key')}
    OR (
      SELECT ${matches(OFFER_KEY)} FROM service_sessions offer
      WHERE shop_id = shop.id AND ${OFFERING_NOW}
    )
    OR EXISTS (
      SELECT FROM menu_items item
      WHERE id = ANY(ARRAY(SELECT menu_item_id FROM slots WHERE shop_id = shop.id))
        AND ${matches('item.name_key')}
    )
  ${NEAREST_FIRST}`;

// For rare text: it takes every match in the country from the indexes, and sorts them.
export const ALL_MATCHES_SQL = `
  ${SHOPS_AFTER_CURSOR} AND id = ANY(ARRAY(
    SELECT id FROM shops WHERE ${isFoundByIndex('name_key')}
    UNION ALL
    SELECT shop_id FROM service_sessions offer
    WHERE ${OFFERING_NOW} AND ${isFoundByIndex(OFFER_KEY)}
    UNION ALL
    SELECT shop_id FROM slots
    WHERE menu_item_id = ANY(ARRAY(SELECT id FROM menu_items WHERE ${isFoundByIndex('name_key')}))
  ))
  ${NEAREST_FIRST}`;

// Gives those of the texts $1 that hold the typed text $2.
export const MATCHING_TEXTS_SQL = `
  SELECT text FROM unnest($1::text[]) text WHERE ${matches('search_key(text)', '$2')}`;

const METRES_PER_DEGREE = 111_000;
// Further north than Seoul a degree of longitude is shorter than POSITION takes it for.
const UPCOMING_RADIUS = `${UPCOMING_METRES / METRES_PER_DEGREE} * greatest(1, ${LONGITUDE_SCALE} / cos(radians($2)))`;

// Gives up to $4 shops in reach that have quiet hours, each with a time before which it starts no
// offer, earliest first. $3 is the present time.
export const UPCOMING_SQL = `
  SELECT id, greatest(due_at, $3) AS "notBefore"
  FROM shops shop,
    LATERAL (SELECT due_at FROM slots WHERE shop_id = shop.id ORDER BY due_at LIMIT 1) slot
  WHERE ${LISTED} AND ${POSITION} <@ circle(${HERE}, ${UPCOMING_RADIUS})
  ORDER BY "notBefore", ${DISTANCE}
  LIMIT $4`;
