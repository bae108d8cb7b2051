import { metresBetween } from '@hanip/rules';

const MAX_DUPLICATES = 3;
// About 150 m.
const NEAR_DEGREES = 0.00135;
// Spelled as the index shops_by_position is, which holds the approved shops. The others are few.
const IS_NEAR = `point(lng * 0.79, lat) <@ circle(point($2::float * 0.79, $3::float), ${NEAR_DEGREES})`;

// The shops nearby are found first, since comparing names is the slow part.
const DUPLICATES_SQL = `
  WITH nearby AS MATERIALIZED (
    SELECT id, name FROM shops WHERE status = 'approved' AND ${IS_NEAR}
    UNION ALL
    SELECT id, name FROM shops WHERE status IN ('pending', 'sentBack', 'suspended') AND ${IS_NEAR}
  )
  SELECT id, name, status, lat, lng, owner_id AS "ownerId", business_number = $5 AS "hasSameNumber"
  FROM shops
  WHERE id <> $1 AND status <> 'closed' AND (business_number = $5 OR id = ANY(ARRAY(
    SELECT id FROM nearby
    WHERE strpos(search_key(name), search_key($4)) > 0 OR strpos(search_key($4), search_key(name)) > 0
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
