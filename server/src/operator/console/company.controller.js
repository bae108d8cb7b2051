import { companySchema } from '@hanip/rules';
import { Bind, Body, Dependencies, Get, Patch } from '@nestjs/common';
import { CompanyService } from '../../company/company.service.js';
import { ConsoleController, CurrentActor, Unrecorded } from './console-controller.js';

@ConsoleController('company')
@Dependencies(CompanyService)
export class CompanyController {
  constructor(company) {
    this.company = company;
  }

  @Get()
  @Unrecorded()
  find() {
    return this.company.find();
  }

  @Patch()
  @Bind(CurrentActor(), Body({ schema: companySchema }))
  update(actor, changes) {
    return this.company.update(actor, changes);
  }
}
