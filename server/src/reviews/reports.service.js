import { Dependencies, Injectable } from '@nestjs/common';
import { Any, DataSource } from 'typeorm';
import { invalid, notFound } from '../common/api-error.js';
import { requireAllFound } from '../common/usage-error.js';
import { HiddenAuthor } from './hidden-author.entity.js';
import { ReviewReport } from './review-report.entity.js';
import { Review } from './review.entity.js';
import { ReviewsService } from './reviews.service.js';

// Customers report reviews, and the operator removes or keeps them.
@Injectable()
@Dependencies(DataSource, ReviewsService)
export class ReportsService {
  constructor(database, reviews) {
    this.database = database;
    this.reviews = reviews;
  }

  report(reporterId, reviewId, { reason, hideAuthor }) {
    return this.database.transaction(async (manager) => {
      const review = await manager.findOneBy(Review, { id: reviewId });
      if (!review) throw notFound();
      if (review.userId === reporterId) throw invalid({ id: 'ownReview' });

      await insertIfNew(manager, ReviewReport, { reviewId, reporterId, reason });
      if (hideAuthor) {
        await insertIfNew(manager, HiddenAuthor, { readerId: reporterId, authorId: review.userId });
      }
    });
  }

  listUnsettled() {
    return this.database.query(`
      SELECT
        reviews.id, shops.name AS "shopName", reviews.stars, reviews.text,
        reviews.photo_keys AS "photoKeys", count(*) AS reports, array_agg(DISTINCT reason) AS reasons
      FROM review_reports
      JOIN reviews ON reviews.id = review_reports.review_id
      JOIN shops ON shops.id = reviews.shop_id
      WHERE NOT review_reports.settled
      GROUP BY reviews.id, shops.id
      ORDER BY reports DESC, reviews.created_at`);
  }

  removeReviews(ids) {
    return this.database.transaction(async (manager) => {
      requireAllFound('review', ids, await this.reviews.deleteWhere(manager, { id: Any(ids) }));
    });
  }

  // The reports stay, so each review remains hidden from those who reported it.
  async keepReviews(ids) {
    const { manager } = this.database;
    requireAllFound('review', ids, await manager.findBy(Review, { id: Any(ids) }));
    await manager.update(ReviewReport, { reviewId: Any(ids) }, { settled: true });
  }
}

function insertIfNew(manager, entity, row) {
  return manager.createQueryBuilder().insert().into(entity).values(row).orIgnore().execute();
}
