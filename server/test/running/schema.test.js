import { DataSource } from 'typeorm';
import { expect, onTestFinished, test } from 'vitest';
import { databaseOptions } from '../../src/database/database-options.js';
import { stackForThisFile } from '../support/vitest.js';

const { database } = stackForThisFile();

test('entities and migrations agree on every column', async () => {
  const source = await new DataSource(databaseOptions(database.url)).initialize();
  onTestFinished(() => source.destroy());
  const tableNames = source.entityMetadatas.map((entity) => entity.tableName);
  const tables = await source.createQueryRunner().getTables(tableNames);

  function summarise(name, column) {
    const type = source.driver.normalizeType(column) + (column.isArray ? '[]' : '');
    return `${name} ${type} ${column.isNullable ? 'NULL' : 'NOT NULL'}`;
  }
  const mapped = source.entityMetadatas.flatMap(({ tableName, columns }) =>
    columns.map((column) => summarise(`${tableName}.${column.databaseName}`, column)),
  );
  const migrated = tables.flatMap(({ name, columns }) =>
    columns.map((column) => summarise(`${name}.${column.name}`, column)),
  );

  expect(mapped).toContain('visits.user_id uuid NULL');
  expect(mapped.toSorted()).toEqual(migrated.toSorted());
});
