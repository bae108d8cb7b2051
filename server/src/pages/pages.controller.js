import { Bind, Controller, Dependencies, Get, Render, UseFilters } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { IdParam } from '../common/parameters.js';
import { ErrorPageFilter } from './error-page.filter.js';
import { Visitor } from './page-middleware.js';
import { PagesService } from './pages.service.js';

@Controller()
@Allow('anyone')
@UseFilters(ErrorPageFilter)
@Dependencies(PagesService)
export class PagesController {
  constructor(pages) {
    this.pages = pages;
  }

  @Get()
  @Render('home')
  @Bind(Visitor())
  home(visitor) {
    return this.pages.home(visitor);
  }

  @Get('s/:id')
  @Render('shop')
  @Bind(Visitor(), IdParam('id'))
  shop(visitor, shopId) {
    return this.pages.shop(visitor, shopId);
  }
}
