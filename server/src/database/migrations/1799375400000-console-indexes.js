const INDEXES = {
  visits_by_time: 'visits (verified_at)',
  customers_by_creation: `users (created_at) WHERE role = 'customer'`,
  shops_by_creation: 'shops (created_at)',
  shops_by_business_number: 'shops (business_number) WHERE business_number IS NOT NULL',
};

// Built concurrently, so that servers which are still running can go on verifying visits.
export class ConsoleIndexes1799375400000 {
  transaction = false;

  async up(queryRunner) {
    for (const [name, definition] of Object.entries(INDEXES)) {
      // An interrupted build leaves an unusable index behind.
      await queryRunner.query(`DROP INDEX CONCURRENTLY IF EXISTS ${name}`);
      await queryRunner.query(`CREATE INDEX CONCURRENTLY ${name} ON ${definition}`);
    }
  }

  async down(queryRunner) {
    await queryRunner.query(`DROP INDEX ${Object.keys(INDEXES).join(', ')}`);
  }
}
