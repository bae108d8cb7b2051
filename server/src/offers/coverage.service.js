import { Dependencies, Injectable } from '@nestjs/common';
import { Any, DataSource } from 'typeorm';
import { ShopAnnouncer } from '../live/shop-announcer.js';
import { firstContaining } from '../regions/region-geometry.js';
import { RegionsService } from '../regions/regions.service.js';
import { OffersService } from './offers.service.js';

// Imports, opens and closes regions, and ends the offers that are no longer in an open one.
@Injectable()
@Dependencies(DataSource, RegionsService, OffersService, ShopAnnouncer)
export class CoverageService {
  constructor(database, regions, offers, announcer) {
    this.database = database;
    this.regions = regions;
    this.offers = offers;
    this.announcer = announcer;
  }

  // Answers, or refuses, as importRegions() would, and changes nothing.
  async previewImport(imported) {
    const { manager } = this.database;
    const plan = await this.regions.planImport(manager, imported);
    const newShapes = new Map(plan.reshaped.map((region) => [region.name, region]));
    const openNow = await this.regions.findOpen(manager);
    const openAfter = openNow.map((region) => newShapes.get(region.name) ?? region);
    return summarise(plan, await this.findOffersOutside(manager, openAfter));
  }

  importRegions(actor, imported, reason) {
    return this.database.transaction(async (manager) => {
      const plan = await this.regions.import(manager, imported);
      await actor.recordChange(manager, [
        ...entriesOf('region.added', plan.added, reason),
        ...entriesOf('region.reshaped', plan.reshaped, reason),
        { action: 'region.imported', reason, details: { count: imported.length } },
      ]);
      const ended = plan.reshaped.length > 0 ? await this.endUnservedOffers(manager) : [];
      return summarise(plan, ended);
    });
  }

  open(actor, names, reason) {
    return this.database.transaction(async (manager) => {
      const regions = await this.regions.setEnabled(manager, names, true);
      await actor.recordChange(manager, entriesOf('region.opened', regions, reason));
      return regions;
    });
  }

  close(actor, names, reason) {
    return this.database.transaction(async (manager) => {
      const regions = await this.regions.setEnabled(manager, names, false);
      await actor.recordChange(manager, entriesOf('region.closed', regions, reason));
      await this.endUnservedOffers(manager);
      return regions;
    });
  }

  // No offer can start from the lock until the commit, so the slow work all comes before it.
  async endUnservedOffers(manager) {
    const openRegions = await this.regions.findOpen(manager);
    await this.regions.lockForClosing(manager);

    const offers = await this.findOffersOutside(manager, openRegions);
    const shopIds = offers.map((offer) => offer.shopId);
    await this.offers.endWhere(manager, { shopId: Any(shopIds) });
    await this.announcer.announceOnCommit(manager, shopIds);
    return offers;
  }

  async findOffersOutside(manager, regions) {
    const offers = await this.offers.findActivePositions(manager);
    return offers.filter((offer) => !firstContaining(regions, offer));
  }
}

function entriesOf(action, regions, reason) {
  return regions.map(({ id, name }) => ({ action, subjectId: id, subjectName: name, reason }));
}

function summarise({ added, reshaped, unchanged }, endedOffers) {
  const namesOf = (regions) => regions.map(({ name }) => name);
  return {
    added: namesOf(added),
    reshaped: namesOf(reshaped),
    unchanged: namesOf(unchanged),
    endedOfferCount: endedOffers.length,
  };
}
