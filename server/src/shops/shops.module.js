import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '../accounts/accounts.module.js';
import { Bookmark } from '../bookmarks/bookmark.entity.js';
import { CompanyModule } from '../company/company.module.js';
import { LiveModule } from '../live/live.module.js';
import { MailModule } from '../mail/mail.module.js';
import { MediaModule } from '../media/media.module.js';
import { OffersModule } from '../offers/offers.module.js';
import { RegionsModule } from '../regions/regions.module.js';
import { ApprovalsService } from './approvals.service.js';
import { ClosureService } from './closure.service.js';
import { DaysOffController } from './days-off.controller.js';
import { DaysOffService } from './days-off.service.js';
import { MapService } from './map.service.js';
import { MenuItem } from './menu-item.entity.js';
import { MenuController } from './menu.controller.js';
import { MenuService } from './menu.service.js';
import { OwnerShopsController } from './owner-shops.controller.js';
import { OwnerShopsService } from './owner-shops.service.js';
import { OwnerViewsService } from './owner-views.service.js';
import { QrService } from './qr.service.js';
import { SearchService } from './search.service.js';
import { ShopCardsService } from './shop-cards.service.js';
import { ShopQr } from './shop-qr.entity.js';
import { ShopStatusService } from './shop-status.service.js';
import { Shop } from './shop.entity.js';
import { ShopsController } from './shops.controller.js';
import { ShopsService } from './shops.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([Bookmark, MenuItem, Shop, ShopQr]),
    CompanyModule,
    AccountsModule,
    MailModule,
    LiveModule,
    MediaModule,
    RegionsModule,
    OffersModule,
  ],
  controllers: [DaysOffController, MenuController, OwnerShopsController, ShopsController],
  providers: [
    ApprovalsService,
    ClosureService,
    DaysOffService,
    MapService,
    MenuService,
    OwnerShopsService,
    OwnerViewsService,
    QrService,
    SearchService,
    ShopCardsService,
    ShopsService,
    ShopStatusService,
  ],
  exports: [ApprovalsService, ClosureService, MenuService, ShopCardsService, ShopsService],
})
export class ShopsModule {}
