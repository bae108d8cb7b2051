import { NestFactory } from '@nestjs/core';
import { AppModule } from '../app.module.js';
import { migrate } from '../database/migrate.js';
import { readSettings } from '../settings/read-settings.js';

// Runs a command with one of the server's services, starting no HTTP, sockets or job workers.
export async function withService(Service, work) {
  await migrate(readSettings().DATABASE_URL);
  const app = await NestFactory.createApplicationContext(AppModule, { logger: ['error'] });
  try {
    return await work(app.get(Service));
  } finally {
    await app.close();
  }
}
