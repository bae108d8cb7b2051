import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { BansService } from '../../../accounts/bans.service.js';
import { SignInsService } from '../../../accounts/sign-ins.service.js';
import { notFound } from '../../../common/errors.js';
import { lockShops } from '../../../database/locks.js';
import { AccountDeletionService } from '../../../me/account-deletion.service.js';
import { entryAbout } from '../../../shops/shop-activity.js';
import { ShopStatusService } from '../../../shops/shop-status.service.js';
import { Shop } from '../../../shops/shop.entity.js';
import { AccountDirectory } from './account-directory.js';

// What an operator can do to a customer's or an owner's account.
@Injectable()
@Dependencies(
  DataSource,
  AccountDirectory,
  BansService,
  SignInsService,
  AccountDeletionService,
  ShopStatusService,
)
export class AccountDecisions {
  constructor(database, directory, bans, signIns, deletion, shopStatuses) {
    this.database = database;
    this.directory = directory;
    this.bans = bans;
    this.signIns = signIns;
    this.deletion = deletion;
    this.shopStatuses = shopStatuses;
  }

  // Sockets, push tokens and an owner's counters all end with the sign-ins.
  async ban(actor, id, reason) {
    await this.directory.requireAccount(id);
    const addBan = async (manager, user) => {
      await this.bans.add(manager, user);
      await actor.recordChange(manager, { action: 'account.banned', subjectId: id, reason });
      if (user.role === 'owner') await this.suspendShops(manager, actor, id, reason);
    };
    await this.signIns.changeAccountAndSignOut(id, addBan).catch(refuseAsNotFound);
  }

  // Otherwise quiet hours would go on sending customers to a shop where nobody can sign in.
  async suspendShops(manager, actor, ownerId, reason) {
    const owned = await manager.findBy(Shop, { ownerId });
    const ids = owned.map(({ id }) => id);
    const shops = await lockShops(manager, ids);
    const active = shops.filter(({ status }) => status !== 'suspended' && status !== 'closed');

    await this.shopStatuses.change(manager, active, 'suspended');
    const entries = active.map((shop) => entryAbout(shop, 'suspended', { reason }));
    await actor.recordChange(manager, entries);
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
