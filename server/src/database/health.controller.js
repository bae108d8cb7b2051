import { Controller, Dependencies, Get } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Allow } from '../common/access.js';

@Controller('health')
@Dependencies(DataSource)
export class HealthController {
  constructor(database) {
    this.database = database;
  }

  @Get()
  @Allow('anyone')
  async check() {
    await this.database.query('SELECT 1');
    return { status: 'ok' };
  }
}
