export class Alerts1799280000006 {
  async up(queryRunner) {
    await queryRunner.query(`
      CREATE TABLE bookmarks (
        id bigserial PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        shop_id uuid NOT NULL REFERENCES shops,
        created_at timestamptz NOT NULL DEFAULT now(),
        UNIQUE (user_id, shop_id)
      );
      CREATE INDEX bookmarks_by_shop ON bookmarks (shop_id, id) INCLUDE (user_id);

      CREATE TABLE push_tokens (
        token text PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        sign_in_id uuid NOT NULL REFERENCES sign_ins ON DELETE CASCADE,
        platform text NOT NULL CHECK (platform IN ('ios', 'android')),
        language text NOT NULL,
        updated_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX push_tokens_by_user ON push_tokens (user_id);
      CREATE INDEX push_tokens_by_sign_in ON push_tokens (sign_in_id);

      -- Shops and offers are never deleted, so a large alert is spared their foreign-key checks.
      CREATE TABLE sent_alerts (
        id bigserial PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        shop_id uuid NOT NULL,
        session_id uuid NOT NULL,
        token_hash text NOT NULL,
        sent_at timestamptz NOT NULL DEFAULT now(),
        UNIQUE (user_id, shop_id, session_id, token_hash)
      );
      CREATE INDEX sent_alerts_by_time ON sent_alerts (sent_at);
    `);
  }

  async down(queryRunner) {
    await queryRunner.query('DROP TABLE sent_alerts, push_tokens, bookmarks');
  }
}
