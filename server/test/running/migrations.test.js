import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { Database } from '../support/database.js';

const PROJECT_FOLDER = path.join(import.meta.dirname, '../../..');

// An empty database, and a copy of the server's source that a test may change.
async function copyOfServer() {
  const database = new Database();
  await database.create();
  onTestFinished(() => database.drop());

  const folder = await mkdtemp(path.join(tmpdir(), 'hanip-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  for (const part of ['.prettierrc.json', 'server/package.json', 'server/scripts', 'server/src']) {
    await cp(path.join(PROJECT_FOLDER, part), path.join(folder, part), { recursive: true });
  }
  await symlink(path.join(PROJECT_FOLDER, 'node_modules'), path.join(folder, 'node_modules'));

  const cwd = path.join(folder, 'server');
  const options = { cwd, env: { ...process.env, DATABASE_URL: database.url }, timeout: 60_000 };
  return {
    database,
    pathOf: (file) => path.join(cwd, file),
    node: (...commandLine) => promisify(execFile)(process.execPath, commandLine, options),
  };
}

test("migration:generate writes an entity's new column, and nothing else", async () => {
  const { pathOf, node } = await copyOfServer();
  const entityFile = pathOf('src/shops/shop.entity.js');
  const entity = await readFile(entityFile, 'utf8');
  await writeFile(entityFile, entity.replace('columns: {', "columns: { motto: { type: 'text' },"));

  const { stdout } = await node('scripts/generate-migration.js', 'shop-motto');

  const migration = await readFile(stdout.match(/Wrote (.+)/)[1], 'utf8');
  expect(migration).toMatch(/^export class ShopMotto\d{13} \{/);
  expect(migration.match(/`.*`/g)).toEqual([
    '`ALTER TABLE "shops" ADD "motto" text NOT NULL`',
    '`ALTER TABLE "shops" DROP COLUMN "motto"`',
  ]);
});

test('a migration builds an index concurrently while a second start waits for it', async () => {
  const { database, pathOf, node } = await copyOfServer();
  await writeFile(
    pathOf('src/database/migrations/9999999999999-example.js'),
    `export class Example9999999999999 {
      transaction = false;
      async up(queryRunner) {
        await queryRunner.query('CREATE INDEX CONCURRENTLY example ON shops (name)');
      }
    }`,
  );
  await writeFile(
    pathOf('migrate-twice.js'),
    `import { migrate } from './src/database/migrate.js';
    await Promise.all([migrate(process.env.DATABASE_URL), migrate(process.env.DATABASE_URL)]);`,
  );

  await node('migrate-twice.js');

  const sql = `SELECT indisvalid FROM pg_index WHERE indexrelid = 'example'::regclass`;
  expect(await database.query(sql)).toEqual([{ indisvalid: true }]);
});
