import { DOCUMENT_PATHS } from '@hanip/rules';
import { Bind, Controller, Dependencies, Get, Render, UseFilters } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CompanyService } from '../company/company.service.js';
import { presentDocument } from './documents/index.js';
import { ErrorPageFilter } from './error-page.filter.js';
import { Visitor } from './page-middleware.js';

@Controller()
@Allow('anyone')
@UseFilters(ErrorPageFilter)
@Dependencies(CompanyService)
export class DocumentsController {
  constructor(company) {
    this.company = company;
  }

  @Get(DOCUMENT_PATHS.terms)
  @Render('document')
  @Bind(Visitor())
  terms(visitor) {
    return this.present(visitor, 'terms');
  }

  @Get(DOCUMENT_PATHS.locationTerms)
  @Render('document')
  @Bind(Visitor())
  locationTerms(visitor) {
    return this.present(visitor, 'locationTerms');
  }

  @Get(DOCUMENT_PATHS.privacy)
  @Render('document')
  @Bind(Visitor())
  privacy(visitor) {
    return this.present(visitor, 'privacy');
  }

  @Get(DOCUMENT_PATHS.ownerTerms)
  @Render('document')
  @Bind(Visitor())
  ownerTerms(visitor) {
    return this.present(visitor, 'ownerTerms');
  }

  @Get(DOCUMENT_PATHS.support)
  @Render('document')
  @Bind(Visitor())
  support(visitor) {
    return this.present(visitor, 'support');
  }

  async present(visitor, name) {
    return { ...presentDocument(visitor, name), company: await this.company.find() };
  }
}
