import { Module } from '@nestjs/common';
import { CompanyModule } from '../company/company.module.js';
import { OffersModule } from '../offers/offers.module.js';
import { ShopsModule } from '../shops/shops.module.js';
import { AppLinksController } from './app-links.controller.js';
import { DocumentsController } from './documents.controller.js';
import { describeVisitor, strictPolicy } from './page-middleware.js';
import { PagesController } from './pages.controller.js';
import { PagesService } from './pages.service.js';

@Module({
  imports: [CompanyModule, OffersModule, ShopsModule],
  controllers: [AppLinksController, DocumentsController, PagesController],
  providers: [PagesService],
})
export class PagesModule {
  configure(consumer) {
    consumer.apply(strictPolicy, describeVisitor).forRoutes(DocumentsController, PagesController);
  }
}
