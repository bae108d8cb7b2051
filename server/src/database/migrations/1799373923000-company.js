export class Company1799373923000 {
  async up(queryRunner) {
    await queryRunner.query(`
      CREATE TABLE company (
        id integer PRIMARY KEY,
        name text,
        address text,
        phone text,
        support_email text,
        privacy_officer text,
        app_store_url text,
        play_store_url text,
        apple_team_id text,
        android_package text,
        android_fingerprints text[] NOT NULL DEFAULT '{}'
      );
      INSERT INTO company (id) VALUES (1);
    `);
  }

  async down(queryRunner) {
    await queryRunner.query('DROP TABLE company');
  }
}
