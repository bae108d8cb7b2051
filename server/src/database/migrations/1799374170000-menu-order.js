export class MenuOrder1799374170000 {
  async up(queryRunner) {
    await queryRunner.query('ALTER TABLE menu_items ADD position integer');
  }

  async down(queryRunner) {
    await queryRunner.query('ALTER TABLE menu_items DROP position');
  }
}
