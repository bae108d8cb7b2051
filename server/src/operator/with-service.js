import { hostname } from 'node:os';
import { NestFactory } from '@nestjs/core';
import { DataSource } from 'typeorm';
import { Actor } from '../activity/actor.js';
import { AppModule } from '../app.module.js';
import { migrate } from '../database/migrate.js';
import { readSettings } from '../settings/read-settings.js';

// Runs a command with one of the server's services, starting no HTTP, sockets or job workers.
// `work` takes the service and the Actor, with which it must leave an entry in Activity.
export async function withService(Service, work) {
  await migrate(readSettings().DATABASE_URL);
  const app = await NestFactory.createApplicationContext(AppModule, { logger: ['error'] });
  const name = process.env.SUDO_USER ?? process.env.USER;
  const actor = new Actor(app.get(DataSource), { kind: 'commandLine', name, origin: hostname() });
  try {
    const result = await work(app.get(Service), actor);
    actor.requireRecorded();
    return result;
  } finally {
    await app.close();
  }
}
