import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { notFound } from '../common/errors.js';
import { readPage } from '../database/pages.js';
import { ShopsService } from '../shops/shops.service.js';
import { presentReview } from './present-review.js';
import { Review } from './review.entity.js';

const NOT_HIDDEN_BY_READER = `
  NOT EXISTS (SELECT FROM review_reports WHERE review_id = review.id AND reporter_id = :readerId)
  AND NOT EXISTS (SELECT FROM hidden_authors WHERE author_id = author.id AND reader_id = :readerId)`;

// A shop's reviews, as its customers read them and its owner answers them.
@Injectable()
@Dependencies(DataSource, ShopsService)
export class ShopReviewsService {
  constructor(database, shops) {
    this.database = database;
    this.shops = shops;
  }

  async listForCustomer(readerId, shopId, cursor) {
    await this.shops.getForCustomer(shopId);
    const reviews = this.reviewsWhere({ shopId }).andWhere(NOT_HIDDEN_BY_READER, { readerId });
    return readReviews(reviews, readerId, cursor);
  }

  async listForOwner(ownShop, cursor) {
    const shop = await this.shops.get(ownShop);
    return readReviews(this.reviewsWhere({ shopId: shop.id }), shop.ownerId, cursor);
  }

  async reply(ownShop, reviewId, text) {
    const shop = await this.shops.get(ownShop);
    const whichReview = { id: reviewId, shopId: shop.id };
    await this.database.manager.update(Review, whichReview, { reply: text });

    const review = await this.reviewsWhere(whichReview).getOne();
    if (!review) throw notFound();
    return presentReview(review, shop.ownerId);
  }

  reviewsWhere(where) {
    return this.database
      .createQueryBuilder(Review, 'review')
      .innerJoinAndMapOne('review.author', 'User', 'author', 'author.id = review.userId')
      .where(where);
  }
}

function readReviews(reviews, readerId, cursor) {
  const present = (review) => presentReview(review, readerId);
  return readPage(reviews, { newestBy: 'createdAt', cursor, present });
}
