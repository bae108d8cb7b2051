import { findEndProblem, isOfferActive } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { Any, DataSource, IsNull, LessThanOrEqual, MoreThan, MoreThanOrEqual, Not } from 'typeorm';
import { AppError, invalid, notFound } from '../common/errors.js';
import { lockShop, ROW_LOCK } from '../database/locks.js';
import { JobRunner } from '../jobs/job-runner.js';
import { JobSender } from '../jobs/job-sender.js';
import { QUEUES } from '../jobs/queues.js';
import { LiveGateway } from '../live/live.gateway.js';
import { ShopAnnouncer } from '../live/shop-announcer.js';
import { RegionsService } from '../regions/regions.service.js';
import { MenuItem } from '../shops/menu-item.entity.js';
import { isListed } from '../shops/shop.entity.js';
import { Visit } from '../visits/visit.entity.js';
import { Offer, recentOffersCutoff, whereOfferingNow } from './offer.entity.js';
import { presentOffer } from './present-offer.js';

@Injectable()
@Dependencies(
  DataSource,
  getRepositoryToken(Offer),
  RegionsService,
  LiveGateway,
  ShopAnnouncer,
  JobSender,
  JobRunner,
)
export class OffersService {
  constructor(database, offers, regions, live, announcer, jobs, jobRunner) {
    this.database = database;
    this.offers = offers;
    this.regions = regions;
    this.live = live;
    this.announcer = announcer;
    this.jobs = jobs;
    this.jobRunner = jobRunner;
  }

  onModuleInit() {
    this.jobRunner.everyMinute(QUEUES.endOffers, () => this.endOverdue());
  }

  async findActive(shopId) {
    const offer = await this.offers.findOneBy({ shopId, status: 'active' });
    return isOfferActive(offer) ? offer : null;
  }

  findLatest(shopId, manager = this.offers.manager) {
    return manager.findOne(Offer, { where: { shopId }, order: { startedAt: 'DESC' } });
  }

  findRecent(manager, shopIds) {
    const since = recentOffersCutoff();
    return manager.findBy(Offer, { shopId: Any(shopIds), startedAt: MoreThan(since) });
  }

  findActivePositions(manager) {
    const select = { id: true, shopId: true, lat: true, lng: true };
    return manager.find(Offer, { select, where: whereOfferingNow() });
  }

  // An offer that is stored as ended never changes again, so it needs no lock.
  async lockLatest(manager, shopId) {
    return (await lockUnended(manager, shopId)) ?? this.findLatest(shopId, manager);
  }

  start(shopId, form) {
    return this.changeAndAnnounce(shopId, (manager, shop) => this.create(manager, shop, form));
  }

  update(shopId, form) {
    return this.changeAndAnnounce(shopId, async (manager) => {
      const offer = await lockUnended(manager, shopId);
      if (!isOfferActive(offer)) throw new AppError('SESSION_ENDED', 'Service ended.');
      const { endsAt = offer.endsAt, quantity = offer.quantity } = form;
      checkEnd({ startedAt: offer.startedAt, endsAt });

      const remaining = quantity === null ? null : quantity - (await countTaken(manager, offer));
      if (remaining < 0) throw invalid({ quantity: 'belowTaken' });

      const changes = { endsAt, quantity, ...withRemaining(remaining) };
      await manager.update(Offer, offer.id, changes);
      return { ...offer, ...changes };
    });
  }

  async end(shop) {
    await this.offers.update({ shopId: shop.id, status: 'active' }, endedEarly());
    this.live.offerChanged(shop);
  }

  // Gives the offers that it ended. It locks them in order, so that two calls can't deadlock.
  async endWhere(manager, where) {
    const offers = await manager.find(Offer, {
      where: { ...where, status: 'active' },
      order: { id: 'ASC' },
      lock: ROW_LOCK,
    });
    if (offers.length === 0) return [];
    await manager.update(Offer, { id: Any(offers.map(({ id }) => id)) }, { status: 'ended' });
    return offers;
  }

  // These offers already read as ended. This stores that, and tells the screens that show them.
  async endOverdue() {
    const offers = await this.database.transaction((manager) =>
      this.endWhere(manager, { endsAt: LessThanOrEqual(new Date()) }),
    );
    await this.announcer.announce(offers.map((offer) => offer.shopId));
  }

