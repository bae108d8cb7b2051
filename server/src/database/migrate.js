import { DataSource } from 'typeorm';
import { AppError } from '../common/errors.js';
import { installQueues } from '../jobs/boss.js';
import { databaseOptions } from './database-options.js';

export async function migrate(url) {
  const database = await connect(url);
  try {
    // Processes that start together take turns. The lock goes with its connection.
    await database.createQueryRunner().query(`SELECT pg_advisory_lock(hashtext('hanip:migrate'))`);
    await database.runMigrations();
    await installQueues(database);
  } finally {
    await database.destroy();
  }
}

async function connect(url) {
  try {
    return await new DataSource(databaseOptions(url)).initialize();
  } catch (error) {
    throw new AppError(
      'BAD_SETTING',
      `Can't open the database at DATABASE_URL: ${error.message || error.code}`,
    );
  }
}
