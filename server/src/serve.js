import { once } from 'node:events';
import { ConsoleLogger } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { DataSource } from 'typeorm';
import { AppModule } from './app.module.js';
import { AppError, exitWith } from './common/errors.js';
import { migrate } from './database/migrate.js';
import { CALLS_POOL, endOverdueConnections, JOBS_POOL } from './database/pool.js';
import { configureHttp } from './http/configure-http.js';
import { HttpAdapter } from './http/http-adapter.js';
import { shutDownOnSignal } from './http/shut-down.js';
import { JobRunner } from './jobs/job-runner.js';
import { LiveGateway } from './live/live.gateway.js';
import { PostgresIoAdapter } from './live/postgres-io.adapter.js';
import { PhotoFiles } from './media/photo-files.js';
import { configurePages } from './pages/configure-pages.js';

const logger = new ConsoleLogger('Hanip', { json: true });

export async function serve(settings) {
  await migrate(settings.DATABASE_URL);

  const app = await createApp(settings);
  const worker = await createWorker(app);
  shutDownOnSignal(app, worker).catch(exitWith);

  await app.get(PhotoFiles).prepareFolder();
  const address = await listen(app.getHttpServer(), settings);
  // Only now, or a start that fails could take a batch of alerts with it.
  await worker.get(JobRunner).start();
  logger.log(`Listening on ${address}`);
}

async function createApp(settings) {
  const app = await NestFactory.create(AppModule.withPool(CALLS_POOL), new HttpAdapter(), {
    logger,
    bodyParser: false,
  });
  const database = app.get(DataSource);
  endOverdueConnections(database);
  configureHttp(app, settings);
  configurePages(app);
  app.useWebSocketAdapter(new PostgresIoAdapter(app, database));
  return app.init();
}

// Jobs run on a second set of the services, so that they have database connections of their own.
async function createWorker(app) {
  const worker = await NestFactory.createApplicationContext(AppModule.withPool(JOBS_POOL), {
    logger,
  });
  endOverdueConnections(worker.get(DataSource));
  worker.get(LiveGateway).sendThrough(app.get(LiveGateway).server);
  return worker;
}

// Not app.listen(), which logs a failure in its own words before we can name the setting.
async function listen(server, { HOST, PORT }) {
  await once(server.listen(PORT, HOST), 'listening').catch((error) => {
    throw new AppError('BAD_SETTING', `Can't listen on HOST and PORT: ${error.message}`);
  });
  return `http://${HOST}:${server.address().port}`;
}
