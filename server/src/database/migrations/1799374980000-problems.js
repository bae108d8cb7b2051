export class Problems1799374980000 {
  async up(queryRunner) {
    await queryRunner.query(`
      CREATE TABLE problems (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_id uuid REFERENCES users ON DELETE SET NULL,
        shop_id uuid NOT NULL REFERENCES shops,
        visit_id uuid REFERENCES visits,
        kind text NOT NULL,
        text text,
        answer text,
        created_at timestamptz(3) NOT NULL DEFAULT now(),
        answered_at timestamptz
      );
      CREATE INDEX problems_by_user ON problems (user_id, created_at, id);
      CREATE INDEX problems_by_shop ON problems (shop_id, created_at, id);
      CREATE INDEX problems_by_time ON problems (created_at, id);
      CREATE INDEX problems_open ON problems (created_at, id) WHERE answer IS NULL;
    `);
  }

  async down(queryRunner) {
    await queryRunner.query('DROP TABLE problems');
  }
}
