// With fastupdate on, every search would also read a list of the latest changes from end to end.
const bySuffix = (key) => `USING gin (search_suffixes(${key})) WITH (fastupdate = off)`;

const INDEXES = {
  shops_search: `shops ${bySuffix('name_key')}`,
  menu_items_search: `menu_items ${bySuffix('name_key')}`,
  service_sessions_search: `service_sessions ${bySuffix('search_key(service_item_name)')}
    WHERE status = 'active'`,
  shops_by_position: `shops USING gist (point(lng * 0.79, lat)) INCLUDE (id, lat, lng)
    WHERE status = 'approved'`,
  slots_by_shop_and_due_time: 'slots (shop_id, due_at, menu_item_id)',
};

export class SearchIndexes1799375102000 {
  transaction = false;

  async up(queryRunner) {
    for (const [name, definition] of Object.entries(INDEXES)) {
      await queryRunner.query(`DROP INDEX IF EXISTS ${name}`);
      await queryRunner.query(`CREATE INDEX CONCURRENTLY ${name} ON ${definition}`);
    }
    await queryRunner.query('DROP INDEX IF EXISTS slots_by_shop');
  }

  async down(queryRunner) {
    await queryRunner.query(`
      CREATE INDEX slots_by_shop ON slots (shop_id);
      DROP INDEX ${Object.keys(INDEXES).join(', ')};
    `);
  }
}
