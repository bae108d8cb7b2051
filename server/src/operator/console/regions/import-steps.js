import { NestFactory } from '@nestjs/core';
import { DataSource } from 'typeorm';
import { Actor } from '../../../activity/actor.js';
import { AppModule } from '../../../app.module.js';
import { CoverageService } from '../../../offers/coverage.service.js';
import { readRegionFile } from '../../../regions/region-file.js';
import { drawOutlines } from './outlines.js';

export async function previewOrImport({ step, file, nameProperties, reason, who }) {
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
