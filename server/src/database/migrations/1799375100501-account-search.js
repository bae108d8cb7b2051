// Accounts far outnumber shops, and nobody searches them while still typing a syllable. So their
// names are indexed by short pieces, which are fewer and cheaper than the suffixes of search_key().
export class AccountSearch1799375100501 {
  async up(queryRunner) {
    await queryRunner.query(`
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
    `);
  }

  async down(queryRunner) {
    await queryRunner.query(`
      DROP FUNCTION name_query, name_pieces, bare_name;
    `);
  }
}
