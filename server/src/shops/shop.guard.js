import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { readId } from '../common/parameters.js';
import { ShopsService } from './shops.service.js';
import { NOT_WHILE_SUSPENDED, refuseIfSuspended } from './suspension.js';

// Loads the shop of every call under /owner/shops/:id, for the handler's CurrentShop(). A shop that
// the caller doesn't manage is not found.
@Injectable()
@Dependencies(Reflector, ShopsService)
export class ShopGuard {
  constructor(reflector, shops) {
    this.reflector = reflector;
    this.shops = shops;
  }

  async canActivate(context) {
    const request = context.switchToHttp().getRequest();
    if (context.getType() === 'http' && request.route.path.startsWith('/owner/shops/')) {
      request.shop = await this.shops.findManagedBy(request.signIn, readId(request, 'id'));
      const route = [context.getHandler(), context.getClass()];
      if (this.reflector.getAllAndOverride(NOT_WHILE_SUSPENDED, route)) {
        refuseIfSuspended(request.shop);
      }
    }
    return true;
  }
}
