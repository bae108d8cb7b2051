import { MAX_MENU_ITEMS } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { DataSource } from 'typeorm';
import { recordOwnersChange } from '../activity/actor.js';
import { AppError, invalid, limitReached, notFound } from '../common/errors.js';
import { isForeignKeyViolation } from '../database/database-errors.js';
import { LiveGateway } from '../live/live.gateway.js';
import { PhotosService } from '../media/photos.service.js';
import { OffersService } from '../offers/offers.service.js';
import { Slot } from '../offers/slot.entity.js';
import { statusAfterEdit } from './check-queue.js';
import { MenuItem } from './menu-item.entity.js';
import { presentOwnMenuItem } from './present-shop.js';
import { entryAbout } from './shop-activity.js';
import { lockShopForEdit } from './shop-refusals.js';
import { Shop } from './shop.entity.js';

@Injectable()
@Dependencies(DataSource, getRepositoryToken(MenuItem), PhotosService, OffersService, LiveGateway)
export class MenuService {
  constructor(database, items, photos, offers, live) {
    this.database = database;
    this.items = items;
    this.photos = photos;
    this.offers = offers;
    this.live = live;
  }

  findAll(shopId, manager = this.items.manager) {
    return manager.find(MenuItem, {
      where: { shopId },
      order: { position: 'ASC', createdAt: 'ASC', id: 'ASC' },
    });
  }

  create(shopId, form) {
    return this.changeMenu(shopId, async (manager, shop) => {
      const { requestId } = form;
      const earlier = requestId && (await manager.findOneBy(MenuItem, { shopId, requestId }));
      if (earlier) return this.applyChanges(manager, shop, earlier, form);

      const itemCount = await manager.countBy(MenuItem, { shopId });
      if (itemCount >= MAX_MENU_ITEMS) throw limitReached(MAX_MENU_ITEMS, 'menu items');
      return this.save(manager, shop, { ...form, shopId });
    });
  }

  update(shopId, id, changes) {
    return this.changeMenu(shopId, async (manager, shop) => {
      const item = await findItem(manager, shopId, id);
      return this.applyChanges(manager, shop, item, changes);
    });
  }

  remove(shopId, id) {
    return this.changeMenu(shopId, async (manager) => {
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

  // An item that isn't named, such as one just added on another device, gets no position.
  // In SQL, so that one statement serves the whole menu.
  async reorder(shopId, itemIds) {
    await this.changeMenu(shopId, (manager) =>
      manager.query(
        'UPDATE menu_items SET position = array_position($2::uuid[], id) WHERE shop_id = $1',
        [shopId, itemIds],
      ),
    );
  }

  // The caller has locked the shop, and discards the photo.
  async detachPhoto(manager, shopId, photoKey) {
    const item = await manager.findOneBy(MenuItem, { shopId, photoKey });
    if (!item) throw notFound();
    await manager.update(MenuItem, item.id, { photoKey: null });
    await this.offers.correctItem(manager, { ...item, photoKey: null });
  }

  // Runs the change with the shop locked, then tells the owner's open pages.
  async changeMenu(shopId, change) {
    const result = await this.database.transaction(async (manager) => {
      const shop = await lockShopForEdit(manager, shopId);
      if (shop.status === 'sentBack') await returnToQueue(manager, shop);
      return change(manager, shop);
    });
    this.live.shopChanged(shopId);
    return result;
  }

  async applyChanges(manager, shop, item, changes) {
    const edited = { ...item, ...changes };
    if (changes.hasAlcohol) await this.refuseIfGivenAway(manager, item);
    await this.offers.correctItem(manager, edited);
    return this.save(manager, shop, edited);
  }

  async refuseIfGivenAway(manager, item) {
    if (await this.offers.isOnOffer(manager, item)) throw invalid({ hasAlcohol: 'itemOnOffer' });
    if (await manager.existsBy(Slot, { menuItemId: item.id })) {
      throw invalid({ hasAlcohol: 'itemInQuietHours' });
    }
  }

  async save(manager, shop, fields) {
    const item = await manager.save(MenuItem, fields);
    const keys = item.photoKey ? [item.photoKey] : [];
    await this.photos.attach(manager, { holderId: item.id, uploaderId: shop.ownerId, keys });
    return presentOwnMenuItem(item);
  }
}

async function returnToQueue(manager, shop) {
  await manager.update(Shop, shop.id, statusAfterEdit(shop, shop));
  await recordOwnersChange(manager, entryAbout(shop, 'edited', { details: { fields: ['menu'] } }));
}

async function findItem(manager, shopId, id) {
  const item = await manager.findOneBy(MenuItem, { id, shopId });
  if (!item) throw notFound();
  return item;
}
