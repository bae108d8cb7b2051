// Gives a reply with what a visitor would read, follow and see in a chat's preview of it.
export async function readPage(call) {
  const { status, headers, text: html } = await call;
  const pairs = (pattern) => [...html.matchAll(pattern)].map(([, ...pair]) => pair);
  const links = pairs(/<a [^>]*href="([^"]*)">([^<]+)</g);
  return {
    status,
    headers,
    html,
    words: html
      .replace(/<[^>]+>/g, '')
      .replace(/\s+/g, ' ')
      .replaceAll('&#x27;', "'"),
    links: Object.fromEntries(links.map(([url, label]) => [label, url.replaceAll('&#x3D;', '=')])),
    preview: Object.fromEntries(pairs(/property="og:(\w+)" content="([^"]*)"/g)),
  };
}

// Takes the columns to fill, and leaves the rest as a new installation has them.
export async function enterCompany(database, columns = {}) {
  const row = { id: 1, android_fingerprints: [], ...columns };
  await database.query('DELETE FROM company');
  await database.query(
    'INSERT INTO company SELECT * FROM json_populate_record(null::company, $1)',
    [row],
  );
}
