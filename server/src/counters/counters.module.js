import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { LiveModule } from '../live/live.module.js';
import { CountersController } from './counters.controller.js';
import { CountersService } from './counters.service.js';

@Module({
  imports: [AccountsModule, LiveModule],
  controllers: [CountersController],
  providers: [CountersService],
})
export class CountersModule {}
