import { Module } from '@nestjs/common';
import { BookmarksModule } from '../bookmarks/bookmarks.module.js';
import { OffersModule } from '../offers/offers.module.js';
import { ShopsModule } from '../shops/shops.module.js';
import { VisitsModule } from '../visits/visits.module.js';
import { DiscoveryController } from './discovery.controller.js';
import { HistoryController } from './history.controller.js';
import { HistoryService } from './history.service.js';
import { MapService } from '../shops/map.service.js';
import { ShopDetailService } from './shop-detail.service.js';

@Module({
  imports: [ShopsModule, BookmarksModule, OffersModule, VisitsModule],
  controllers: [DiscoveryController, HistoryController],
  providers: [HistoryService, MapService, ShopDetailService],
})
export class DiscoveryModule {}
