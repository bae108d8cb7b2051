import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { ActivityModule } from '../activity/activity.module.js';
import { CompanyModule } from '../company/company.module.js';
import { MeModule } from '../me/me.module.js';
import { OffersModule } from '../offers/offers.module.js';
import { ProblemsModule } from '../problems/problems.module.js';
import { ReviewsModule } from '../reviews/reviews.module.js';
import { ShopsModule } from '../shops/shops.module.js';
import { AccountDecisions } from './console/accounts/account-decisions.js';
import { AccountDirectory } from './console/accounts/account-directory.js';
import { ConsoleAccountsController } from './console/accounts/accounts.controller.js';
import { ActivityController } from './console/activity.controller.js';
import { CompanyController } from './console/company.controller.js';
import { OperatorAuthController } from './console/operator-auth.controller.js';
import { OverviewController } from './console/overview.controller.js';
import { OverviewService } from './console/overview.service.js';
import { ConsoleProblemsController } from './console/problems.controller.js';
import { RegionDirectory } from './console/regions/region-directory.js';
import { ConsoleRegionsController } from './console/regions/regions.controller.js';
import { ConsoleReviewsController } from './console/reviews.controller.js';
import { ShopDirectory } from './console/shops/shop-directory.js';
import { ConsoleShopsController } from './console/shops/shops.controller.js';
import { SignInController } from './console/sign-in.controller.js';
import { OperatorAuthService } from './operator-auth.service.js';
import { OperatorsService } from './operators.service.js';

@Module({
  imports: [
    AccountsModule,
    ActivityModule,
    CompanyModule,
    MeModule,
    OffersModule,
    ProblemsModule,
    ReviewsModule,
    ShopsModule,
  ],
  controllers: [
    ActivityController,
    OperatorAuthController,
    SignInController,
    CompanyController,
    ConsoleAccountsController,
    ConsoleRegionsController,
    ConsoleProblemsController,
    ConsoleReviewsController,
    ConsoleShopsController,
    OverviewController,
  ],
  providers: [
    AccountDecisions,
    AccountDirectory,
    OperatorAuthService,
    OperatorsService,
    RegionDirectory,
    ShopDirectory,
    OverviewService,
  ],
})
export class OperatorModule {}
