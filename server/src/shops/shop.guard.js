import { Dependencies, Injectable } from '@nestjs/common';
import { readId } from '../common/parameters.js';
import { ShopsService } from './shops.service.js';

// Loads the shop of every call under /owner/shops/:id, for the handler's CurrentShop(). A shop that
// the caller doesn't manage is not found.
@Injectable()
@Dependencies(ShopsService)
export class ShopGuard {
  constructor(shops) {
    this.shops = shops;
  }

  async canActivate(context) {
    const request = context.switchToHttp().getRequest();
    if (context.getType() === 'http' && request.route.path.startsWith('/owner/shops/')) {
      request.shop = await this.shops.findManagedBy(request.signIn, readId(request, 'id'));
    }
    return true;
  }
}
