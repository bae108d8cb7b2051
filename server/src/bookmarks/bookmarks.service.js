import { MAX_BOOKMARKS } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { UsersService } from '../accounts/users.service.js';
import { limitReached } from '../common/errors.js';
import { OFFERING_NOW } from '../offers/offer.entity.js';
import { SHOP_CARD_COLUMNS } from '../shops/shop-card.sql.js';
import { ShopsService } from '../shops/shops.service.js';
import { Bookmark } from './bookmark.entity.js';

@Injectable()
@Dependencies(DataSource, UsersService, ShopsService)
export class BookmarksService {
  constructor(database, users, shops) {
    this.database = database;
    this.users = users;
    this.shops = shops;
  }

  // In SQL, so that this list and the map share one definition of a shop's card.
  list(userId) {
    return this.database.query(
      `SELECT ${SHOP_CARD_COLUMNS}
       FROM bookmarks
       JOIN shops shop ON shop.id = bookmarks.shop_id
       LEFT JOIN service_sessions offer ON offer.shop_id = shop.id AND ${OFFERING_NOW}
       WHERE bookmarks.user_id = $1
       ORDER BY offer.id IS NULL, bookmarks.id DESC`,
      [userId],
    );
  }

  async add(userId, shopId) {
    await this.shops.getForCustomer(shopId);
    await this.database.transaction(async (manager) => {
      await this.users.lock(manager, userId);
      if (await manager.existsBy(Bookmark, { userId, shopId })) return;

      const bookmarkCount = await manager.countBy(Bookmark, { userId });
      if (bookmarkCount >= MAX_BOOKMARKS) throw limitReached(MAX_BOOKMARKS, 'bookmarks');
      await manager.insert(Bookmark, { userId, shopId });
    });
  }

  async remove(userId, shopId) {
    await this.database.manager.delete(Bookmark, { userId, shopId });
  }

  has(userId, shopId) {
    return this.database.manager.existsBy(Bookmark, { userId, shopId });
  }

  countFor(shopId) {
    return this.database.manager.countBy(Bookmark, { shopId });
  }
}
