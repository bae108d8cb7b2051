// A transaction locks the rows that it depends on before it writes, so that calls on any server run
// one at a time. To rule out deadlocks, always lock in the order user, shop, offer.
import { Any } from 'typeorm';
import { User } from '../accounts/user.entity.js';
import { notFound, unauthorized } from '../common/errors.js';
import { Shop } from '../shops/shop.entity.js';

// Unlike FOR UPDATE, this mode doesn't block other transactions' foreign-key checks.
export const ROW_LOCK = { mode: 'for_no_key_update' };

export async function lockUser(manager, id) {
  const user = await manager.findOne(User, { where: { id }, lock: ROW_LOCK });
  if (!user) throw unauthorized();
  return user;
}

export async function lockShop(manager, id) {
  const [shop] = await lockShops(manager, [id]);
  if (!shop) throw notFound();
  return shop;
}

export function lockShops(manager, ids) {
  return manager.find(Shop, { where: { id: Any(ids) }, order: { id: 'ASC' }, lock: ROW_LOCK });
}

export function lockShopsOf(manager, ownerId) {
  return manager.find(Shop, { where: { ownerId }, order: { id: 'ASC' }, lock: ROW_LOCK });
}
