import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { CompanyService } from '../company/company.service.js';
import { NextRunsService } from '../offers/next-runs.service.js';
import { OffersService } from '../offers/offers.service.js';
import { Region } from '../regions/region.entity.js';
import { ShopsService } from '../shops/shops.service.js';
import { presentActiveOffer, presentNextRun } from './present-offer-card.js';
import { presentShopPage } from './present-shop-page.js';

const MAX_REGIONS_NAMED = 24;

// Gives what each template shows. views/layout.hbs takes `head` and `company` from it.
@Injectable()
@Dependencies(DataSource, CompanyService, ShopsService, OffersService, NextRunsService)
export class PagesService {
  constructor(database, company, shops, offers, nextRuns) {
    this.database = database;
    this.company = company;
    this.shops = shops;
    this.offers = offers;
    this.nextRuns = nextRuns;
  }

  async home({ texts, origin }) {
    const regions = await this.database
      .createQueryBuilder(Region, 'region')
      .select(['name', 'count(*) OVER () AS total'])
      .where({ enabled: true })
      .orderBy('name')
      .limit(MAX_REGIONS_NAMED)
      .getRawMany();
    const unnamedCount = (regions[0]?.total ?? 0) - regions.length;
    return {
      head: {
        title: texts.home.tagline,
        description: texts.home.lead,
        url: `${origin}/`,
        stylesheet: 'home.css',
      },
      company: await this.company.find(),
      regions,
      moreRegions: unnamedCount > 0 && texts.home.moreRegions(unnamedCount),
    };
  }

  async shop(visitor, shopId) {
    const shop = await this.shops.findPublic(shopId);
    const company = await this.company.find();
    const offer = await this.findOfferCard(visitor, shopId);
    return { ...presentShopPage(visitor, shop, company), company, offer };
  }

  async findOfferCard({ texts }, shopId) {
    const offer = await this.offers.findActive(shopId);
    if (offer) return presentActiveOffer(texts, offer);

    const [run] = await this.nextRuns.findRuns(this.database.manager, [shopId], new Date());
    return run && presentNextRun(texts, run);
  }
}
