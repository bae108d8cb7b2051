import { Dependencies, Injectable } from '@nestjs/common';
import { Any, DataSource } from 'typeorm';
import { requireAllFound } from '../common/errors.js';
import { Visit } from '../visits/visit.entity.js';
import { ReviewReport } from './review-report.entity.js';
import { Review } from './review.entity.js';
import { ReviewsService } from './reviews.service.js';

// The operator's decisions on reported reviews.
@Injectable()
@Dependencies(DataSource, ReviewsService)
export class ModerationService {
  constructor(database, reviews) {
    this.database = database;
    this.reviews = reviews;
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
      const removed = await this.reviews.deleteWhere(manager, { id: Any(ids) });
      requireAllFound('review', ids, removed);

      // Otherwise the author could simply post the same review again.
      const visitIds = removed.map((review) => review.visitId);
      await manager.update(Visit, { id: Any(visitIds) }, { reviewRemoved: true });
    });
  }

  // The reports stay, so each review remains hidden from those who reported it.
  async keepReviews(ids) {
    const { manager } = this.database;
    requireAllFound('review', ids, await manager.findBy(Review, { id: Any(ids) }));
    await manager.update(ReviewReport, { reviewId: Any(ids) }, { settled: true });
  }
}
