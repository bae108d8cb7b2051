import { Controller, Dependencies, Get } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CompanyService } from './company.service.js';

@Controller('contact')
@Allow('customer')
@Dependencies(CompanyService)
export class ContactController {
  constructor(company) {
    this.company = company;
  }

  @Get()
  async find() {
    const { contactEmail, phone } = await this.company.find();
    return { email: contactEmail, phone };
  }
}
