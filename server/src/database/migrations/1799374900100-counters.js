export class Counters1799374900100 {
  async up(queryRunner) {
    await queryRunner.query(`
      ALTER TABLE sign_ins ADD shop_id uuid REFERENCES shops ON DELETE CASCADE;
      CREATE INDEX sign_ins_by_shop ON sign_ins (shop_id) WHERE shop_id IS NOT NULL;

      CREATE TABLE counters (
        sign_in_id uuid PRIMARY KEY REFERENCES sign_ins ON DELETE CASCADE,
        name text NOT NULL,
        pairing_code_hash text UNIQUE,
        created_at timestamptz NOT NULL DEFAULT now()
      );
    `);
  }

  // Without its shop, a counter's sign-in would be the owner's own.
  async down(queryRunner) {
    await queryRunner.query(`
      DROP TABLE counters;
      DELETE FROM sign_ins WHERE shop_id IS NOT NULL;
      ALTER TABLE sign_ins DROP shop_id;
    `);
  }
}
