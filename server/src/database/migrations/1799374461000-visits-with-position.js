// Built concurrently, so that servers which are still running can go on verifying visits.
export class VisitsWithPosition1799374461000 {
  transaction = false;

  async up(queryRunner) {
    // An interrupted build leaves an unusable index behind.
    await queryRunner.query('DROP INDEX CONCURRENTLY IF EXISTS visits_with_position');
    await queryRunner.query(
      'CREATE INDEX CONCURRENTLY visits_with_position ON visits (verified_at) WHERE lat IS NOT NULL',
    );
  }

  async down(queryRunner) {
    await queryRunner.query('DROP INDEX visits_with_position');
  }
}
