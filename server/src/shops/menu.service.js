import { MAX_MENU_ITEMS } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AppError, limitReached, notFound } from '../common/errors.js';
import { isForeignKeyViolation } from '../database/database-errors.js';
import { PhotosService } from '../media/photos.service.js';
import { Offer } from '../offers/offer.entity.js';
import { MenuItem } from './menu-item.entity.js';
import { presentOwnMenuItem } from './present-shop.js';
import { ShopsService } from './shops.service.js';

@Injectable()
@Dependencies(DataSource, ShopsService, PhotosService)
export class MenuService {
  constructor(database, shops, photos) {
    this.database = database;
    this.shops = shops;
    this.photos = photos;
  }

  list(shopId) {
    return this.database.manager.find(MenuItem, {
      where: { shopId },
      order: { createdAt: 'ASC', id: 'ASC' },
    });
  }

  async getItem(manager, shop, id) {
    const item = await manager.findOneBy(MenuItem, { id, shopId: shop.id });
    if (!item) throw notFound();
    return item;
  }

  add(ownShop, form) {
    return this.database.transaction(async (manager) => {
      const shop = await this.shops.lock(manager, ownShop);
      const { requestId } = form;
      const earlier =
        requestId && (await manager.findOneBy(MenuItem, { shopId: shop.id, requestId }));
      if (earlier) return this.save(manager, shop, { ...earlier, ...form });

      const itemCount = await manager.countBy(MenuItem, { shopId: shop.id });
      if (itemCount >= MAX_MENU_ITEMS) throw limitReached(MAX_MENU_ITEMS, 'menu items');
      return this.save(manager, shop, { ...form, shopId: shop.id });
    });
  }

  edit(ownShop, itemId, changes) {
    return this.database.transaction(async (manager) => {
      const shop = await this.shops.lock(manager, ownShop);
      const item = await this.getItem(manager, shop, itemId);
      return this.save(manager, shop, { ...item, ...changes });
    });
  }

  remove(ownShop, itemId) {
    return this.database.transaction(async (manager) => {
      const shop = await this.shops.lock(manager, ownShop);
      const item = await this.getItem(manager, shop, itemId);
      await setOfferPhoto(manager, { ...item, photoKey: null });
      await manager.delete(MenuItem, item.id).catch((error) => {
        if (!isForeignKeyViolation(error)) throw error;
        throw new AppError('ITEM_IN_USE', 'The weekly quiet hours give this item away.');
      });
      await this.photos.discard(manager, { holderId: item.id });
    });
  }

  async save(manager, shop, fields) {
    const item = await manager.save(MenuItem, fields);
    const keys = item.photoKey ? [item.photoKey] : [];
    await this.photos.attach(manager, { holderId: item.id, uploaderId: shop.ownerId, keys });
    await setOfferPhoto(manager, item);
    return presentOwnMenuItem(item);
  }
}

function setOfferPhoto(manager, { id, shopId, photoKey }) {
  return manager.update(
    Offer,
    { shopId, menuItemId: id, status: 'active' },
    { itemPhotoKey: photoKey },
  );
}
