import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { notFound } from '../common/errors.js';
import { readPage } from '../database/pages.js';
import { ShopsService } from '../shops/shops.service.js';
import { presentReview } from './present-review.js';
import { Review } from './review.entity.js';

const NOT_HIDDEN_BY_READER = `
  NOT EXISTS (SELECT FROM review_reports WHERE visit_id = visit.id AND reporter_id = :readerId)
  AND NOT EXISTS (SELECT FROM hidden_authors WHERE author_id = author.id AND reader_id = :readerId)`;

// A shop's reviews, as its customers read them and its owner answers them.
@Injectable()
@Dependencies(getRepositoryToken(Review), ShopsService)
export class ShopReviewsService {
  constructor(reviews, shops) {
    this.reviews = reviews;
    this.shops = shops;
  }

  async findPageForCustomer(readerId, shopId, cursor) {
    await this.shops.findPublic(shopId);
    const query = this.withAuthorAndVisit({ shopId }).andWhere(NOT_HIDDEN_BY_READER, { readerId });
    const present = (review) => presentReview(review, readerId);
    return readPage(query, { newestBy: 'createdAt', cursor, present });
  }

  findPageForOwner(shopId, cursor) {
    const query = this.withAuthorAndVisit({ shopId });
    return readPage(query, { newestBy: 'createdAt', cursor, present: presentReview });
  }

  async reply(shopId, id, text) {
    await this.reviews.update({ id, shopId }, { reply: text });
    const review = await this.withAuthorAndVisit({ id, shopId }).getOne();
    if (!review) throw notFound();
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
