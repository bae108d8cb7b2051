export class HiddenReviews1799375100000 {
  async up(queryRunner) {
    await queryRunner.query(`
      ALTER TABLE visits ADD review_hidden_until timestamptz;
      ALTER TABLE photos ADD withheld boolean NOT NULL DEFAULT false;
      ALTER TABLE review_reports ADD note text, ADD reported_at timestamptz;
      CREATE INDEX review_reports_open ON review_reports (visit_id) WHERE NOT settled;
    `);
  }

  async down(queryRunner) {
    await queryRunner.query(`
      DROP INDEX review_reports_open;
      ALTER TABLE review_reports DROP note, DROP reported_at;
      ALTER TABLE photos DROP withheld;
      ALTER TABLE visits DROP review_hidden_until;
    `);
  }
}
