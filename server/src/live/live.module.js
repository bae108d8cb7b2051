import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '../accounts/accounts.module.js';
import { Shop } from '../shops/shop.entity.js';
import { LiveGateway } from './live.gateway.js';

@Module({
  imports: [TypeOrmModule.forFeature([Shop]), AccountsModule],
  providers: [LiveGateway],
  exports: [LiveGateway],
})
export class LiveModule {}
