import { SetMetadata } from '@nestjs/common';
import { AppError } from '../common/errors.js';

export const NOT_WHILE_SUSPENDED = Symbol('not while suspended');

// Marks an owner's routes that change what customers see, for ShopGuard to refuse.
export const NotWhileSuspended = () => SetMetadata(NOT_WHILE_SUSPENDED, true);

export function refuseIfSuspended(shop) {
  if (shop.status === 'suspended') {
    throw new AppError('SHOP_SUSPENDED', "A suspended shop can't change what customers see.");
  }
}
