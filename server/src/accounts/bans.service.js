import { BAN_KEPT_YEARS } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource, LessThan } from 'typeorm';
import { AppError } from '../common/errors.js';
import { KeyedHasher } from '../common/keyed-hasher.js';
import { CompanyService } from '../company/company.service.js';
import { Ban } from './ban.entity.js';
import { findMailbox } from './find-mailbox.js';

// A ban stops its account from signing in, and its mailbox or number from signing up in that role.
@Injectable()
@Dependencies(DataSource, KeyedHasher, CompanyService)
export class BansService {
  constructor(database, hasher, company) {
    this.database = database;
    this.hasher = hasher;
    this.company = company;
  }

  // Takes a locked user.
  async add(manager, { id, role, mailbox }) {
    if (await manager.existsBy(Ban, { id })) {
      throw new AppError('ALREADY_BANNED', 'This account is already banned.');
    }
    await manager.insert(Ban, { id, role, mailboxHash: this.hash(role, mailbox) });
  }

  async remove(manager, id) {
    const { affected } = await manager.delete(Ban, id);
    if (affected === 0) throw new AppError('NOT_BANNED', "This account isn't banned.");
  }

  async keepAfterDeletion(manager, id) {
    await manager.update(Ban, id, {
      expiresAt: () => `now() + interval '${BAN_KEPT_YEARS} years'`,
    });
  }

  async findByIdentity(manager, { role, address }) {
    const mailbox = await findMailbox(manager, address);
    return manager.findBy(Ban, { mailboxHash: this.hash(role, mailbox) });
  }

  // Call these two only once the password or code is proved, so that no stranger learns of a ban.

  async refuseSignInIfBanned(manager, { id }) {
    if (await manager.existsBy(Ban, { id })) throw await this.refusal(manager);
  }

  async refuseSignUpIfBanned(manager, identity) {
    const bans = await this.findByIdentity(manager, identity);
    if (bans.length > 0) throw await this.refusal(manager);
  }

  async deleteExpired() {
    await this.database.manager.delete(Ban, { expiresAt: LessThan(new Date()) });
  }

  async refusal(manager) {
    const { contactEmail } = await this.company.find(manager);
    const message = `This account is banned. To ask about it, write to ${contactEmail}.`;
    return new AppError('BANNED', message, { contactEmail });
  }

  hash(role, mailbox) {
    return this.hasher.hash('banned', role, mailbox);
  }
}
