import { OFFERING_NOW } from '../offers/offer.entity.js';
import { SHOP_CARD_COLUMNS } from './shop-card.sql.js';

// In Korea a degree of longitude is 0.79 of a degree of latitude, so scaling it makes <-> order by
// ground distance. POSITION must stay the same as the expression of service_sessions_on_map.
const POSITION = 'point(offer.lng * 0.79, offer.lat)';
const BOX = 'box(point($1::float * 0.79, $2), point($3::float * 0.79, $4))';

// Takes west, south, east, north, a category or null, and the limit. Gives the reply as JSON text.
//
// The index can deliver offers nearest first and stop at the limit, but the planner expects few in
// any box and would fetch and sort them all. The inner LIMIT limits nothing: its value is hidden from
// the planner, which then chooses the plan that gives its first rows soonest.
export const MAP_SQL = `
  SELECT coalesce(json_agg(pin), '[]')::text AS json
  FROM (
    SELECT ${SHOP_CARD_COLUMNS}
    FROM (
      SELECT *, ${POSITION} <-> center(${BOX}) AS distance
      FROM service_sessions offer
      WHERE offer.status = 'active' AND ${POSITION} <@ ${BOX}
      ORDER BY distance
      LIMIT (SELECT NULL::int)
    ) offer
    JOIN shops shop ON shop.id = offer.shop_id
    WHERE ${OFFERING_NOW} AND ($5::text IS NULL OR shop.category = $5)
    ORDER BY offer.distance
    LIMIT $6
  ) pin`;
