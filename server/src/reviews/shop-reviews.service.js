import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { DataSource } from 'typeorm';
import { notFound } from '../common/errors.js';
import { FIRST_PAGE, readPage, ROWS_FOR_PAGE, toPage } from '../database/pages.js';
import { poolOf } from '../database/pool.js';
import { LiveGateway } from '../live/live.gateway.js';
import { ShopsService } from '../shops/shops.service.js';
import { presentReview } from './present-review.js';
import { Review } from './review.entity.js';
import { SHOP_REVIEWS_SQL } from './shop-reviews.sql.js';

// A shop's reviews, as its customers read them and its owner answers them.
@Injectable()
@Dependencies(DataSource, getRepositoryToken(Review), ShopsService, LiveGateway)
export class ShopReviewsService {
  constructor(database, reviews, shops, live) {
    this.database = database;
    this.reviews = reviews;
    this.shops = shops;
    this.live = live;
  }

  // An alert sends a crowd here, so it is one prepared statement.
  async findPageForCustomer(readerId, shopId, cursor = FIRST_PAGE) {
    const { rows } = await poolOf(this.database).query({
      name: 'shop-reviews',
      text: SHOP_REVIEWS_SQL,
      values: [shopId, readerId, cursor.cursorTime, cursor.cursorId, ROWS_FOR_PAGE],
    });
    // Only a shop that was once approved can have reviews.
    if (rows.length === 0) await this.shops.findPublic(shopId);

    const present = (review) => presentReview(review, readerId);
    return toPage(rows, { newestBy: 'createdAt', present });
  }

  findPageForOwner(shopId, cursor) {
    const query = this.withAuthorAndVisit({ shopId });
    return readPage(query, { newestBy: 'createdAt', cursor, present: presentReview });
  }

  async setReply(shopId, id, text) {
    await this.reviews.update({ id, shopId }, { reply: text });
    const review = await this.withAuthorAndVisit({ id, shopId }).getOne();
    if (!review) throw notFound();
    this.live.shopChanged(shopId);
    return presentReview(review);
  }

  withAuthorAndVisit(where) {
    return this.reviews
      .createQueryBuilder('review')
      .innerJoinAndSelect('review.author', 'author')
      .innerJoin('review.visit', 'visit')
      .addSelect(['visit.id', 'visit.status'])
      .where(where);
  }
}
