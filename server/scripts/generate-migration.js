// Writes the migration that takes the schema from the last migration to what the entities declare.
// TypeORM's own command needs a database that is up to date, and writes JSDoc types.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import prettier from 'prettier';
import { AppError, exitWith } from '../src/common/errors.js';
import { connect } from '../src/database/migrate.js';

const POSTGRES_URL = process.env.DATABASE_URL || 'postgres://postgres@localhost:5432/postgres';
const FOLDER = path.join(import.meta.dirname, '../src/database/migrations');

async function generate(name = '') {
  if (!/^[a-z]+(-[a-z]+)*$/.test(name)) {
    throw new AppError('INVALID', 'Name the migration: npm run migration:generate shop-phone');
  }
  const { lastTimestamp, upQueries, downQueries } = await withScratchDatabase(findChanges);

  // Migrations run in the order of their timestamps.
  const timestamp = Math.max(Date.now(), lastTimestamp + 1);
  const className = name.replace(/(?:^|-)(.)/g, (_, letter) => letter.toUpperCase()) + timestamp;
  const source = `
    export class ${className} {
      async up(queryRunner) { ${upQueries.map(toStatement).join('\n')} }

      async down(queryRunner) { ${downQueries.toReversed().map(toStatement).join('\n')} }
    }`;

  const filepath = path.join(FOLDER, `${timestamp}-${name}.js`);
  const style = await prettier.resolveConfig(filepath);
  await writeFile(filepath, await prettier.format(source, { ...style, filepath }));
  console.log(`Wrote ${filepath}`);
  if (upQueries.length === 0) console.log('TypeORM saw no change, so its SQL is yours to write.');
}

async function findChanges(database) {
  const migrations = await database.runMigrations();
  const { upQueries, downQueries } = await database.driver.createSchemaBuilder().log();
  return { lastTimestamp: migrations.at(-1).timestamp, upQueries, downQueries };
}

function toStatement({ query, parameters }) {
  const sql = query.replace(/\\|`|\$\{/g, '\\$&');
  return `await queryRunner.query(\`${sql}\`, ${parameters ? JSON.stringify(parameters) : ''});`;
}

// Only the server and the login are taken from DATABASE_URL. Its own database is never opened.
function withScratchDatabase(work) {
  const name = `hanip_migration_${Date.now()}`;
  return withDatabase('postgres', async (postgres) => {
    await postgres.query(`CREATE DATABASE ${name} TEMPLATE template0`);
    return withDatabase(name, work).finally(() => postgres.query(`DROP DATABASE ${name}`));
  });
}

async function withDatabase(name, work) {
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  const database = await connect(url.href);
  return work(database).finally(() => database.destroy());
}

await generate(process.argv[2]).catch(exitWith);
