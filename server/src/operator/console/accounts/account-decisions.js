import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { BansService } from '../../../accounts/bans.service.js';
import { SignInsService } from '../../../accounts/sign-ins.service.js';
import { notFound } from '../../../common/errors.js';
import { AccountDeletionService } from '../../../me/account-deletion.service.js';
import { ApprovalsService } from '../../../shops/approvals.service.js';
import { AccountDirectory } from './account-directory.js';

// What an operator can do to a customer's or an owner's account.
@Injectable()
@Dependencies(
  DataSource,
  AccountDirectory,
  BansService,
  SignInsService,
  AccountDeletionService,
  ApprovalsService,
)
export class AccountDecisions {
  constructor(database, directory, bans, signIns, deletion, approvals) {
    this.database = database;
    this.directory = directory;
    this.bans = bans;
    this.signIns = signIns;
    this.deletion = deletion;
    this.approvals = approvals;
  }

  // Sockets, push tokens and an owner's counters all end with the sign-ins.
  async ban(actor, id, reason) {
    await this.directory.requireAccount(id);
    const addBan = async (manager, user) => {
      await this.bans.add(manager, user);
      await actor.recordChange(manager, { action: 'account.banned', subjectId: id, reason });
      // Otherwise quiet hours would go on sending customers to a shop where nobody can sign in.
      if (user.role === 'owner') await this.approvals.suspendAllOf(manager, actor, id, reason);
    };
    await this.signIns.changeAccountAndSignOut(id, addBan).catch(refuseAsNotFound);
  }

  lift(actor, id, reason) {
    return this.database.transaction(async (manager) => {
      await this.bans.remove(manager, id);
      await actor.recordChange(manager, { action: 'account.lifted', subjectId: id, reason });
    });
  }

  async delete(actor, id, reason) {
    await this.directory.requireAccount(id);
    const record = (manager) =>
      actor.recordChange(manager, { action: 'account.deleted', subjectId: id, reason });
    await this.deletion.delete(id, record).catch(refuseAsNotFound);
  }
}

// Locking an account that has just been deleted gives a 401, which would sign the operator out.
function refuseAsNotFound(error) {
  throw error.code === 'UNAUTHORIZED' ? notFound() : error;
}
