import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { invalid, notFound } from '../common/errors.js';
import { HiddenAuthor } from './hidden-author.entity.js';
import { ReviewReport } from './review-report.entity.js';
import { Review } from './review.entity.js';

@Injectable()
@Dependencies(DataSource)
export class ReportsService {
  constructor(database) {
    this.database = database;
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
}

function insertIfNew(manager, entity, row) {
  return manager.createQueryBuilder().insert().into(entity).values(row).orIgnore().execute();
}
