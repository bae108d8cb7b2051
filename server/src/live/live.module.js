import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '../accounts/accounts.module.js';
import { Shop } from '../shops/shop.entity.js';
import { LiveGateway } from './live.gateway.js';
import { ShopAnnouncer } from './shop-announcer.js';

@Module({
  imports: [TypeOrmModule.forFeature([Shop]), AccountsModule],
  providers: [LiveGateway, ShopAnnouncer],
  exports: [LiveGateway, ShopAnnouncer],
})
export class LiveModule {}
