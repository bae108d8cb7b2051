export class Consents1799374460000 {
  async up(queryRunner) {
    await queryRunner.query(`
      ALTER TABLE users ADD night_alerts boolean NOT NULL DEFAULT true;

      CREATE TABLE consents (
        id bigserial PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        kind text NOT NULL,
        version text NOT NULL,
        agreed boolean NOT NULL,
        chosen_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX consents_by_user ON consents (user_id, kind);

      CREATE TABLE location_uses (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        purpose text NOT NULL CHECK (purpose IN ('nearby', 'verification')),
        used_at timestamptz(3) NOT NULL
      );
      CREATE INDEX location_uses_by_user ON location_uses (user_id, used_at, id);
      CREATE INDEX location_uses_by_time ON location_uses (used_at);
    `);
  }

  async down(queryRunner) {
    await queryRunner.query(`
      DROP TABLE location_uses, consents;
      ALTER TABLE users DROP night_alerts;
    `);
  }
}
