export class ReportsBelongToVisits1799373122659 {
  async up(queryRunner) {
    await queryRunner.query(`
      ALTER TABLE review_reports ADD visit_id uuid REFERENCES visits ON DELETE CASCADE;
      UPDATE review_reports SET visit_id = reviews.visit_id FROM reviews WHERE reviews.id = review_id;
      ALTER TABLE review_reports DROP review_id, ADD PRIMARY KEY (visit_id, reporter_id);
    `);
  }

  async down(queryRunner) {
    await queryRunner.query(`
      ALTER TABLE review_reports ADD review_id uuid REFERENCES reviews ON DELETE CASCADE;
      UPDATE review_reports SET review_id = reviews.id
      FROM reviews WHERE reviews.visit_id = review_reports.visit_id;
      DELETE FROM review_reports WHERE review_id IS NULL;
      ALTER TABLE review_reports DROP visit_id, ADD PRIMARY KEY (review_id, reporter_id);
    `);
  }
}
