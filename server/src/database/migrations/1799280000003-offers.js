export class Offers1799280000003 {
  async up(queryRunner) {
    await queryRunner.query(`
      CREATE TABLE service_sessions (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        shop_id uuid NOT NULL REFERENCES shops,
        menu_item_id uuid REFERENCES menu_items ON DELETE SET NULL,
        service_item_name text NOT NULL,
        price_krw integer NOT NULL,
        quantity integer,
        remaining integer CHECK (remaining >= 0),
        status text NOT NULL CHECK (status IN ('active', 'ended')),
        started_at timestamptz NOT NULL,
        ends_at timestamptz NOT NULL,
        scheduled_until timestamptz, -- the end of its quiet-hours slot, if a slot started it
        lat double precision NOT NULL, -- the shop's, so that one small index serves the map
        lng double precision NOT NULL
      );
      CREATE UNIQUE INDEX service_sessions_one_active ON service_sessions (shop_id)
        WHERE status = 'active';
      CREATE INDEX service_sessions_scheduled ON service_sessions (shop_id, scheduled_until)
        WHERE scheduled_until IS NOT NULL;
      CREATE INDEX service_sessions_on_map ON service_sessions
        USING gist (point(lng * 0.79, lat)) WHERE status = 'active';
      CREATE INDEX service_sessions_by_shop ON service_sessions (shop_id, started_at);
      CREATE INDEX service_sessions_by_menu_item ON service_sessions (menu_item_id);

      CREATE TABLE slots (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        shop_id uuid NOT NULL REFERENCES shops,
        menu_item_id uuid NOT NULL REFERENCES menu_items,
        weekday integer NOT NULL CHECK (weekday BETWEEN 0 AND 6),
        start_time text NOT NULL, -- HH:mm in Seoul
        end_time text NOT NULL,
        quantity integer,
        due_at timestamptz NOT NULL
      );
      CREATE INDEX slots_by_shop ON slots (shop_id);
      CREATE INDEX slots_by_menu_item ON slots (menu_item_id);
      CREATE INDEX slots_by_due_time ON slots (due_at);
    `);
  }

  async down(queryRunner) {
    await queryRunner.query('DROP TABLE slots, service_sessions');
  }
}
