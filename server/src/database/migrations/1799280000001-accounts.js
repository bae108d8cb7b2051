export class Accounts1799280000001 {
  async up(queryRunner) {
    await queryRunner.query(`
      CREATE TABLE users (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        role text NOT NULL CHECK (role IN ('customer', 'owner')),
        address text NOT NULL, -- the normalised email, or the phone number in E.164
        email text,
        phone text,
        password_hash text,
        display_name text NOT NULL,
        notify_enabled boolean NOT NULL DEFAULT true,
        created_at timestamptz NOT NULL DEFAULT now(),
        UNIQUE (role, address)
      );

      CREATE TABLE sign_ins (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        token_hash text NOT NULL UNIQUE, -- SHA-256, in hex
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX sign_ins_by_user ON sign_ins (user_id);
      CREATE INDEX sign_ins_by_expiry ON sign_ins (expires_at);

      CREATE TABLE one_time_codes (
        subject_hash text PRIMARY KEY,
        code_hash text NOT NULL,
        tries integer NOT NULL,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE sign_up_blocks (
        address_hash text PRIMARY KEY,
        expires_at timestamptz NOT NULL
      );

      -- The shape that rate-limiter-flexible expects.
      CREATE TABLE rate_limits (
        key varchar(255) PRIMARY KEY,
        points integer NOT NULL DEFAULT 0,
        expire bigint
      );

      -- The shape that socket.io's PostgreSQL adapter expects.
      CREATE TABLE socket_io_attachments (
        id bigserial UNIQUE,
        created_at timestamptz DEFAULT now(),
        payload bytea
      );
    `);
  }

  async down(queryRunner) {
    await queryRunner.query(`
      DROP TABLE socket_io_attachments, rate_limits, sign_up_blocks, one_time_codes, sign_ins, users
    `);
  }
}