  async takeOneItem(manager, offer) {
    if (offer.remaining === null) return;
    await manager.update(Offer, offer.id, withRemaining(offer.remaining - 1));
  }

  isOnOffer(manager, item) {
    return manager.existsBy(Offer, {
      shopId: item.shopId,
      menuItemId: item.id,
      ...whereOfferingNow(),
    });
  }

  // An active offer follows its menu item. Visits keep the copy that they were made with.
  async correctItem(manager, item) {
    const where = { shopId: item.shopId, menuItemId: item.id, ...whereOfferingNow() };
    const { affected } = await manager.update(Offer, where, copyOfItem(item));
    if (affected > 0) await this.announcer.announceOnCommit(manager, [item.shopId]);
  }

  // Hours that are edited during their own offer apply from next time, and start no second one.
  async keepRunUnderWay(manager, shopId) {
    const where = { shopId, scheduledUntil: Not(IsNull()), ...whereOfferingNow() };
    await manager.update(Offer, where, { skipRunsUntil: new Date() });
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

  async create(manager, shop, { menuItemId, endsAt, quantity }) {
    const startedAt = new Date();
    checkEnd({ startedAt, endsAt });
    const item = await manager.findOneBy(MenuItem, { id: menuItemId, shopId: shop.id });
    if (!item) throw notFound();
    if (item.hasAlcohol) throw invalid({ menuItemId: 'hasAlcohol' });
    if (!isListed(shop)) throw new AppError('NOT_APPROVED', "The shop isn't approved.");
    await this.regions.requireOpenAt(manager, shop);

    if (await manager.existsBy(Offer, { shopId: shop.id, ...whereOfferingNow() })) {
      throw new AppError('ALREADY_OFFERING', 'The shop is already offering service.');
    }

    const [offer] = await this.createAll(manager, [{ shop, item, quantity, startedAt, endsAt }]);
    return offer;
  }

  // The caller has locked the shops, and found that each may offer and has no active offer.
  async createAll(manager, newOffers) {
    if (newOffers.length === 0) return [];
    // An offer that ran out in the last minute may still be stored as active.
    await this.endWhere(manager, { shopId: Any(newOffers.map(({ shop }) => shop.id)) });

    const offers = await manager.save(Offer, newOffers.map(toRow));
    const alerts = offers.map((offer) => ({ offerId: offer.id }));
    await this.jobs.sendAll(manager, QUEUES.sendAlerts, alerts);
    return offers;
  }
}

function toRow({ shop, item, quantity, startedAt, endsAt, isScheduled }) {
  return {
    shopId: shop.id,
    menuItemId: item.id,
    ...copyOfItem(item),
    quantity,
    remaining: quantity,
    status: 'active',
    startedAt,
    endsAt,
    scheduledUntil: isScheduled ? endsAt : null,
    skipRunsUntil: isScheduled ? startedAt : null,
    lat: shop.lat,
    lng: shop.lng,
  };
}

function copyOfItem({ name, priceKrw, photoKey }) {
  return { serviceItemName: name, priceKrw, itemPhotoKey: photoKey };
}

// Keeps quiet hours that are under way off too. It leaves endsAt as planned, so that an owner who
// repeats the last offer gets its whole length.
function endedEarly() {
  return { status: 'ended', skipRunsUntil: new Date() };
}

function withRemaining(remaining) {
  return remaining === 0 ? { remaining, ...endedEarly() } : { remaining };
}

// Only an offer with a quantity keeps count. The shop and the time let an index find the visits.
function countTaken(manager, { id, shopId, quantity, remaining, startedAt }) {
  if (quantity !== null) return quantity - remaining;
  return manager.countBy(Visit, { offerId: id, shopId, verifiedAt: MoreThanOrEqual(startedAt) });
}

// The one offer of the shop that isn't stored as ended, if any. It may be past its endsAt.
function lockUnended(manager, shopId) {
  return manager.findOne(Offer, { where: { shopId, status: 'active' }, lock: ROW_LOCK });
}

function checkEnd(times) {
  const problem = findEndProblem(times);
  if (problem) throw invalid({ endsAt: problem });
}
