// Does one step on an uploaded region file, and ends. region-upload.js starts it.
import { once } from 'node:events';
import { NestFactory } from '@nestjs/core';
import { DataSource } from 'typeorm';
import { Actor } from '../../../activity/actor.js';
import { AppModule } from '../../../app.module.js';
import { AppError } from '../../../common/errors.js';
import { CoverageService } from '../../../offers/coverage.service.js';
import { readProperties, readRegionFile } from '../../../regions/region-file.js';
import { drawOutlines } from './outlines.js';

async function run({ step, file, nameProperties, reason, who }) {
  if (step === 'properties') return { result: await readProperties(file) };

  const regions = await readRegionFile(file, nameProperties);
  const app = await NestFactory.createApplicationContext(AppModule, { logger: ['error'] });
  try {
    const coverage = app.get(CoverageService);
    if (step === 'preview') return { result: await preview(coverage, regions) };

    const actor = new Actor(app.get(DataSource), who);
    const result = await coverage.importRegions(actor, regions, reason);
    return { result, hasRecorded: actor.hasRecorded };
  } finally {
    await app.close();
  }
}

async function preview(coverage, regions) {
  const merged = regions
    .filter(({ featureCount }) => featureCount > 1)
    .map(({ name, featureCount }) => ({ name, featureCount }));
  return { ...(await coverage.previewImport(regions)), merged, drawing: drawOutlines(regions) };
}

const [task] = await once(process, 'message');
try {
  process.send(await run(task));
} catch (error) {
  const { code, message, details, stack } = error;
  process.send(error instanceof AppError ? { refusal: { code, message, details } } : { stack });
}
