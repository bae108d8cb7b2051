import { NestFactory } from '@nestjs/core';
import { AppModule } from '../app.module.js';
import { migrate } from '../database/migrate.js';
import { readSettings } from '../settings/read-settings.js';

// Lends one of the server's own services to a command, without HTTP, sockets or job workers.
export async function withService(Service, work) {
  await migrate(readSettings().DATABASE_URL);
  const app = await NestFactory.createApplicationContext(AppModule, { logger: ['error'] });
  try {
    return await work(app.get(Service));
  } finally {
    await app.close();
  }
}
