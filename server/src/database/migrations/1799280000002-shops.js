export class Shops1799280000002 {
  async up(queryRunner) {
    await queryRunner.query(`
      CREATE TABLE photos (
        key uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        uploader_id uuid NOT NULL REFERENCES users,
        holder_id uuid, -- the shop, menu item or review that it is attached to
        created_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX photos_by_uploader ON photos (uploader_id);
      CREATE INDEX photos_by_holder ON photos (holder_id);

      CREATE TABLE regions (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        name text NOT NULL UNIQUE,
        polygon jsonb NOT NULL,
        enabled boolean NOT NULL DEFAULT false,
        west double precision NOT NULL,
        south double precision NOT NULL,
        east double precision NOT NULL,
        north double precision NOT NULL
      );
      CREATE INDEX regions_by_bounds ON regions
        USING gist (box(point(west, south), point(east, north)));

      CREATE TABLE shops (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        owner_id uuid NOT NULL REFERENCES users,
        region_id uuid NOT NULL REFERENCES regions,
        name text NOT NULL,
        category text NOT NULL,
        address_text text NOT NULL,
        lat double precision NOT NULL,
        lng double precision NOT NULL,
        photo_keys uuid[] NOT NULL DEFAULT '{}',
        status text NOT NULL DEFAULT 'pending'
          CHECK (status IN ('pending', 'approved', 'suspended')),
        was_approved boolean NOT NULL DEFAULT false,
        rating_avg double precision NOT NULL DEFAULT 0,
        rating_count integer NOT NULL DEFAULT 0,
        request_id uuid,
        created_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX shops_by_owner ON shops (owner_id);

      CREATE TABLE shop_qrs (
        shop_id uuid PRIMARY KEY REFERENCES shops,
        secret text NOT NULL,
        rotated_at timestamptz NOT NULL DEFAULT now()
      );

      CREATE TABLE menu_items (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        shop_id uuid NOT NULL REFERENCES shops,
        name text NOT NULL,
        price_krw integer NOT NULL,
        photo_key uuid,
        request_id uuid,
        created_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX menu_items_by_shop ON menu_items (shop_id);
    `);
  }

  async down(queryRunner) {
    await queryRunner.query('DROP TABLE menu_items, shop_qrs, shops, regions, photos');
  }
}
