import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { LiveGateway } from './live.gateway.js';

@Module({
  imports: [AccountsModule],
  providers: [LiveGateway],
  exports: [LiveGateway],
})
export class LiveModule {}
