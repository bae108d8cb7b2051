import { OFFERING_NOW } from '../offers/offer.entity.js';
import { groundPoint } from './ground-point.sql.js';
import { SHOP_CARD_COLUMNS } from './shop-card.sql.js';

const POSITION = groundPoint('offer.lng', 'offer.lat');
const BOX = `box(${groundPoint('$1::float', '$2')}, ${groundPoint('$3::float', '$4')})`;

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
