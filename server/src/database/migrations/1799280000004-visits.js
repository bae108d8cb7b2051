export class Visits1799280000004 {
  async up(queryRunner) {
    await queryRunner.query(`
      CREATE TABLE visits (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_id uuid REFERENCES users, -- null, as are lat and lng, once the account is deleted
        shop_id uuid NOT NULL REFERENCES shops,
        session_id uuid NOT NULL REFERENCES service_sessions,
        service_item_name text NOT NULL,
        price_krw integer NOT NULL,
        code text NOT NULL,
        visit_number integer NOT NULL, -- 1 for the customer's first visit to this shop
        status text NOT NULL CHECK (status IN ('verified', 'redeemed', 'expired')),
        verified_at timestamptz(3) NOT NULL, -- whole milliseconds, as page cursors hold it
        redeemed_at timestamptz,
        review_removed boolean NOT NULL DEFAULT false, -- by the operator
        lat double precision,
        lng double precision
      );
      CREATE INDEX visits_by_user ON visits (user_id, verified_at, id);
      CREATE INDEX visits_by_user_and_shop ON visits (user_id, shop_id, verified_at)
        INCLUDE (status, price_krw);
      CREATE INDEX visits_by_shop ON visits (shop_id, verified_at, id)
        INCLUDE (status, price_krw, visit_number);
      CREATE INDEX visits_open ON visits (shop_id) WHERE status = 'verified';
    `);
  }

  async down(queryRunner) {
    await queryRunner.query('DROP TABLE visits');
  }
}
