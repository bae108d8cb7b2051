const MAILBOX = `regexp_replace(regexp_replace(address, '(.)[+].*@', '\\1@'), '@hanmail[.]net$', '@daum.net')`;

export class UserMailbox1799373761000 {
  async up(queryRunner) {
    await queryRunner.query(`
      ALTER TABLE users ADD mailbox text NOT NULL GENERATED ALWAYS AS (${MAILBOX}) STORED;
      CREATE INDEX users_by_mailbox ON users (mailbox);
    `);
    // TypeORM compares an entity's generated column with its own record of the expression.
    await queryRunner.query(
      `INSERT INTO typeorm_metadata (type, database, schema, "table", name, value)
       VALUES ('GENERATED_COLUMN', current_database(), current_schema(), 'users', 'mailbox', $1)`,
      [MAILBOX],
    );
  }

  async down(queryRunner) {
    await queryRunner.query(`
      DELETE FROM typeorm_metadata WHERE "table" = 'users' AND name = 'mailbox';
      ALTER TABLE users DROP mailbox;
    `);
  }
}
