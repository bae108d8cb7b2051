import { visitStatus } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { Any, DataSource } from 'typeorm';
import { Ban } from '../../../accounts/ban.entity.js';
import { BansService } from '../../../accounts/bans.service.js';
import { User } from '../../../accounts/user.entity.js';
import { notFound } from '../../../common/errors.js';
import { readPage, toPage } from '../../../database/pages.js';
import { Review } from '../../../reviews/review.entity.js';
import { Shop } from '../../../shops/shop.entity.js';
import { Visit } from '../../../visits/visit.entity.js';
import { readExport } from './account-export.js';
import { addressIn, searchAccounts } from './account-search.js';

// Operators have accounts too, but only the command line manages those.
const ROLES = ['customer', 'owner'];
const PAGE_OF_IDS = { newestBy: 'createdAt', present: (row) => row.id };

// Customers and owners as the console finds and shows them. Every look is recorded.
@Injectable()
@Dependencies(DataSource, BansService)
export class AccountDirectory {
  constructor(database, bans) {
    this.manager = database.manager;
    this.bans = bans;
  }

  async findPage(actor, { q, show }, cursor) {
    const page = q ? await this.searchIds(q, cursor) : await this.listIds(show, cursor);
    // What was typed is left out, since Activity would keep that name or address past a deletion.
    await actor.recordView({ action: 'account.listed', details: { ids: page.items } });
    return { ...page, items: await this.describe(page.items) };
  }

  listIds(show, cursor) {
    const query =
      show === 'banned'
        ? this.manager.createQueryBuilder(Ban, 'ban')
        : this.manager.createQueryBuilder(User, 'account').where({ role: show });
    return readPage(query, { ...PAGE_OF_IDS, cursor });
  }

  async searchIds(q, cursor) {
    const page = toPage(await searchAccounts(this.manager, q, cursor), PAGE_OF_IDS);
    const address = addressIn(q);
    if (cursor || !address) return page;

    // A banned account that was deleted is found by the hash of its whole address.
    const bans = await Promise.all(
      ROLES.map((role) => this.bans.findByIdentity(this.manager, { role, address })),
    );
    const ofDeletedAccounts = bans.flat().filter((ban) => ban.expiresAt);
    return { ...page, items: [...ofDeletedAccounts.map((ban) => ban.id), ...page.items] };
  }

  async describe(ids) {
    const users = await this.manager.findBy(User, { id: Any(ids), role: Any(ROLES) });
    const bans = await this.manager.findBy(Ban, { id: Any(ids) });
    return ids.flatMap((id) => {
      const user = users.find((row) => row.id === id);
      const ban = bans.find((row) => row.id === id);
      return user || ban ? [presentAccount(user, ban)] : [];
    });
  }

  async findOne(actor, id) {
    const [account] = await this.describe([id]);
    if (!account) throw notFound();
    await actor.recordView({ action: 'account.viewed', subjectId: id });
    return account;
  }

  async findVisits(actor, id, cursor) {
    await this.recordLook(actor, id, 'account.visitsViewed');
    const query = this.manager.createQueryBuilder(Visit, 'visit').where({ userId: id });
    query.innerJoinAndSelect('visit.shop', 'shop');
    return readPage(query, { newestBy: 'verifiedAt', cursor, present: presentVisit });
  }

  async findReviews(actor, id, cursor) {
    await this.recordLook(actor, id, 'account.reviewsViewed');
    const query = this.manager.createQueryBuilder(Review, 'review').where({ userId: id });
    query.innerJoinAndSelect('review.shop', 'shop');
    return readPage(query, { newestBy: 'createdAt', cursor, present: presentReview });
  }

  async findShops(actor, id, cursor) {
    await this.recordLook(actor, id, 'account.shopsViewed');
    const query = this.manager.createQueryBuilder(Shop, 'shop').where({ ownerId: id });
    return readPage(query, { newestBy: 'createdAt', cursor, present: presentShop });
  }

  async export(actor, id) {
    await this.recordLook(actor, id, 'account.exported');
    return this.manager.transaction('REPEATABLE READ', (manager) => readExport(manager, id));
  }

  async recordLook(actor, id, action) {
    await this.requireAccount(id);
    await actor.recordView({ action, subjectId: id });
  }

  async requireAccount(id) {
    if (!(await this.manager.existsBy(User, { id, role: Any(ROLES) }))) throw notFound();
  }
}

// Of a deleted account, only its ban is left.
function presentAccount(user, ban) {
  const { id, role } = user ?? ban;
  const { displayName = null, email = null, phone = null, createdAt = null } = user ?? {};
  return {
    id,
    role,
    displayName,
    email,
    phone,
    createdAt,
    deleted: !user,
    ban: ban ? { createdAt: ban.createdAt, expiresAt: ban.expiresAt } : null,
  };
}

function presentVisit(visit) {
  const { id, shopId, shop, serviceItemName, verifiedAt, redeemedBy } = visit;
  const status = visitStatus(visit);
  return { id, shopId, shopName: shop.name, serviceItemName, status, verifiedAt, redeemedBy };
}

function presentReview({ id, shopId, shop, stars, text, createdAt }) {
  return { id, shopId, shopName: shop.name, stars, text, createdAt };
}

function presentShop({ id, name, addressText, status, createdAt }) {
  return { id, name, addressText, status, createdAt };
}
