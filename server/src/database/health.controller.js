import { Controller, Dependencies, Get } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Public } from '../common/access.js';

@Controller('health')
@Dependencies(DataSource)
export class HealthController {
  constructor(database) {
    this.database = database;
  }

  @Get()
  @Public()
  async check() {
    await this.database.query('SELECT 1');
    return { status: 'ok' };
  }
}
