import { MAX_SHOPS_PER_OWNER } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { UsersService } from '../accounts/users.service.js';
import { limitReached, notFound } from '../common/errors.js';
import { ROW_LOCK } from '../database/row-lock.js';
import { PhotosService } from '../media/photos.service.js';
import { RegionsService } from '../regions/regions.service.js';
import { newQr } from './new-qr.js';
import { ShopQr } from './shop-qr.entity.js';
import { Shop } from './shop.entity.js';

@Injectable()
@Dependencies(DataSource, UsersService, PhotosService, RegionsService)
export class ShopsService {
  constructor(database, users, photos, regions) {
    this.database = database;
    this.users = users;
    this.photos = photos;
    this.regions = regions;
  }

  async get(where) {
    const shop = await this.database.manager.findOneBy(Shop, where);
    if (!shop) throw notFound();
    return shop;
  }

  // A shop that was once approved still opens from a customer's history and bookmarks.
  getForCustomer(id) {
    return this.get({ id, wasApproved: true });
  }

  async lock(manager, where) {
    const [shop] = await this.lockAll(manager, where);
    if (!shop) throw notFound();
    return shop;
  }

  // Always in the same order, so that two callers can't deadlock.
  lockAll(manager, where) {
    return manager.find(Shop, { where, order: { id: 'ASC' }, lock: ROW_LOCK });
  }

  register(ownerId, form) {
    return this.database.transaction(async (manager) => {
      await this.users.lock(manager, ownerId);
      const shops = await manager.findBy(Shop, { ownerId });
      const earlier = shops.find((shop) => shop.requestId === form.requestId);
      if (earlier) return { shop: earlier, isRepeat: true };
      if (shops.length >= MAX_SHOPS_PER_OWNER) throw limitReached(MAX_SHOPS_PER_OWNER, 'shops');

      const region = await this.regions.requireOpenAt(manager, form);
      const shop = await this.save(manager, { ...form, ownerId, regionId: region.id });
      await manager.insert(ShopQr, newQr(shop));
      return { shop, isRepeat: false };
    });
  }

  async save(manager, fields) {
    const shop = await manager.save(Shop, fields);
    await this.photos.attach(manager, {
      holderId: shop.id,
      uploaderId: shop.ownerId,
      keys: shop.photoKeys,
    });
    return shop;
  }
}
