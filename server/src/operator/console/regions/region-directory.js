import { setImmediate as letOthersRun } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { Between, DataSource, LessThanOrEqual, MoreThan, MoreThanOrEqual, Not } from 'typeorm';
import { notFound } from '../../../common/errors.js';
import { PAGE_SIZE, ROWS_FOR_PAGE } from '../../../database/pages.js';
import { firstContaining } from '../../../regions/region-geometry.js';
import { Region } from '../../../regions/region.entity.js';
import { Shop } from '../../../shops/shop.entity.js';
import { drawOutlines } from './outlines.js';

const SHOPS_PER_TURN = 20;

// Regions as the console lists and shows them.
@Injectable()
@Dependencies(DataSource)
export class RegionDirectory {
  constructor(database) {
    this.regions = database.getRepository(Region);
    this.shops = database.getRepository(Shop);
  }

  // In order of name. Names are unique, so the last one is the cursor.
  async findPage({ state, q, cursor }) {
    const query = this.regions.createQueryBuilder('region');
    if (state !== 'all') query.andWhere({ enabled: state === 'open' });
    if (q) query.andWhere('strpos(lower(region.name), lower(:q)) > 0', { q });
    if (cursor) query.andWhere({ name: MoreThan(cursor) });

    const rows = await query
      .select(['region.id', 'region.name', 'region.enabled'])
      .orderBy('region.name')
      .limit(ROWS_FOR_PAGE)
      .getMany();
    const items = rows.slice(0, PAGE_SIZE);
    return { items, nextCursor: rows.length > PAGE_SIZE ? items.at(-1).name : null };
  }

  async nameOf(id) {
    const region = await this.regions.findOne({ where: { id }, select: { id: true, name: true } });
    if (!region) throw notFound();
    return region.name;
  }

  async findOne(id) {
    const region = await this.regions.findOneBy({ id });
    if (!region) throw notFound();

    const { name, enabled } = region;
    return {
      id,
      name,
      enabled,
      drawing: drawOutlines([region]),
      ...(await this.countShops(region)),
    };
  }

  // Opening or closing a region affects only the approved shops that no other open one serves.
  async countShops(region) {
    const { id, west, south, east, north } = region;
    const shopsInBounds = await this.shops.find({
      select: { id: true, lat: true, lng: true },
      where: { status: 'approved', lat: Between(south, north), lng: Between(west, east) },
    });
    const openNeighbours = await this.regions.findBy({
      id: Not(id),
      enabled: true,
      west: LessThanOrEqual(east),
      east: MoreThanOrEqual(west),
      south: LessThanOrEqual(north),
      north: MoreThanOrEqual(south),
    });

    const counts = { shopCount: 0, affectedShopCount: 0 };
    for (const [index, shop] of shopsInBounds.entries()) {
      // A whole city's shops against a fine outline take seconds, which no verification may wait.
      if (index % SHOPS_PER_TURN === 0) await letOthersRun();
      if (!firstContaining([region], shop)) continue;
      counts.shopCount += 1;
      if (!firstContaining(openNeighbours, shop)) counts.affectedShopCount += 1;
    }
    return counts;
  }
}
