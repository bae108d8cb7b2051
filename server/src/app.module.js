import { Module } from '@nestjs/common';
import { AccountDeletionModule } from './account-deletion/account-deletion.module.js';
import { AccountsModule } from './accounts/accounts.module.js';
import { AlertsModule } from './alerts/alerts.module.js';
import { BookmarksModule } from './bookmarks/bookmarks.module.js';
import { DatabaseModule } from './database/database.module.js';
import { DiscoveryModule } from './discovery/discovery.module.js';
import { JobsModule } from './jobs/jobs.module.js';
import { LiveModule } from './live/live.module.js';
import { MediaModule } from './media/media.module.js';
import { OffersModule } from './offers/offers.module.js';
import { RegionsModule } from './regions/regions.module.js';
import { ReviewsModule } from './reviews/reviews.module.js';
import { SettingsModule } from './settings/settings.module.js';
import { ShopAdminModule } from './shop-admin/shop-admin.module.js';
import { ShopsModule } from './shops/shops.module.js';
import { VisitsModule } from './visits/visits.module.js';

// Each module may use only those listed before it.
@Module({
  imports: [
    SettingsModule,
    DatabaseModule,
    JobsModule,
    AccountsModule,
    LiveModule,
    MediaModule,
    RegionsModule,
    ShopsModule,
    BookmarksModule,
    OffersModule,
    VisitsModule,
    ReviewsModule,
    AlertsModule,
    DiscoveryModule,
    ShopAdminModule,
    AccountDeletionModule,
  ],
})
export class AppModule {}
