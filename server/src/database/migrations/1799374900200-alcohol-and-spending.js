export class AlcoholAndSpending1799374900200 {
  async up(queryRunner) {
    await queryRunner.query(`
      ALTER TABLE menu_items ADD has_alcohol boolean NOT NULL DEFAULT false;
      ALTER TABLE visits ADD spent_krw integer;
    `);
  }

  async down(queryRunner) {
    await queryRunner.query(`
      ALTER TABLE visits DROP spent_krw;
      ALTER TABLE menu_items DROP has_alcohol;
    `);
  }
}
