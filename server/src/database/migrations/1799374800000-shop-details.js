export class ShopDetails1799374800000 {
  async up(queryRunner) {
    await queryRunner.query(`
      ALTER TABLE shops
        ADD phone text, ADD hours_text text, ADD entrance_note text, ADD business_number text
    `);
  }

  async down(queryRunner) {
    await queryRunner.query(
      'ALTER TABLE shops DROP phone, DROP hours_text, DROP entrance_note, DROP business_number',
    );
  }
}
