import { findEndProblem } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { Any, DataSource, MoreThan } from 'typeorm';
import { AppError, invalid } from '../common/errors.js';
import { ROW_LOCK } from '../database/row-lock.js';
import { JobSender } from '../jobs/job-sender.js';
import { QUEUES } from '../jobs/queues.js';
import { LiveGateway } from '../live/live.gateway.js';
import { RegionsService } from '../regions/regions.service.js';
import { MenuService } from '../shops/menu.service.js';
import { Shop } from '../shops/shop.entity.js';
import { ShopsService } from '../shops/shops.service.js';
import { presentOffer } from './present-offer.js';
import { Offer } from './offer.entity.js';

@Injectable()
@Dependencies(DataSource, ShopsService, MenuService, RegionsService, LiveGateway, JobSender)
export class OffersService {
  constructor(database, shops, menu, regions, live, jobs) {
    this.database = database;
    this.shops = shops;
    this.menu = menu;
    this.regions = regions;
    this.live = live;
    this.jobs = jobs;
  }

  async current(shopId) {
    return presentOffer(await this.database.manager.findOneBy(Offer, activeAt(shopId)));
  }

  async latest(shopId, manager = this.database.manager) {
    const options = { where: { shopId }, order: { startedAt: 'DESC' } };
    return presentOffer(await manager.findOne(Offer, options));
  }

  lockActive(manager, shopId) {
    return manager.findOne(Offer, { where: activeAt(shopId), lock: ROW_LOCK });
  }

  start(ownShop, form) {
    return this.changeOffer(ownShop, (manager, shop) => this.create(manager, shop, form));
  }

  extend(ownShop, { endsAt }) {
    return this.changeOffer(ownShop, async (manager, shop) => {
      const offer = await this.lockActive(manager, shop.id);
      if (!offer) throw new AppError('SESSION_ENDED', 'Service ended.');
      checkEnd({ startedAt: offer.startedAt, endsAt });
      return manager.save(Offer, { ...offer, endsAt });
    });
  }

  // Leaves endsAt as planned, so that repeating the last offer repeats its whole length.
  async end(ownShop) {
    await this.changeOffer(ownShop, (manager, shop) => this.endWhere(manager, { shopId: shop.id }));
  }

  async endWhere(manager, where) {
    await manager.update(Offer, { ...where, status: 'active' }, { status: 'ended' });
  }

  async takeOneItem(manager, offer) {
    if (offer.remaining === null) return;
    const remaining = offer.remaining - 1;
    const status = remaining === 0 ? 'ended' : 'active';
    await manager.update(Offer, offer.id, { remaining, status });
  }

  // Runs a change with the shop locked, then tells the owner and the maps nearby.
  async changeOffer(whichShop, change) {
    const [shop, offer] = await this.database.transaction(async (manager) => {
      const lockedShop = await this.shops.lock(manager, whichShop);
      return [lockedShop, await change(manager, lockedShop)];
    });
    this.live.offerChanged(shop);
    return presentOffer(offer);
  }

  async announce(shopIds) {
    const shops = await this.database.manager.findBy(Shop, { id: Any(shopIds) });
    for (const shop of shops) this.live.offerChanged(shop);
  }

  async create(manager, shop, { menuItemId, endsAt, quantity, scheduledUntil }) {
    const startedAt = new Date();
    checkEnd({ startedAt, endsAt });
    const item = await this.menu.getItem(manager, shop, menuItemId);
    if (shop.status !== 'approved') throw new AppError('NOT_APPROVED', "The shop isn't approved.");
    await this.regions.requireOpenAt(manager, shop);

    if (await this.lockActive(manager, shop.id)) {
      throw new AppError('ALREADY_OFFERING', 'The shop is already offering service.');
    }
    // An offer past its end may not have been flipped yet.
    await this.endWhere(manager, { shopId: shop.id });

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

function activeAt(shopId) {
  return { shopId, status: 'active', endsAt: MoreThan(new Date()) };
}

function checkEnd(times) {
  const problem = findEndProblem(times);
  if (problem) throw invalid({ endsAt: problem });
}
