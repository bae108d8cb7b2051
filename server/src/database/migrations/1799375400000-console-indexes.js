import { buildIndexes, dropIndexes } from '../build-indexes.js';

const INDEXES = {
  visits_by_time: 'visits (verified_at)',
  shops_by_creation: 'shops (created_at)',
  shops_by_business_number: 'shops (business_number) WHERE business_number IS NOT NULL',
};

export class ConsoleIndexes1799375400000 {
  transaction = false;

  async up(queryRunner) {
    await buildIndexes(queryRunner, INDEXES);
  }

  async down(queryRunner) {
    await dropIndexes(queryRunner, INDEXES);
  }
}
