import { waitFor } from '../../support/wait-for.js';

const INSERT_FOLLOWERS_SQL = `
  WITH followers AS (
    INSERT INTO users (role, address, display_name)
    SELECT 'customer', gen_random_uuid() || '@example.com', 'Follower' FROM generate_series(1, $2)
    RETURNING id
  ),
  bookmarked AS (
    INSERT INTO bookmarks (user_id, shop_id) SELECT id, $1 FROM followers
  ),
  signed_in AS (
    INSERT INTO sign_ins (user_id, token_hash, expires_at)
    SELECT id, gen_random_uuid(), now() + interval '1 day' FROM followers
    RETURNING id, user_id
  )
  INSERT INTO push_tokens (token, user_id, sign_in_id, platform, language)
  SELECT gen_random_uuid(), user_id, id, 'ios', 'en' FROM signed_in`;

// An approved shop that this many customers, with a phone each, have bookmarked.
export async function shopWithFollowers({ approvedShop, database }, count) {
  const shop = await approvedShop();
  await database.query(INSERT_FOLLOWERS_SQL, [shop.id, count]);
  return shop;
}

// Starts an offer with one follower, and waits for the first try at their phone. Given an error, the
// relay fails every try with it.
export async function firstTry({ approvedShop, followerWithPhone, relay }, error) {
  const shop = await approvedShop();
  const follower = await followerWithPhone(shop);
  const { pushToken } = follower;
  relay.tokenErrors.set(pushToken, error);
  await shop.startOffer();
  await waitFor('the first try', () => relay.postedTo(pushToken)[0]);
  return { shop, follower, pushToken };
}

// Counts a shop's alerts and the phones they are for. The two are equal unless one was doubled.
export function countAlerts(notifications, shop) {
  const alerts = notifications.filter(({ data }) => data.body.shopId === shop.id);
  return { alerts: alerts.length, phones: new Set(alerts.flatMap(({ tokens }) => tokens)).size };
}
