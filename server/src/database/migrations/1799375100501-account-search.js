export class AccountSearch1799375100501 {
  async up(queryRunner) {
    await queryRunner.query(`
      -- A page's cursor holds milliseconds.
      ALTER TABLE users
        ALTER created_at TYPE timestamptz(3) USING date_trunc('milliseconds', created_at);

      -- A name without letter case, spaces or hyphens.
      CREATE FUNCTION bare_name(name text) RETURNS text IMMUTABLE PARALLEL SAFE
      RETURN lower(translate(normalize(name, NFKC), ' -', ''));

      -- From each place in the bare name, the next four characters or as many as are left.
      CREATE FUNCTION name_pieces(name text) RETURNS tsvector IMMUTABLE PARALLEL SAFE
      RETURN array_to_tsvector(ARRAY(
        SELECT substr(bare, place, 4)
        FROM bare_name(name) bare, generate_series(1, length(bare)) place
      ));

      -- The pieces that a name must have to contain this part: the part's first and last, or for a
      -- short part, one that starts with it. Casting a tsvector to text quotes them.
      CREATE FUNCTION name_query(part text) RETURNS tsquery IMMUTABLE PARALLEL SAFE
      RETURN (
        SELECT concat(
          replace(array_to_tsvector(ARRAY[left(bare, 4), right(bare, 4)])::text, ' ', ' & '),
          CASE WHEN length(bare) < 4 THEN ':*' END
        )::tsquery
        FROM bare_name(part) bare WHERE bare <> ''
      );

      CREATE INDEX users_by_name ON users USING gin (name_pieces(display_name))
        WITH (fastupdate = off);
      CREATE INDEX users_by_email ON users (email text_pattern_ops);
      CREATE INDEX users_by_phone ON users (phone text_pattern_ops);
      CREATE INDEX users_by_phone_ending ON users (right(phone, 4));
      CREATE INDEX users_by_time ON users (role, created_at, id);
      ANALYZE users;
    `);
  }

  async down(queryRunner) {
    await queryRunner.query(`
      DROP INDEX users_by_name, users_by_email, users_by_phone, users_by_phone_ending, users_by_time;
      DROP FUNCTION name_query, name_pieces, bare_name;
      ALTER TABLE users ALTER created_at TYPE timestamptz;
    `);
  }
}
