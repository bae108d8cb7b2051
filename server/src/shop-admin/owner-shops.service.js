import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { BookmarksService } from '../bookmarks/bookmarks.service.js';
import { LiveGateway } from '../live/live.gateway.js';
import { OffersService } from '../offers/offers.service.js';
import { RegionsService } from '../regions/regions.service.js';
import { MenuService } from '../shops/menu.service.js';
import { presentOwnMenuItem, presentShop } from '../shops/present-shop.js';
import { Shop } from '../shops/shop.entity.js';
import { ShopsService } from '../shops/shops.service.js';

@Injectable()
@Dependencies(
  DataSource,
  ShopsService,
  MenuService,
  RegionsService,
  BookmarksService,
  OffersService,
  LiveGateway,
)
export class OwnerShopsService {
  constructor(database, shops, menu, regions, bookmarks, offers, live) {
    this.database = database;
    this.shops = shops;
    this.menu = menu;
    this.regions = regions;
    this.bookmarks = bookmarks;
    this.offers = offers;
    this.live = live;
  }

  async list(ownerId) {
    const options = { where: { ownerId }, order: { createdAt: 'ASC' } };
    const shops = await this.database.manager.find(Shop, options);
    return Promise.all(shops.map((shop) => this.present(shop)));
  }

  async get(ownShop) {
    return this.present(await this.shops.get(ownShop));
  }

  async register(ownerId, form) {
    const { shop, isRepeat } = await this.shops.register(ownerId, form);
    // The owner may have changed the form between the two tries.
    return isRepeat ? this.edit({ id: shop.id }, form) : this.present(shop);
  }

  async edit(ownShop, changes) {
    const [before, after] = await this.database.transaction(async (manager) => {
      const shop = await this.shops.lock(manager, ownShop);
      const edited = { ...shop, ...changes };
      const hasMoved = edited.lat !== shop.lat || edited.lng !== shop.lng;
      const fields = hasMoved ? await this.move(manager, edited) : edited;
      return [shop, await this.shops.save(manager, fields)];
    });

    // Its pin, if it had one, was where the shop stood before.
    this.live.offerChanged(before);
    return this.present(after);
  }

  // The operator approved the old position, so the new one waits for approval too.
  async move(manager, shop) {
    const region = await this.regions.requireOpenAt(manager, shop);
    await this.offers.endWhere(manager, { shopId: shop.id });
    const status = shop.status === 'suspended' ? 'suspended' : 'pending';
    return { ...shop, regionId: region.id, status };
  }

  async present(shop) {
    const region = await this.regions.check(shop);
    const menu = await this.menu.list(shop.id);
    return {
      ...presentShop(shop),
      status: shop.status,
      regionOpen: region.enabled,
      photoKeys: shop.photoKeys,
      requestId: shop.requestId,
      menu: menu.map(presentOwnMenuItem),
      session: await this.offers.current(shop.id),
      lastSession: await this.offers.latest(shop.id),
      bookmarkCount: await this.bookmarks.countFor(shop.id),
    };
  }
}
