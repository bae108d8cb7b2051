import { MAX_BOOKMARKS } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { UsersService } from '../accounts/users.service.js';
import { limitReached } from '../common/api-error.js';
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
