import { MAX_BOOKMARKS } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { DataSource } from 'typeorm';
import { limitReached } from '../common/errors.js';
import { lockUser } from '../database/locks.js';
import { ShopCardsService } from '../shops/shop-cards.service.js';
import { ShopsService } from '../shops/shops.service.js';
import { Bookmark } from './bookmark.entity.js';

@Injectable()
@Dependencies(DataSource, getRepositoryToken(Bookmark), ShopsService, ShopCardsService)
export class BookmarksService {
  constructor(database, bookmarks, shops, cards) {
    this.database = database;
    this.bookmarks = bookmarks;
    this.shops = shops;
    this.cards = cards;
  }

  // The offering shops come first, and then the latest bookmarks.
  async findAll(userId) {
    const bookmarks = await this.bookmarks.find({
      select: { shopId: true },
      where: { userId },
      order: { id: 'DESC' },
    });
    const shopIds = bookmarks.map(({ shopId }) => shopId);
    const cards = await this.cards.findAll(userId, shopIds);
    return [...cards.filter((card) => card.endsAt), ...cards.filter((card) => !card.endsAt)];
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
