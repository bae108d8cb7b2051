import { MAX_BOOKMARKS } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { DataSource } from 'typeorm';
import { limitReached } from '../common/errors.js';
import { lockUser } from '../database/locks.js';
import { OFFERING_NOW } from '../offers/offer.entity.js';
import { SHOP_CARD_COLUMNS } from '../shops/shop-card.sql.js';
import { ShopsService } from '../shops/shops.service.js';
import { Bookmark } from './bookmark.entity.js';

@Injectable()
@Dependencies(DataSource, getRepositoryToken(Bookmark), ShopsService)
export class BookmarksService {
  constructor(database, bookmarks, shops) {
    this.database = database;
    this.bookmarks = bookmarks;
    this.shops = shops;
  }

  // In SQL, so that this list and the map share one definition of a shop's card.
  findAll(userId) {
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

  async create(userId, shopId) {
    await this.shops.findPublic(shopId);
    await this.database.transaction(async (manager) => {
      await lockUser(manager, userId);
      if (await manager.existsBy(Bookmark, { userId, shopId })) return;

      const bookmarkCount = await manager.countBy(Bookmark, { userId });
      if (bookmarkCount >= MAX_BOOKMARKS) throw limitReached(MAX_BOOKMARKS, 'bookmarks');
      await manager.insert(Bookmark, { userId, shopId });
    });
  }

  async remove(userId, shopId) {
    await this.bookmarks.delete({ userId, shopId });
  }
}
