import { buildIndexes, dropIndexes } from '../build-indexes.js';

const INDEXES = {
  visits_with_hidden_review: 'visits (shop_id) WHERE review_hidden_until IS NOT NULL',
  reviews_by_time: 'reviews (created_at)',
  reviews_by_words: `reviews USING gin (to_tsvector('simple', text))`,
};

export class FindingReviews1799375100900 {
  transaction = false;

  async up(queryRunner) {
    await buildIndexes(queryRunner, INDEXES);
    // Until it has looked, the planner takes a new column to be set in nearly every row.
    await queryRunner.query('ANALYZE visits (review_hidden_until)');
  }

  async down(queryRunner) {
    await dropIndexes(queryRunner, INDEXES);
  }
}
