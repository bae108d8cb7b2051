export class Reviews1799280000005 {
  async up(queryRunner) {
    await queryRunner.query(`
      CREATE TABLE reviews (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_id uuid NOT NULL REFERENCES users,
        shop_id uuid NOT NULL REFERENCES shops,
        visit_id uuid NOT NULL UNIQUE REFERENCES visits,
        service_item_name text NOT NULL,
        stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
        text text NOT NULL,
        photo_keys uuid[] NOT NULL DEFAULT '{}',
        reply text,
        created_at timestamptz(3) NOT NULL DEFAULT now(), -- whole milliseconds, for page cursors
        updated_at timestamptz(3) NOT NULL DEFAULT now()
      );
      CREATE INDEX reviews_by_shop ON reviews (shop_id, created_at, id) INCLUDE (stars);
      CREATE INDEX reviews_by_user ON reviews (user_id);

      CREATE TABLE review_reports (
        review_id uuid REFERENCES reviews ON DELETE CASCADE,
        reporter_id uuid REFERENCES users ON DELETE CASCADE,
        reason text NOT NULL,
        settled boolean NOT NULL DEFAULT false,
        PRIMARY KEY (review_id, reporter_id)
      );
      CREATE INDEX review_reports_by_reporter ON review_reports (reporter_id);

      CREATE TABLE hidden_authors (
        reader_id uuid REFERENCES users ON DELETE CASCADE,
        author_id uuid REFERENCES users ON DELETE CASCADE,
        PRIMARY KEY (reader_id, author_id)
      );
      CREATE INDEX hidden_authors_by_author ON hidden_authors (author_id);
    `);
  }

  async down(queryRunner) {
    await queryRunner.query('DROP TABLE hidden_authors, review_reports, reviews');
  }
}
