import { OFFERING_NOW } from '../offers/offer.entity.js';
import { SHOP_CARD_COLUMNS } from './shop-card.sql.js';

// In Korea a degree of longitude is 0.79 of a degree of latitude, so scaling it makes <-> order by
// ground distance. POSITION must stay the same as the expression of service_sessions_on_map.
const POSITION = 'point(offer.lng * 0.79, offer.lat)';
const BOX = 'box(point($1::float * 0.79, $2), point($3::float * 0.79, $4))';

// Takes west, south, east, north, a category or null, and the limit. Gives the reply as JSON text.
//
// The index can deliver rows nearest first and stop at the limit, but left alone the planner sorts
// every match in the box. The two sub-selects hide values that lead it to that choice, and the pool
// turns off the bitmap scan that it would take when it expects few rows.
export const MAP_SQL = `
  SELECT coalesce(json_agg(pin), '[]')::text AS json
  FROM (
    SELECT ${SHOP_CARD_COLUMNS}
    FROM service_sessions offer
    JOIN shops shop ON shop.id = offer.shop_id
    WHERE ${OFFERING_NOW}
      AND ${POSITION} <@ ${BOX}
      AND ($5::text IS NULL OR shop.category = $5)
    ORDER BY ${POSITION} <-> center(${BOX})
    LIMIT (SELECT $6::int)
  ) pin`;
