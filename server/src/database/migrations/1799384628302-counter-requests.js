export class CounterRequests1799384628302 {
  async up(queryRunner) {
    await queryRunner.query(`ALTER TABLE "counters" ADD "request_id" uuid`);
  }

  async down(queryRunner) {
    await queryRunner.query(`ALTER TABLE "counters" DROP COLUMN "request_id"`);
  }
}
