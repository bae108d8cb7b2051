import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource, Not } from 'typeorm';
import { notFound } from '../common/errors.js';
import { FIRST_PAGE, narrowTo, readPage, ROWS_FOR_PAGE, toPage } from '../database/pages.js';
import { poolOf } from '../database/pool.js';
import { LiveGateway } from '../live/live.gateway.js';
import { lockShopForEdit } from '../shops/shop-refusals.js';
import { ShopsService } from '../shops/shops.service.js';
import { presentReview } from './present-review.js';
import { ReviewReport } from './review-report.entity.js';
import { Review } from './review.entity.js';
import { refuseIfHidden } from './reviews.service.js';
import { SHOP_REVIEWS_SQL } from './shop-reviews.sql.js';

// A shop's reviews, as its customers read them and its owner answers them.
@Injectable()
@Dependencies(DataSource, ShopsService, LiveGateway)
export class ShopReviewsService {
  constructor(database, shops, live) {
    this.database = database;
    this.shops = shops;
    this.live = live;
  }

  // An alert sends a crowd here, so it is one prepared statement.
  async findPageForCustomer(reader, shopId, cursor = FIRST_PAGE) {
    const { rows } = await poolOf(this.database).query({
      name: 'shop-reviews',
      text: SHOP_REVIEWS_SQL,
      values: [shopId, reader.id, cursor.cursorTime, cursor.cursorId, ROWS_FOR_PAGE],
    });
    // Only a shop that was once approved can have reviews.
    if (rows.length === 0) await this.shops.findPublic(shopId);

    const present = (row) => {
      const author = { displayName: row.displayName };
      const visit = { status: row.status, reviewHiddenUntil: row.reviewHiddenUntil };
      return presentReview({ author, visit, ...row }, reader);
    };
    return toPage(rows, { newestBy: 'createdAt', present });
  }

  findPageForOwner(shop, cursor, language) {
    const query = queryAsOwner(this.database.manager, shop);
    const present = (review) => presentToOwner(review, language);
    return readPage(query, { newestBy: 'createdAt', cursor, present });
  }

  // A null reply removes it.
  async setReply(shop, id, reply) {
    const answered = await this.database.transaction(async (manager) => {
      await lockShopForEdit(manager, shop.id);
      const review = await queryAsOwner(manager, shop).andWhere({ id }).getOne();
      if (!review) throw notFound();
      refuseIfHidden(review.visit);

      await manager.update(Review, id, { reply });
      if (reply && reply !== review.reply) {
        // Otherwise a reply that the operator removed could be posted again unseen.
        const byCustomers = { visitId: review.visitId, reporterId: Not(shop.ownerId) };
        await manager.update(ReviewReport, byCustomers, { settled: false });
      }
      return { ...review, reply };
    });
    this.live.shopChanged(shop.id);
    return presentToOwner(answered);
  }
}

// Of each visit's reports, it loads only the owner's own.
function queryAsOwner(manager, { id: shopId, ownerId }) {
  const query = manager
    .createQueryBuilder(Review, 'review')
    .innerJoinAndSelect('review.author', 'author')
    .innerJoinAndSelect('review.visit', 'visit')
    .leftJoinAndSelect('visit.reports', 'report', 'report.reporterId = :ownerId', { ownerId });
  return narrowTo(query, 'shopId', shopId);
}

function presentToOwner(review, language) {
  const [report] = review.visit.reports;
  return {
    ...presentReview(review, { language }),
    report: report ? { settled: report.settled } : null,
  };
}
