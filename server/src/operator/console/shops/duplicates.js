import { metresBetween } from '@hanip/rules';
import { groundPoint } from '../../../shops/ground-point.sql.js';
import { LISTED } from '../../../shops/shop.entity.js';

const MAX_DUPLICATES = 3;
// About 150 m.
const NEAR_DEGREES = 0.00135;
const HERE = groundPoint('$2::float', '$3::float');
const IS_NEAR = `${groundPoint('lng', 'lat')} <@ circle(${HERE}, ${NEAR_DEGREES})`;

// The index shops_by_position holds only listed shops, so the few others are read separately.
const DUPLICATES_SQL = `
  WITH nearby AS MATERIALIZED (
    SELECT id, name_key FROM shops shop WHERE ${LISTED} AND ${IS_NEAR}
    UNION ALL
    SELECT id, name_key FROM shops WHERE status IN ('pending', 'sentBack', 'suspended') AND ${IS_NEAR}
  )
  SELECT id, name, status, lat, lng, owner_id AS "ownerId", business_number = $5 AS "hasSameNumber"
  FROM shops
  WHERE id <> $1 AND status <> 'closed' AND (business_number = $5 OR id = ANY(ARRAY(
    SELECT id FROM nearby
    WHERE strpos(name_key, search_key($4)) > 0 OR strpos(search_key($4), name_key) > 0
  )))
  ORDER BY created_at LIMIT ${MAX_DUPLICATES}`;

// Shops that may be the same business: close by with one name inside the other, or anywhere with
// the same business number.
export async function findDuplicates(database, shop) {
  const { id, lng, lat, name, businessNumber } = shop;
  const others = await database.query(DUPLICATES_SQL, [id, lng, lat, name, businessNumber]);

  return others.map((other) => ({
    id: other.id,
    name: other.name,
    status: other.status,
    shares: other.hasSameNumber ? 'businessNumber' : 'name',
    distanceM: Math.round(metresBetween(shop, other)),
    hasSameOwner: other.ownerId === shop.ownerId,
  }));
}
