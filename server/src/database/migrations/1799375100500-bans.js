export class Bans1799375100500 {
  async up(queryRunner) {
    await queryRunner.query(`
      CREATE TABLE bans (
        id uuid PRIMARY KEY,
        role text NOT NULL,
        mailbox_hash text NOT NULL,
        created_at timestamptz(3) NOT NULL DEFAULT now(),
        expires_at timestamptz
      );
      CREATE INDEX bans_by_mailbox ON bans (mailbox_hash);
      CREATE INDEX bans_by_time ON bans (created_at, id);
    `);
  }

  async down(queryRunner) {
    await queryRunner.query('DROP TABLE bans');
  }
}
