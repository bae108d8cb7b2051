import { SetMetadata } from '@nestjs/common';
import { AppError } from '../common/errors.js';
import { lockShop } from '../database/locks.js';

export const NOT_WHILE_SUSPENDED = Symbol('not while suspended');

// Marks an owner's routes that change what customers see, for ShopGuard to refuse.
export const NotWhileSuspended = () => SetMetadata(NOT_WHILE_SUSPENDED, true);

export function refuseIfSuspended(shop) {
  if (shop.status === 'suspended') {
    throw new AppError('SHOP_SUSPENDED', "A suspended shop can't change what customers see.");
  }
}

export function refuseIfClosed(shop) {
  if (shop.status === 'closed') {
    throw new AppError('SHOP_CLOSED', `${shop.name} is closed for good. Nothing was changed.`);
  }
}

// ShopGuard saw the shop before it was locked, and it may have been suspended or closed since.
export async function lockShopForEdit(manager, id) {
  const shop = await lockShop(manager, id);
  refuseIfClosed(shop);
  refuseIfSuspended(shop);
  return shop;
}
