import {
  optionalReasonSchema,
  reasonSchema,
  regionFilterSchema,
  regionImportSchema,
} from '@hanip/rules';
import { Bind, Body, Dependencies, Get, HttpCode, Post, Query, UploadedFile } from '@nestjs/common';
import { IdParam } from '../../../common/parameters.js';
import { CoverageService } from '../../../offers/coverage.service.js';
import { ConsoleController, CurrentActor, Unrecorded } from '../console-controller.js';
import { RegionDirectory } from './region-directory.js';
import { runOnRegionFile, TakesRegionFile } from './region-upload.js';

@ConsoleController('regions')
@Dependencies(RegionDirectory, CoverageService)
export class ConsoleRegionsController {
  constructor(directory, coverage) {
    this.directory = directory;
    this.coverage = coverage;
  }

  @Get()
  @Unrecorded()
  @Bind(Query({ schema: regionFilterSchema }))
  findPage(filter) {
    return this.directory.findPage(filter);
  }

  @Get(':id')
  @Unrecorded()
  @Bind(IdParam('id'))
  findOne(id) {
    return this.directory.findOne(id);
  }

  @Post(':id/open')
  @HttpCode(204)
  @Bind(CurrentActor(), IdParam('id'), Body({ schema: optionalReasonSchema }))
  async open(actor, id, { reason }) {
    await this.coverage.open(actor, [await this.directory.nameOf(id)], reason);
  }

  @Post(':id/close')
  @HttpCode(204)
  @Bind(CurrentActor(), IdParam('id'), Body({ schema: reasonSchema }))
  async close(actor, id, { reason }) {
    await this.coverage.close(actor, [await this.directory.nameOf(id)], reason);
  }

  // Each step takes the file anew, so nothing is kept between them and any server can answer.

  @Post('properties')
  @TakesRegionFile()
  @Unrecorded()
  @Bind(UploadedFile())
  readProperties(file) {
    return runOnRegionFile('properties', file);
  }

  @Post('preview')
  @TakesRegionFile()
  @Unrecorded()
  @Bind(UploadedFile(), Body({ schema: regionImportSchema }))
  preview(file, form) {
    return runOnRegionFile('preview', file, form);
  }

  @Post('import')
  @TakesRegionFile()
  @Bind(CurrentActor(), UploadedFile(), Body({ schema: regionImportSchema }))
  import(actor, file, form) {
    return runOnRegionFile('import', file, form, actor);
  }
}
