export class ShopStatuses1799374850000 {
  async up(queryRunner) {
    await queryRunner.query(`
      ALTER TABLE users ADD language text;

      ALTER TABLE shops
        ALTER owner_id DROP NOT NULL,
        ADD status_reason text,
        ADD status_since timestamptz(3) NOT NULL DEFAULT now(),
        ADD approved_details jsonb,
        DROP CONSTRAINT shops_status_check,
        ADD CONSTRAINT shops_status_check
          CHECK (status IN ('pending', 'sentBack', 'approved', 'suspended', 'closed'));
      UPDATE shops SET status_since = created_at WHERE status = 'pending' AND NOT was_approved;

      CREATE INDEX shops_by_status ON shops (status, status_since, id);
      CREATE INDEX shops_to_check ON shops (status_since, id)
        WHERE status = 'pending' OR (status = 'approved' AND approved_details IS NOT NULL);
    `);
  }

  // The older schema has no place for a shop without an owner, so this fails if there is one.
  async down(queryRunner) {
    await queryRunner.query(`
      UPDATE shops SET status = 'pending' WHERE status = 'sentBack';
      UPDATE shops SET status = 'suspended' WHERE status = 'closed';
      ALTER TABLE shops
        ALTER owner_id SET NOT NULL,
        DROP status_reason,
        DROP status_since,
        DROP approved_details,
        DROP CONSTRAINT shops_status_check,
        ADD CONSTRAINT shops_status_check CHECK (status IN ('pending', 'approved', 'suspended'));
      ALTER TABLE users DROP language;
    `);
  }
}
