// Has the rate limits count each call so far that many times. Really making hundreds of calls takes
// seconds, and on a busy machine longer than a limit's minute.
export function multiplyCallsSoFar(database, times) {
  const sql = 'UPDATE rate_limits SET points = points * $1 WHERE expire > $2';
  return database.query(sql, [times, Date.now()]);
}
