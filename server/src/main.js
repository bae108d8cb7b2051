import { once } from 'node:events';
import { ConsoleLogger } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { DataSource } from 'typeorm';
import { AppModule } from './app.module.js';
import { AppError, exitWith } from './common/errors.js';
import { migrate } from './database/migrate.js';
import { endSilentConnections } from './database/pool.js';
import { configureHttp } from './http/configure-http.js';
import { shutDownOnSignals } from './http/shut-down.js';
import { JobRunner } from './jobs/job-runner.js';
import { PostgresIoAdapter } from './live/postgres-io.adapter.js';
import { PhotoFiles } from './media/photo-files.js';
import { configurePages } from './pages/configure-pages.js';
import { readSettings } from './settings/read-settings.js';

const logger = new ConsoleLogger('Hanip', { json: true });

async function serve() {
  const settings = readSettings();
  await migrate(settings.DATABASE_URL);

  const app = await NestFactory.create(AppModule, { logger, bodyParser: false });
  const database = app.get(DataSource);
  endSilentConnections(database);
  configureHttp(app, settings);
  configurePages(app);
  app.useWebSocketAdapter(new PostgresIoAdapter(app, database));
  shutDownOnSignals(app);

  await app.init();
  await app.get(PhotoFiles).prepareFolder();
  const address = await listen(app.getHttpServer(), settings);
  // Only now, or a start that fails could take a batch of alerts with it.
  await app.get(JobRunner).start();
  logger.log(`Listening on ${address}`);
}

// Not app.listen(), which logs a failure in its own words before we can name the setting.
async function listen(server, { HOST, PORT }) {
  await once(server.listen(PORT, HOST), 'listening').catch((error) => {
    throw new AppError('BAD_SETTING', `Can't listen on HOST and PORT: ${error.message}`);
  });
  return `http://${HOST}:${server.address().port}`;
}

await serve().catch(exitWith);
