import { Module } from '@nestjs/common';
import { BookmarksModule } from '../bookmarks/bookmarks.module.js';
import { LiveModule } from '../live/live.module.js';
import { OffersModule } from '../offers/offers.module.js';
import { RegionsModule } from '../regions/regions.module.js';
import { ShopsModule } from '../shops/shops.module.js';
import { ApprovalsService } from './approvals.service.js';
import { CoverageService } from './coverage.service.js';
import { OwnerShopsController } from './owner-shops.controller.js';
import { OwnerShopsService } from './owner-shops.service.js';
import { ShopAnnouncer } from './shop-announcer.js';

@Module({
  imports: [LiveModule, RegionsModule, ShopsModule, BookmarksModule, OffersModule],
  controllers: [OwnerShopsController],
  providers: [ApprovalsService, CoverageService, OwnerShopsService, ShopAnnouncer],
})
export class ShopAdminModule {}
