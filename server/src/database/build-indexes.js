// For a migration with `transaction = false`. Takes { name: 'table (columns)' }, and builds each
// index without blocking writes to its table. Released migrations call it, so keep what it does.
export async function buildIndexes(queryRunner, indexes) {
  for (const [name, definition] of Object.entries(indexes)) {
    // An interrupted build leaves an unusable index behind.
    await queryRunner.query(`DROP INDEX CONCURRENTLY IF EXISTS ${name}`);
    await queryRunner.query(`CREATE INDEX CONCURRENTLY ${name} ON ${definition}`);
  }
}

export async function dropIndexes(queryRunner, indexes) {
  await queryRunner.query(`DROP INDEX ${Object.keys(indexes).join(', ')}`);
}
