import { findEndProblem, isOfferActive } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { Any, DataSource, LessThanOrEqual } from 'typeorm';
import { AppError, invalid, notFound } from '../common/errors.js';
import { lockShop, ROW_LOCK } from '../database/locks.js';
import { JobRunner } from '../jobs/job-runner.js';
import { JobSender } from '../jobs/job-sender.js';
import { QUEUES } from '../jobs/queues.js';
import { LiveGateway } from '../live/live.gateway.js';
import { RegionsService } from '../regions/regions.service.js';
import { MenuItem } from '../shops/menu-item.entity.js';
import { Shop } from '../shops/shop.entity.js';
import { Offer } from './offer.entity.js';
import { presentOffer } from './present-offer.js';

@Injectable()
@Dependencies(
  DataSource,
  getRepositoryToken(Offer),
  getRepositoryToken(Shop),
  RegionsService,
  LiveGateway,
  JobSender,
  JobRunner,
)
export class OffersService {
  constructor(database, offers, shops, regions, live, jobs, jobRunner) {
    this.database = database;
    this.offers = offers;
    this.shops = shops;
    this.regions = regions;
    this.live = live;
    this.jobs = jobs;
    this.jobRunner = jobRunner;
  }

  onModuleInit() {
    this.jobRunner.everyMinute(QUEUES.endOffers, () => this.endOverdue());
    this.jobRunner.onJob(QUEUES.announceShops, ({ shopIds }) => this.announce(shopIds));
  }

  async findActive(shopId) {
    const offer = await this.offers.findOneBy({ shopId, status: 'active' });
    return isOfferActive(offer) ? offer : null;
  }

  findLatest(shopId, manager = this.offers.manager) {
    return manager.findOne(Offer, { where: { shopId }, order: { startedAt: 'DESC' } });
  }

  // An offer that is stored as ended never changes again, so it needs no lock.
  async lockLatest(manager, shopId) {
    return (await lockUnended(manager, shopId)) ?? this.findLatest(shopId, manager);
  }

  start(shopId, form) {
    return this.changeAndAnnounce(shopId, (manager, shop) => this.create(manager, shop, form));
  }

  update(shopId, { endsAt }) {
    return this.changeAndAnnounce(shopId, async (manager) => {
      const offer = await lockUnended(manager, shopId);
      if (!isOfferActive(offer)) throw new AppError('SESSION_ENDED', 'Service ended.');
      checkEnd({ startedAt: offer.startedAt, endsAt });
      await manager.update(Offer, offer.id, { endsAt });
      return { ...offer, endsAt };
    });
  }

  async end(shop) {
    await this.endWhere(this.offers.manager, { shopId: shop.id });
    this.live.offerChanged(shop);
  }

  // Leaves endsAt as planned, so that an owner who repeats the last offer gets its whole length.
  async endWhere(manager, where) {
    await manager.update(Offer, { ...where, status: 'active' }, { status: 'ended' });
  }

  // These offers already read as ended. This stores that, and tells the screens that show them.
  async endOverdue() {
    const overdue = { status: 'active', endsAt: LessThanOrEqual(new Date()) };
    const offers = await this.offers.findBy(overdue);
    await this.endWhere(this.offers.manager, overdue);
    await this.announce(offers.map((offer) => offer.shopId));
  }

  async takeOneItem(manager, offer) {
    if (offer.remaining === null) return;
    const remaining = offer.remaining - 1;
    const status = remaining === 0 ? 'ended' : 'active';
    await manager.update(Offer, offer.id, { remaining, status });
  }

  async setItemPhoto(manager, item, itemPhotoKey) {
    const where = { shopId: item.shopId, menuItemId: item.id, status: 'active' };
    await manager.update(Offer, where, { itemPhotoKey });
  }

  // Runs a change with the shop locked, then tells the shop's screens and the maps nearby.
  async changeAndAnnounce(shopId, change) {
    const [shop, offer] = await this.database.transaction(async (manager) => {
      const lockedShop = await lockShop(manager, shopId);
      return [lockedShop, await change(manager, lockedShop)];
    });
    this.live.offerChanged(shop);
    return presentOffer(offer);
  }

  // The operator's commands run in a process with no sockets, so a server announces their changes.
  queueAnnouncement(manager, shopIds) {
    return this.jobs.send(manager, QUEUES.announceShops, { shopIds });
  }

  async announce(shopIds) {
    for (const shop of await this.shops.findBy({ id: Any(shopIds) })) this.live.offerChanged(shop);
  }

  async create(manager, shop, { menuItemId, endsAt, quantity, scheduledUntil }) {
    const startedAt = new Date();
    checkEnd({ startedAt, endsAt });
    const item = await manager.findOneBy(MenuItem, { id: menuItemId, shopId: shop.id });
    if (!item) throw notFound();
    if (shop.status !== 'approved') throw new AppError('NOT_APPROVED', "The shop isn't approved.");
    await this.regions.requireOpenAt(manager, shop);

    const previous = await lockUnended(manager, shop.id);
    if (isOfferActive(previous)) {
      throw new AppError('ALREADY_OFFERING', 'The shop is already offering service.');
    }
    if (previous) await this.endWhere(manager, { id: previous.id });

    const offer = await manager.save(Offer, {
      shopId: shop.id,
      menuItemId,
      serviceItemName: item.name,
      priceKrw: item.priceKrw,
      itemPhotoKey: item.photoKey,
      quantity,
      remaining: quantity,
      status: 'active',
      startedAt,
      endsAt,
      scheduledUntil,
      lat: shop.lat,
      lng: shop.lng,
    });
    await this.jobs.send(manager, QUEUES.sendAlerts, { offerId: offer.id });
    return offer;
  }
}

// The one offer of the shop that isn't stored as ended, if any. It may be past its endsAt.
function lockUnended(manager, shopId) {
  return manager.findOne(Offer, { where: { shopId, status: 'active' }, lock: ROW_LOCK });
}

function checkEnd(times) {
  const problem = findEndProblem(times);
  if (problem) throw invalid({ endsAt: problem });
}
