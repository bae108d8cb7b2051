import { Dependencies, Injectable } from '@nestjs/common';
import { Any, DataSource } from 'typeorm';
import { RegionsService } from '../regions/regions.service.js';
import { Offer } from './offer.entity.js';
import { OffersService } from './offers.service.js';

// Imports, opens and closes regions, and ends the offers that are no longer in an open one.
@Injectable()
@Dependencies(DataSource, RegionsService, OffersService)
export class CoverageService {
  constructor(database, regions, offers) {
    this.database = database;
    this.regions = regions;
    this.offers = offers;
  }

  importRegions(regions) {
    return this.database.transaction(async (manager) => {
      const known = await this.regions.lockAll(manager);
      for (const region of regions) await this.regions.save(manager, region);
      await this.endOffersOutsideOpenRegions(manager);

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
      await this.endOffersOutsideOpenRegions(manager);
      return regions;
    });
  }

  async endOffersOutsideOpenRegions(manager) {
    const activeOffers = await manager.findBy(Offer, { status: 'active' });
    const outside = await this.regions.filterOutsideOpenRegions(manager, activeOffers);
    const shopIds = outside.map((offer) => offer.shopId);

    await this.offers.endWhere(manager, { shopId: Any(shopIds) });
    await this.offers.queueAnnouncement(manager, shopIds);
  }
}
