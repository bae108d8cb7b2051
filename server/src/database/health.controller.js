import { Controller, Dependencies, Get } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Allow } from '../common/access.js';
import { unavailable } from '../common/errors.js';

@Controller('health')
@Dependencies(DataSource)
export class HealthController {
  constructor(database) {
    this.database = database;
  }

  @Get()
  @Allow('anyone')
  async check() {
    const [mode] = await this.database.query('SHOW transaction_read_only');
    if (mode.transaction_read_only === 'on') throw unavailable('The database is read-only.');
    return { status: 'ok' };
  }
}
