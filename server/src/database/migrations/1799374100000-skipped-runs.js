export class SkippedRuns1799374100000 {
  async up(queryRunner) {
    await queryRunner.query(`
      ALTER TABLE service_sessions ADD skip_runs_until timestamptz;

      -- Version 1.0 skipped every run that began before scheduled_until. Those under way stay skipped.
      UPDATE service_sessions SET skip_runs_until = least(now(), scheduled_until - interval '1 second')
      WHERE scheduled_until > now() - interval '12 hours';

      DROP INDEX service_sessions_scheduled;
    `);
  }

  async down(queryRunner) {
    await queryRunner.query(`
      CREATE INDEX service_sessions_scheduled ON service_sessions (shop_id, scheduled_until)
        WHERE scheduled_until IS NOT NULL;
      ALTER TABLE service_sessions DROP skip_runs_until;
    `);
  }
}
