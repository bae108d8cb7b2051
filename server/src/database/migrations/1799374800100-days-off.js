export class DaysOff1799374800100 {
  async up(queryRunner) {
    await queryRunner.query(`ALTER TABLE shops ADD days_off text[] NOT NULL DEFAULT '{}'`);
  }

  async down(queryRunner) {
    await queryRunner.query('ALTER TABLE shops DROP days_off');
  }
}
