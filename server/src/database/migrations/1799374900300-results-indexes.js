import { buildIndexes, dropIndexes } from '../build-indexes.js';

const INDEXES = {
  bookmarks_by_shop_and_time: 'bookmarks (shop_id, created_at)',
  visits_by_shop_and_time: `visits (shop_id, verified_at, id)
    INCLUDE (status, price_krw, visit_number, spent_krw, user_id, service_item_name)`,
};

export class ResultsIndexes1799374900300 {
  transaction = false;

  async up(queryRunner) {
    await buildIndexes(queryRunner, INDEXES);
    await queryRunner.query('DROP INDEX CONCURRENTLY IF EXISTS visits_by_shop');
  }

  async down(queryRunner) {
    await queryRunner.query(`
      CREATE INDEX visits_by_shop ON visits (shop_id, verified_at, id)
        INCLUDE (status, price_krw, visit_number)
    `);
    await dropIndexes(queryRunner, INDEXES);
  }
}
