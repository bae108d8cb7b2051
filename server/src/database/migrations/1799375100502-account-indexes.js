import { buildIndexes, dropIndexes } from '../build-indexes.js';

const INDEXES = {
  users_by_mailbox: 'users (mailbox)',
  users_by_name: 'users USING gin (name_pieces(display_name)) WITH (fastupdate = off)',
  users_by_email: 'users (email text_pattern_ops)',
  users_by_phone: 'users (phone text_pattern_ops)',
  users_by_phone_ending: 'users (right(phone, 4))',
  users_by_time: 'users (role, created_at, id)',
};

export class AccountIndexes1799375100502 {
  transaction = false;

  async up(queryRunner) {
    await buildIndexes(queryRunner, INDEXES);
    await queryRunner.query('ANALYZE users');
  }

  async down(queryRunner) {
    await dropIndexes(queryRunner, INDEXES);
  }
}
