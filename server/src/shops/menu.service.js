import { MAX_MENU_ITEMS } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { DataSource } from 'typeorm';
import { AppError, limitReached, notFound } from '../common/errors.js';
import { isForeignKeyViolation } from '../database/database-errors.js';
import { lockShop } from '../database/locks.js';
import { PhotosService } from '../media/photos.service.js';
import { OffersService } from '../offers/offers.service.js';
import { MenuItem } from './menu-item.entity.js';
import { presentOwnMenuItem } from './present-shop.js';

@Injectable()
@Dependencies(DataSource, getRepositoryToken(MenuItem), PhotosService, OffersService)
export class MenuService {
  constructor(database, items, photos, offers) {
    this.database = database;
    this.items = items;
    this.photos = photos;
    this.offers = offers;
  }

  findAll(shopId) {
    return this.items.find({ where: { shopId }, order: { createdAt: 'ASC', id: 'ASC' } });
  }

  create(shopId, form) {
    return this.database.transaction(async (manager) => {
      const shop = await lockShop(manager, shopId);
      const { requestId } = form;
      const earlier = requestId && (await manager.findOneBy(MenuItem, { shopId, requestId }));
      if (earlier) return this.applyChanges(manager, shop, earlier, form);

      const itemCount = await manager.countBy(MenuItem, { shopId });
      if (itemCount >= MAX_MENU_ITEMS) throw limitReached(MAX_MENU_ITEMS, 'menu items');
      return this.save(manager, shop, { ...form, shopId });
    });
  }

  update(shopId, id, changes) {
    return this.database.transaction(async (manager) => {
      const shop = await lockShop(manager, shopId);
      return this.applyChanges(manager, shop, await findItem(manager, shopId, id), changes);
    });
  }

  remove(shopId, id) {
    return this.database.transaction(async (manager) => {
      await lockShop(manager, shopId);
      const item = await findItem(manager, shopId, id);
      if (item.photoKey) {
        await this.offers.correctItem(manager, { ...item, photoKey: null });
        await this.photos.discard(manager, { holderId: id });
      }
      await manager.delete(MenuItem, id).catch((error) => {
        if (!isForeignKeyViolation(error)) throw error;
        throw new AppError('ITEM_IN_USE', 'The weekly quiet hours give this item away.');
      });
    });
  }

  async applyChanges(manager, shop, item, changes) {
    const edited = { ...item, ...changes };
    await this.offers.correctItem(manager, edited);
    return this.save(manager, shop, edited);
  }

  async save(manager, shop, fields) {
    const item = await manager.save(MenuItem, fields);
    const keys = item.photoKey ? [item.photoKey] : [];
    await this.photos.attach(manager, { holderId: item.id, uploaderId: shop.ownerId, keys });
    return presentOwnMenuItem(item);
  }
}

async function findItem(manager, shopId, id) {
  const item = await manager.findOneBy(MenuItem, { id, shopId });
  if (!item) throw notFound();
  return item;
}
