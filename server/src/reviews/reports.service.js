import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { invalid, notFound } from '../common/errors.js';
import { lockShop } from '../database/locks.js';
import { HiddenAuthor } from './hidden-author.entity.js';
import { ReviewReport } from './review-report.entity.js';
import { Review } from './review.entity.js';

// Takes customers' and owners' reports of reviews. Each person's first report is the one that counts.
@Injectable()
@Dependencies(DataSource)
export class ReportsService {
  constructor(database) {
    this.database = database;
  }

  report(reporterId, where, { reason, note, hideAuthor }) {
    return this.database.transaction(async (manager) => {
      const review = await manager.findOneBy(Review, where);
      if (!review) throw notFound();
      if (review.userId === reporterId) throw invalid({ id: 'ownReview' });

      // Otherwise a decision that is under way could settle this report unseen.
      await lockShop(manager, review.shopId);
      const report = { visitId: review.visitId, reporterId, reason, note, reportedAt: new Date() };
      await insertIfNew(manager, ReviewReport, report);
      if (hideAuthor) {
        await insertIfNew(manager, HiddenAuthor, { readerId: reporterId, authorId: review.userId });
      }
    });
  }
}

function insertIfNew(manager, entity, row) {
  return manager.createQueryBuilder().insert().into(entity).values(row).orIgnore().execute();
}
