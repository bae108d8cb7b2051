// Built concurrently, so that servers which are still running can go on verifying visits.
export class ResultsIndexes1799374900300 {
  transaction = false;

  async up(queryRunner) {
    // An interrupted build leaves an unusable index behind.
    await queryRunner.query('DROP INDEX CONCURRENTLY IF EXISTS bookmarks_by_shop_and_time');
    await queryRunner.query('DROP INDEX CONCURRENTLY IF EXISTS visits_by_shop_and_time');
    await queryRunner.query(
      'CREATE INDEX CONCURRENTLY bookmarks_by_shop_and_time ON bookmarks (shop_id, created_at)',
    );
    await queryRunner.query(`
      CREATE INDEX CONCURRENTLY visits_by_shop_and_time ON visits (shop_id, verified_at, id)
        INCLUDE (status, price_krw, visit_number, spent_krw, user_id, service_item_name)
    `);
    await queryRunner.query('DROP INDEX CONCURRENTLY IF EXISTS visits_by_shop');
  }

  async down(queryRunner) {
    await queryRunner.query(`
      CREATE INDEX visits_by_shop ON visits (shop_id, verified_at, id)
        INCLUDE (status, price_krw, visit_number);
      DROP INDEX visits_by_shop_and_time, bookmarks_by_shop_and_time;
    `);
  }
}
