const MAILBOX = `regexp_replace(regexp_replace(address, '(.)[+].*@', '\\1@'), '@hanmail[.]net$', '@daum.net')`;

export class UserMailbox1799373761000 {
  async up(queryRunner) {
    await queryRunner.query(`
      -- Each change rewrites the table, so they share a statement. A page's cursor holds milliseconds.
      ALTER TABLE users
        ADD mailbox text NOT NULL GENERATED ALWAYS AS (${MAILBOX}) STORED,
        ALTER created_at TYPE timestamptz(3) USING date_trunc('milliseconds', created_at);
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
      ALTER TABLE users DROP mailbox, ALTER created_at TYPE timestamptz;
    `);
  }
}
