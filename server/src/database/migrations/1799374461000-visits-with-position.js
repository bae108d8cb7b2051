import { buildIndexes, dropIndexes } from '../build-indexes.js';

const INDEXES = { visits_with_position: 'visits (verified_at) WHERE lat IS NOT NULL' };

export class VisitsWithPosition1799374461000 {
  transaction = false;

  async up(queryRunner) {
    await buildIndexes(queryRunner, INDEXES);
  }

  async down(queryRunner) {
    await dropIndexes(queryRunner, INDEXES);
  }
}
