import { Dependencies, Injectable } from '@nestjs/common';
import { Any, DataSource } from 'typeorm';
import { Bookmark } from '../bookmarks/bookmark.entity.js';
import { NextRunsService } from '../offers/next-runs.service.js';
import { OffersService } from '../offers/offers.service.js';
import { presentOffer } from '../offers/present-offer.js';
import { RegionsService } from '../regions/regions.service.js';
import { Visit, whereRewardIsOpen } from '../visits/visit.entity.js';
import { MenuService } from './menu.service.js';
import { presentOwnMenuItem, presentShop } from './present-shop.js';

// Shops as their owner sees them, with their menus, offers and counts.
@Injectable()
@Dependencies(DataSource, MenuService, RegionsService, OffersService, NextRunsService)
export class OwnerViewsService {
  constructor(database, menu, regions, offers, nextRuns) {
    this.database = database;
    this.menu = menu;
    this.regions = regions;
    this.offers = offers;
    this.nextRuns = nextRuns;
  }

  async present(shop) {
    const [view] = await this.presentAll([shop]);
    return view;
  }

  async presentAll(shops) {
    const shopIds = shops.map(({ id }) => id);
    const nextByShop = await this.nextRuns.findNext(shopIds);
    const bookmarkCounts = await this.countBookmarks(shopIds);
    const openRewards = await this.countOpenRewards(shopIds);

    const presentOne = async (shop) => {
      const region = await this.regions.check(shop);
      const menu = await this.menu.findAll(shop.id);
      const offer = await this.offers.findActive(shop.id);
      const isOfShop = ({ shopId }) => shopId === shop.id;
      return {
        ...presentShop(shop),
        businessNumber: shop.businessNumber,
        status: shop.status,
        statusReason: shop.statusReason,
        regionOpen: region.enabled,
        photoKeys: shop.photoKeys,
        requestId: shop.requestId,
        menu: menu.map(presentOwnMenuItem),
        session: presentOffer(offer),
        lastSession: presentOffer(offer ?? (await this.offers.findLatest(shop.id))),
        next: nextByShop.get(shop.id),
        bookmarkCount: bookmarkCounts.find(isOfShop)?.count ?? 0,
        openRewards: openRewards.filter(isOfShop).map(({ shopId, ...rewards }) => rewards),
      };
    };
    return Promise.all(shops.map(presentOne));
  }

  countBookmarks(shopIds) {
    return this.database
      .createQueryBuilder(Bookmark, 'bookmark')
      .select('bookmark.shopId', 'shopId')
      .addSelect('count(*)', 'count')
      .where({ shopId: Any(shopIds) })
      .groupBy('bookmark.shopId')
      .getRawMany();
  }

  countOpenRewards(shopIds) {
    return this.database
      .createQueryBuilder(Visit, 'visit')
      .select('visit.shopId', 'shopId')
      .addSelect('visit.serviceItemName', 'serviceItemName')
      .addSelect('count(*)', 'count')
      .where({ shopId: Any(shopIds), ...whereRewardIsOpen() })
      .groupBy('visit.shopId')
      .addGroupBy('visit.serviceItemName')
      .getRawMany();
  }
}
