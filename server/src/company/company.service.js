import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import parseAddresses from 'nodemailer/lib/addressparser';
import { SETTINGS } from '../settings/settings.module.js';
import { Company, COMPANY_ID } from './company.entity.js';

@Injectable()
@Dependencies(getRepositoryToken(Company), SETTINGS)
export class CompanyService {
  constructor(companies, settings) {
    this.companies = companies;
    this.senderEmail = parseAddresses(settings.MAIL_FROM)[0].address;
  }

  // What hasn't been entered is null, but there is always a `contactEmail` to write to.
  async find(manager = this.companies.manager) {
    const company = await manager.findOneByOrFail(Company, { id: COMPANY_ID });
    return { ...company, contactEmail: company.supportEmail ?? this.senderEmail };
  }

  // Takes what companySchema gives.
  async update(actor, changes) {
    await this.companies.manager.transaction(async (manager) => {
      await manager.update(Company, COMPANY_ID, { id: COMPANY_ID, ...changes });
      const details = { fields: Object.keys(changes), values: changes };
      await actor.recordChange(manager, { action: 'company.edited', details });
    });
    return this.find();
  }
}
