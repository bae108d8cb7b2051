import { Dependencies, Injectable } from '@nestjs/common';
import { Any, DataSource } from 'typeorm';
import { OffersService } from '../offers/offers.service.js';
import { Offer } from '../offers/offer.entity.js';
import { RegionsService } from '../regions/regions.service.js';
import { ShopAnnouncer } from './shop-announcer.js';

// Changes where Hanip is available, and ends the offers that this leaves outside.
@Injectable()
@Dependencies(DataSource, RegionsService, OffersService, ShopAnnouncer)
export class CoverageService {
  constructor(database, regions, offers, announcer) {
    this.database = database;
    this.regions = regions;
    this.offers = offers;
    this.announcer = announcer;
  }

  importRegions(regions) {
    return this.database.transaction(async (manager) => {
      const known = await this.regions.lockAll(manager);
      for (const region of regions) await this.regions.save(manager, region);
      await this.endUnservedOffers(manager);

      const knownNames = new Set(known.map(({ name }) => name));
      const reshaped = regions.filter(({ name }) => knownNames.has(name)).length;
      return { added: regions.length - reshaped, reshaped };
    });
  }

  open(names) {
    return this.database.transaction((manager) => this.regions.setEnabled(manager, names, true));
  }

  close(names) {
    return this.database.transaction(async (manager) => {
      const regions = await this.regions.setEnabled(manager, names, false);
      await this.endUnservedOffers(manager);
      return regions;
    });
  }

  async endUnservedOffers(manager) {
    const activeOffers = await manager.findBy(Offer, { status: 'active' });
    const unserved = await this.regions.filterUnserved(manager, activeOffers);
    const shopIds = unserved.map((offer) => offer.shopId);

    await this.offers.endWhere(manager, { shopId: Any(shopIds) });
    await this.announcer.queue(manager, shopIds);
  }
}
