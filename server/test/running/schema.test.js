import { DataSource } from 'typeorm';
import { expect, onTestFinished, test } from 'vitest';
import { databaseOptions } from '../../src/database/database-options.js';
import { SearchFunctions1799375101000 } from '../../src/database/migrations/1799375101000-search-functions.js';
import { Database } from '../support/database.js';

// Every column, key, check and index of the tables $1, each as a line that starts with its name.
const SCHEMA_SQL = `
  SELECT concat_ws(' ', attrelid::regclass || '.' || attname, format_type(atttypid, atttypmod),
    CASE WHEN attnotnull THEN 'NOT NULL' END) AS line
  FROM pg_attribute
  WHERE attrelid = ANY($1::regclass[]) AND attnum > 0 AND NOT attisdropped
  UNION SELECT conname || ' ' || replace(pg_get_constraintdef(oid), ' NOT VALID', '')
  FROM pg_constraint WHERE conrelid = ANY($1::regclass[])
  UNION SELECT indexrelid::regclass || ' ' || pg_get_indexdef(indexrelid)
  FROM pg_index WHERE indrelid = ANY($1::regclass[])`;

async function emptyDatabase() {
  const database = new Database();
  await database.create();
  onTestFinished(() => database.drop());
  const source = await new DataSource(databaseOptions(database.url)).initialize();
  onTestFinished(() => source.destroy());
  return source;
}

// An index that an entity only names, with `synchronize: false`, is given by its name alone.
async function schemaOf(source) {
  const tables = source.entityMetadatas.map((entity) => entity.tableName);
  const rows = await source.query(SCHEMA_SQL, [tables]);
  const names = handWrittenIndexes(source);
  return rows.map(({ line }) => names.find((name) => line.startsWith(`${name} `)) ?? line);
}

function handWrittenIndexes(source) {
  const indexes = source.entityMetadatas.flatMap((entity) => entity.indices);
  return indexes.filter((index) => !index.synchronize).map((index) => index.name);
}

test('entities and migrations agree on every column, key, check and index', async () => {
  const [fromEntities, fromMigrations] = [await emptyDatabase(), await emptyDatabase()];

  // Generated columns call these, and an entity can't declare a function.
  await new SearchFunctions1799375101000().up(fromEntities);
  await fromEntities.synchronize();
  await fromMigrations.runMigrations();

  const declared = [...(await schemaOf(fromEntities)), ...handWrittenIndexes(fromEntities)];
  const migrated = await schemaOf(fromMigrations);
  expect(migrated).toContain('visits_user_id_fkey FOREIGN KEY (user_id) REFERENCES users(id)');
  expect(declared.toSorted()).toEqual(migrated.toSorted());
});

test('a migration generated now would change nothing', async () => {
  const source = await emptyDatabase();
  await source.runMigrations();

  const { upQueries } = await source.driver.createSchemaBuilder().log();

  expect(upQueries.map(({ query }) => query)).toEqual([]);
});
