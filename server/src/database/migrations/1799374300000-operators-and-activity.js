export class OperatorsAndActivity1799374300000 {
  async up(queryRunner) {
    await queryRunner.query(`
      CREATE TABLE activity (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        created_at timestamptz(3) NOT NULL,
        actor_kind text NOT NULL,
        actor_name text,
        origin text,
        action text NOT NULL,
        is_change boolean NOT NULL,
        subject_id uuid,
        subject_name text,
        reason text,
        details jsonb
      );
      CREATE INDEX activity_by_time ON activity (created_at, id);
      CREATE INDEX activity_changes ON activity (created_at, id) WHERE is_change;
      CREATE INDEX activity_by_actor ON activity (actor_name, created_at, id);
      CREATE INDEX activity_by_subject ON activity (subject_id, created_at, id);

      CREATE FUNCTION refuse_activity_update() RETURNS trigger LANGUAGE plpgsql
        AS $$ BEGIN RAISE EXCEPTION 'Activity is never edited.'; END $$;
      CREATE TRIGGER activity_is_never_edited BEFORE UPDATE ON activity
        EXECUTE FUNCTION refuse_activity_update();

      -- Every row passed the narrower check, so none needs reading while the table is locked.
      ALTER TABLE users
        DROP CONSTRAINT users_role_check,
        ADD CONSTRAINT users_role_check CHECK (role IN ('customer', 'owner', 'operator')) NOT VALID;
    `);
  }

  async down(queryRunner) {
    await queryRunner.query(`
      DELETE FROM users WHERE role = 'operator';
      ALTER TABLE users
        DROP CONSTRAINT users_role_check,
        ADD CONSTRAINT users_role_check CHECK (role IN ('customer', 'owner'));
      DROP TABLE activity;
      DROP FUNCTION refuse_activity_update;
    `);
  }
}
