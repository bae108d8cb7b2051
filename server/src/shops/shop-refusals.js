import { AppError } from '../common/errors.js';
import { lockShop } from '../database/locks.js';

export function refuseIfClosed(shop) {
  if (shop.status === 'closed') {
    throw new AppError('SHOP_CLOSED', `${shop.name} is closed for good. Nothing was changed.`);
  }
}

// An owner's every change to what customers see starts with this: details, menu and replies.
export async function lockShopForEdit(manager, id) {
  const shop = await lockShop(manager, id);
  refuseIfClosed(shop);
  if (shop.status === 'suspended') {
    throw new AppError('SHOP_SUSPENDED', "A suspended shop can't change what customers see.");
  }
  return shop;
}
