import { Dependencies, Get } from '@nestjs/common';
import { ConsoleController, Unrecorded } from './console-controller.js';
import { OverviewService } from './overview.service.js';

@ConsoleController('overview')
@Dependencies(OverviewService)
export class OverviewController {
  constructor(overview) {
    this.overview = overview;
  }

  @Get()
  @Unrecorded()
  summarise() {
    return this.overview.summarise();
  }
}
