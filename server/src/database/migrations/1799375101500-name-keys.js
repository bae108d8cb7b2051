const TABLES = ['shops', 'menu_items'];
const NAME_KEY = 'search_key(name)';

export class NameKeys1799375101500 {
  async up(queryRunner) {
    for (const table of TABLES) {
      await queryRunner.query(
        `ALTER TABLE ${table} ADD name_key text GENERATED ALWAYS AS (${NAME_KEY}) STORED`,
      );
      // TypeORM compares an entity's generated column with its own record of the expression.
      await queryRunner.query(
        `INSERT INTO typeorm_metadata (type, database, schema, "table", name, value)
         VALUES ('GENERATED_COLUMN', current_database(), current_schema(), $1, 'name_key', $2)`,
        [table, NAME_KEY],
      );
    }
  }

  async down(queryRunner) {
    await queryRunner.query(`DELETE FROM typeorm_metadata WHERE name = 'name_key'`);
    for (const table of TABLES) await queryRunner.query(`ALTER TABLE ${table} DROP name_key`);
  }
}
