import { Module } from '@nestjs/common';
import { APP_GUARD, APP_INTERCEPTOR } from '@nestjs/core';
import { AccountsModule } from './accounts/accounts.module.js';
import { AuthGuard } from './accounts/auth.guard.js';
import { LanguageInterceptor } from './accounts/language.interceptor.js';
import { ActivityModule } from './activity/activity.module.js';
import { AlertsModule } from './alerts/alerts.module.js';
import { BookmarksModule } from './bookmarks/bookmarks.module.js';
import { CommonModule } from './common/common.module.js';
import { CompanyModule } from './company/company.module.js';
import { CountersModule } from './counters/counters.module.js';
import { DatabaseModule } from './database/database.module.js';
import { POOL } from './database/pool.js';
import { JobsModule } from './jobs/jobs.module.js';
import { LiveModule } from './live/live.module.js';
import { LocationModule } from './location/location.module.js';
import { MailModule } from './mail/mail.module.js';
import { MeModule } from './me/me.module.js';
import { MediaModule } from './media/media.module.js';
import { OffersModule } from './offers/offers.module.js';
import { OperatorModule } from './operator/operator.module.js';
import { PagesModule } from './pages/pages.module.js';
import { ProblemsModule } from './problems/problems.module.js';
import { RegionsModule } from './regions/regions.module.js';
import { ReviewsModule } from './reviews/reviews.module.js';
import { SettingsModule } from './settings/settings.module.js';
import { ShopGuard } from './shops/shop.guard.js';
import { ShopsModule } from './shops/shops.module.js';
import { VisitsModule } from './visits/visits.module.js';

// A module may call only the services of those listed before it.
@Module({
  imports: [
    SettingsModule,
    DatabaseModule,
    JobsModule,
    CommonModule,
    ActivityModule,
    CompanyModule,
    MailModule,
    AccountsModule,
    LiveModule,
    CountersModule,
    MediaModule,
    RegionsModule,
    OffersModule,
    ShopsModule,
    BookmarksModule,
    LocationModule,
    VisitsModule,
    ReviewsModule,
    ProblemsModule,
    AlertsModule,
    MeModule,
    PagesModule,
    OperatorModule,
  ],
  // Every call passes these, in this order.
  providers: [
    { provide: APP_GUARD, useClass: AuthGuard },
    { provide: APP_GUARD, useClass: ShopGuard },
    { provide: APP_INTERCEPTOR, useClass: LanguageInterceptor },
  ],
})
export class AppModule {
  // Takes options from database/pool.js.
  static withPool(options) {
    const providers = [{ provide: POOL, useValue: options }];
    return { module: AppModule, global: true, providers, exports: [POOL] };
  }
}
