export class CodePerAsker1799373909000 {
  async up(queryRunner) {
    await queryRunner.query(`
      ALTER TABLE one_time_codes ADD asker_hash text, ADD tries_elsewhere integer;
      -- Who asked for the existing codes is unknown, so every try at one comes from elsewhere.
      UPDATE one_time_codes SET asker_hash = '', tries_elsewhere = tries;
      ALTER TABLE one_time_codes
        ALTER tries_elsewhere SET NOT NULL,
        DROP CONSTRAINT one_time_codes_pkey,
        ADD PRIMARY KEY (subject_hash, asker_hash);
    `);
  }

  async down(queryRunner) {
    await queryRunner.query(`
      DELETE FROM one_time_codes;
      ALTER TABLE one_time_codes
        DROP asker_hash, DROP tries_elsewhere, ADD PRIMARY KEY (subject_hash);
    `);
  }
}
