const INDEXES = {
  visits_with_hidden_review: 'visits (shop_id) WHERE review_hidden_until IS NOT NULL',
  reviews_by_time: 'reviews (created_at)',
  reviews_by_words: `reviews USING gin (to_tsvector('simple', text))`,
};

// Built concurrently, so that servers which are still running can go on taking visits and reviews.
export class FindingReviews1799375100900 {
  transaction = false;

  async up(queryRunner) {
    for (const [name, definition] of Object.entries(INDEXES)) {
      // An interrupted build leaves an unusable index behind.
      await queryRunner.query(`DROP INDEX CONCURRENTLY IF EXISTS ${name}`);
      await queryRunner.query(`CREATE INDEX CONCURRENTLY ${name} ON ${definition}`);
    }
    // Until it has looked, the planner takes a new column to be set in nearly every row.
    await queryRunner.query('ANALYZE visits (review_hidden_until)');
  }

  async down(queryRunner) {
    await queryRunner.query(`DROP INDEX ${Object.keys(INDEXES).join(', ')}`);
  }
}
