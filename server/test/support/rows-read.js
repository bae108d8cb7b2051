const ROWS_READ_SQL = `
  SELECT (seq_tup_read + idx_tup_fetch)::int AS count
  FROM pg_stat_xact_user_tables WHERE relname = $1`;

// How many of a table's rows work(manager) reads. It can't go over HTTP, since PostgreSQL gives an
// exact count only to the transaction that read them.
export function rowsRead(source, table, work) {
  return source.transaction(async (manager) => {
    const [before] = await manager.query(ROWS_READ_SQL, [table]);
    await work(manager);
    const [after] = await manager.query(ROWS_READ_SQL, [table]);
    return after.count - before.count;
  });
}
